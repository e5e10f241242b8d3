import type { Page } from '@playwright/test';

import { expect, test } from '../support/screenshotTest';

const POST_OFFICE = { label: 'Post Office', lat: 7.3639, lng: 80.6208 };
const HOSPITAL = {
  label: 'Opposite Ziya District Hospital, Old Matale Road, Bulugohotenne',
  lat: 7.3745,
  lng: 80.6185,
};
const COLLEGE = { label: 'Azhar College', lat: 7.3581, lng: 80.6176 };
const TOAST_DURATION_MS = 5_000;

test.beforeEach(({ page }) => page.clock.install());

/** Stops the countdowns, which would otherwise end during the variants. */
async function openBidsTab(page: Page) {
  await page.clock.setFixedTime(Date.now());
  await page.getByRole('tab', { name: 'Bids' }).click();
  // The app announces each bid that was created without it.
  await page.clock.runFor(TOAST_DURATION_MS);
}

test('empty while offline', async ({ app, capture, driver, operator, page, phone, t }) => {
  await app.open(driver);
  await openBidsTab(page);
  await expect(page.getByText(t('bids.empty.offline.message'))).toBeVisible();
  await capture('bids/empty');

  await phone.setConditions({ backgroundLocation: 'denied' });
  await expect(page.getByText(t('bids.empty.requirement'))).toBeVisible();
  await capture('bids/empty-permission');

  await operator.blockDriver({ path: { id: driver.id }, body: { reason: 'Insurance expired' } });
  await expect(page.getByText(t('bids.empty.blocked.message'))).toBeVisible();
  await capture('bids/empty-blocked', { isMain: true });
});

test('empty while online', async ({ app, capture, driver, page, phone, t }) => {
  await driver.goOnline();
  await app.open(driver);
  await openBidsTab(page);
  await expect(page.getByText(t('bids.empty.noRequests.title'))).toBeVisible();
  await capture('bids/empty-online');

  await phone.setConditions({ isNetworkCut: true });
  await expect(page.getByText(t('bids.empty.noSignal'))).toBeVisible();
  await capture('bids/empty-no-signal');
});

test('open requests', async ({ app, capture, dev, driver, page, passenger, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 7 } });
  await passenger.sendRequest({ firstName: 'Hafsa', dropoff: COLLEGE, note: 'Two bags' });
  await passenger.sendRequest({ firstName: 'Kamal', pickup: COLLEGE, dropoff: POST_OFFICE });
  await passenger.sendRequest({ firstName: 'Nimal', pickup: POST_OFFICE });
  await driver.goOnline();
  await app.open(driver);
  await page.clock.setFixedTime(Date.now());
  await expect(page.getByText(t('bids.nearby.count', { count: 3 }))).toBeVisible();
  await capture('home/open-requests', { isMain: true });

  await openBidsTab(page);
  await page.getByRole('button', { name: /^Bid .* to Nimal/ }).click();
  await expect(page.getByText(t('bids.status.waiting', { name: 'Nimal' }))).toBeVisible();
  await capture('bids/open-requests', { isMain: true });

  await page.getByRole('button', { name: 'Two bags' }).click();
  await capture('alert/opened-from-list');
});

test('one bid', async ({ apiUrl, app, capture, driver, page, t }) => {
  await driver.createOpenBid();
  await app.open(driver);
  await openBidsTab(page);
  await expect(page.getByText(t('bids.status.waiting', { name: 'Fathima' }))).toBeVisible();
  await capture('bids/one');

  await page.getByRole('button', { name: t('bids.change.action') }).click();
  await page.getByRole('button', { name: 'Lower the fare' }).click();
  await capture('bids/change-price', { isMain: true });

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.route(`${apiUrl}/bids/*`, () => {});
  await page.getByRole('button', { name: t('bids.withdraw') }).click();
  await expect(page.getByText(t('bids.status.withdrawing'))).toBeVisible();
  await capture('bids/withdrawing');
});

