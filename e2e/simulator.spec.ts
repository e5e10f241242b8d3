import type { Page } from '@playwright/test';

import { getDistanceM } from '@/core/geo/geometry';

import { expect, test } from './support/test';

test.use({ isPanelHidden: false });

function openPanel(page: Page) {
  return page.getByRole('button', { name: 'Open the simulator' }).click();
}

test('the panel shows the last SMS code', async ({ app, dev, driver, page }) => {
  const { phone } = driver.profile;
  await app.openSignedOut();
  await openPanel(page);

  await driver.api.sendCode({ body: { phone } });

  const { code } = await dev.getLastSms(phone);
  await expect(page.getByRole('group', { name: 'Sign-in' })).toContainText(code);
});

test('a request sent from the panel rings', async ({ app, driver, page }) => {
  await driver.goOnline();
  await app.open(driver);
  await openPanel(page);

  await page.getByRole('button', { name: 'Send a request' }).click();

  await expect(page.getByText('Ringing: horn at 100%')).toBeVisible();
});

test('the reopened panel offers the bid on a request that it sent', async ({
  app,
  driver,
  page,
  t,
}) => {
  await driver.goOnline();
  await app.open(driver);
  await openPanel(page);
  await page.getByRole('button', { name: 'Send a request' }).click();
  await page.getByRole('button', { name: 'Back to the app' }).click();
  await page.getByRole('button', { name: t('alert.submit') }).click();

  await openPanel(page);

  await expect(page.getByRole('button', { name: 'Accept Rs.' })).toBeEnabled();
});

test('the next stop is the drop-off after a start without signal', async ({
  app,
  driver,
  page,
  phone,
  t,
  tripScreen,
}) => {
  const trip = await driver.createTrip('arrived');
  await app.open(driver);
  await expect(page.getByRole('button', { name: t('trip.start') })).toBeVisible();
  await phone.setConditions({ isNetworkCut: true });
  await phone.setLocation(trip.pickup);

  await tripScreen.pressButton(t('trip.start'));

  await openPanel(page);
  await expect(page.getByRole('group', { name: 'Vehicle' })).toContainText(trip.dropoff.label);
});

test('driving from the panel moves the driver on the server', async ({
  app,
  driver,
  operator,
  page,
}) => {
  const trip = await driver.createTrip();
  await app.open(driver, { speedKmh: 80 });
  await openPanel(page);

  await page.getByRole('button', { name: 'Drive to stop' }).click();

  async function getDistanceFromStartM() {
    const { pings } = (await operator.listTripPings({ path: { id: trip.id } })).data;
    return getDistanceM(driver.location, pings.at(-1) ?? driver.location);
  }
  await expect.poll(getDistanceFromStartM).toBeGreaterThan(20);
});

test('dismissing the notification stops the ringtone', async ({
  app,
  driver,
  page,
  passenger,
  phone,
}) => {
  await driver.goOnline();
  await app.open(driver);
  await expect(page.getByRole('switch')).toBeChecked();
  await phone.setConditions({ isForeground: false });
  await passenger.sendRequest();
  await expect.poll(() => phone.isRinging()).toBe(true);

  await phone.dismissNotification();

  expect(await phone.isRinging()).toBe(false);
});

test('a network cut closes the socket', async ({ app, driver, phone }) => {
  await app.open(driver);

  await phone.setConditions({ isNetworkCut: true });

  expect(await phone.getOutput()).toMatchObject({ isSocketConnected: false });
});

test('a network cut survives a restart', async ({ app, page, phone }) => {
  await app.openSignedOut();
  await phone.setConditions({ isNetworkCut: true });

  await app.restart();

  await openPanel(page);
  await expect(page.getByRole('switch', { name: 'Cut the network' })).toBeChecked();
});

test('the socket connects when a network cut ends', async ({ app, driver, page, phone, t }) => {
  await app.openWithoutWaiting(driver, { isNetworkCut: true });
  await expect(page.getByText(t('launch.server.title'))).toBeVisible();

  await phone.setConditions({ isNetworkCut: false });

  await expect.poll(() => phone.getOutput()).toMatchObject({ isSocketConnected: true });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('the panel controls the app in the phone frame', async ({ app, driver, page, t }) => {
    await app.openWithoutWaiting(driver, { isNetworkCut: true });
    const frame = page.getByTitle('AkuHire').contentFrame();
    await expect(frame.getByText(t('launch.server.title'))).toBeVisible();

    await page.getByRole('switch', { name: 'Cut the network' }).click();

    await expect(frame.getByText(t('home.offline.title'))).toBeVisible();
  });
});
