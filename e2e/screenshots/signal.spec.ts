import type { Route } from '@playwright/test';

import { expect, test } from '../support/screenshotTest';

test('a long gap', async ({ app, capture, driver, page, phone, t }) => {
  await page.clock.install();
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  await phone.setConditions({ isNetworkCut: true });
  await page.clock.fastForward('02:00');
  await expect(page.getByText(t('home.no_signal.message'))).toBeVisible();
  await capture('home/no-signal', { isMain: true });
});

test('set offline, and back online', async ({
  apiUrl,
  app,
  capture,
  dev,
  driver,
  page,
  passenger,
  t,
}) => {
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  await page.goto('about:blank');
  await dev.expirePresence({ path: { id: driver.id } });
  await page.goBack();
  await expect(page.getByText(t('events.setOffline.title'))).toBeVisible();
  await capture('home/set-offline');

  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  await page.route(`${apiUrl}/online`, (route) => route.abort());
  await dev.expirePresence({ path: { id: driver.id } });
  await expect(page.getByText(t('home.resuming.title'))).toBeVisible();
  await capture('home/resuming');

  await passenger.sendRequest();
  await passenger.sendRequest({ firstName: 'Nuwan' });
  await page.unroute(`${apiUrl}/online`);
  await expect(page.getByText(t('home.backOnline.title'))).toBeVisible();
  await capture('home/back-online', { isMain: true });
});

test('set offline on another tab', async ({ app, capture, driver, earnings, page, phone, t }) => {
  await app.open(driver);

  // A toast keeps its language, so each variant goes online again.
  await capture('earnings/set-offline-toast', {
    prepare: async () => {
      await phone.setConditions({ locationServices: 'granted' });
      await page.getByRole('tab', { name: t('tabs.index') }).click();
      // The switch ignores a press just after its status changed.
      await expect(async () => {
        await page.getByRole('switch').click();
        await expect(page.getByRole('switch')).toBeChecked({ timeout: 3_000 });
      }).toPass();
      await earnings.openTab();
      await phone.setConditions({ locationServices: 'denied' });
      await expect(page.getByText(t('events.setOffline.title'))).toBeVisible();
    },
  });
});

test('going online without an answer', async ({ apiUrl, app, capture, driver, page, phone, t }) => {
  await app.open(driver);
  const heldRoutes: Route[] = [];
  await page.route(`${apiUrl}/online`, (route) => heldRoutes.push(route));
  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.sending.message'))).toBeVisible();
  await capture('home/connecting');

  await phone.setConditions({ isNetworkCut: true });
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('home.checking.title'))).toBeVisible();
  await capture('home/checking');
});

test('going offline with a bid and no signal', async ({ app, capture, driver, page, phone, t }) => {
  await driver.createOpenBid();
  await app.open(driver);
  await expect(page.getByText(t('home.openBids.message'))).toBeVisible();
  await phone.setConditions({ isNetworkCut: true });
  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.openBids.canStillWin'))).toBeVisible();
  await expect(page.getByText('Your bid of')).toBeHidden();
  await capture('home/going-offline', { isMain: true });
});