test('three bids', async ({ app, capture, driver, page, passenger, phone, t }) => {
  await driver.createOpenBid();
  await driver.createOpenBid({ firstName: 'Nuwan', pickup: POST_OFFICE, fareLkr: 260 });
  await driver.createOpenBid({ firstName: 'Rizwan', dropoff: HOSPITAL, fareLkr: 10_000 });
  await passenger.sendRequest({ firstName: 'Hafsa', dropoff: HOSPITAL });
  await app.open(driver);
  await openBidsTab(page);
  await capture('bids/limit', {
    prepare: () => page.getByTestId('request-card').scrollIntoViewIfNeeded(),
  });

  await phone.setConditions({ isNetworkCut: true });
  await page.getByRole('button', { name: t('bids.withdrawLabel', { name: 'Fathima' }) }).click();
  await expect(page.getByText(t('bids.status.checkingWithdrawal'))).toBeVisible();
  await expect(page.getByText(t('bids.reconnecting'))).toBeVisible();
  await capture('bids/checking', {
    isMain: true,
    prepare: () => page.getByTestId('bids-list').evaluate((list) => (list.scrollTop = 0)),
  });
});

test('results', async ({ app, capture, createDriver, dev, driver, page, passenger, t }) => {
  await driver.createTrip('completed', { dropoff: POST_OFFICE });
  await driver.createOpenBid({ dropoff: HOSPITAL });
  await dev.expireOpenRequests();
  const { requestId: cancelledRequestId } = await driver.createOpenBid({ dropoff: COLLEGE });
  await passenger.cancelRequest({ path: { id: cancelledRequestId } });
  const { requestId } = await driver.createOpenBid({ fareLkr: 430 });
  const rival = await createDriver();
  await rival.goOnline();
  await passenger.acceptBid({ path: { id: (await rival.createBid(requestId, 400)).id } });

  await app.open(driver);
  await openBidsTab(page);

  await expect(page.getByText(t('bids.results.lost'))).toBeVisible();
  await capture('bids/results', { isMain: true });
});

test('outcome toasts', async ({ app, capture, createDriver, dev, driver, page, passenger, t }) => {
  async function bidOnNewRequest() {
    await page.clock.runFor(TOAST_DURATION_MS);
    const request = await passenger.sendRequest();
    await page.getByRole('button', { name: t('alert.submit') }).click();
    await expect(page.getByTestId('request-alert')).toBeHidden();
    return request;
  }
  await driver.goOnline();
  await app.open(driver);

  await capture('bids/lost-toast', {
    prepare: async () => {
      const request = await bidOnNewRequest();
      const rival = await createDriver();
      await rival.goOnline();
      await passenger.acceptBid({ path: { id: (await rival.createBid(request.id, 300)).id } });
      await expect(page.getByText(t('bids.events.lost', { name: 'Fathima' }))).toBeVisible();
    },
  });
  await capture('bids/expired-toast', {
    prepare: async () => {
      await bidOnNewRequest();
      await dev.expireOpenRequests();
      await expect(page.getByText(t('bids.events.expired', { name: 'Fathima' }))).toBeVisible();
    },
  });
});

test('a missed request on another tab', async ({
  app,
  capture,
  dev,
  driver,
  page,
  passenger,
  t,
}) => {
  await app.open(driver);
  await page.getByRole('tab', { name: t('tabs.profile') }).click();

  await capture('bids/notice', {
    prepare: async () => {
      await dev.expireOpenRequests();
      await driver.api.goOffline();
      await passenger.sendRequest();
      await driver.goOnline();
      await expect(
        page.getByRole('button', { name: t('bids.nearby.view'), exact: true }),
      ).toBeVisible();
    },
  });
});

test('a return hire on the summary', async ({
  app,
  capture,
  driver,
  page,
  passenger,
  t,
  tripScreen,
}) => {
  const { dropoff } = await driver.createTrip('in_progress');
  await app.open(driver, { location: dropoff });
  await passenger.sendRequest({ pickup: dropoff, dropoff: POST_OFFICE });

  await tripScreen.slideToComplete();

  await expect(page.getByText(t('bids.nearby.count', { count: 1 }))).toBeVisible();
  await capture('bids/return-hire', { isMain: true });
});
