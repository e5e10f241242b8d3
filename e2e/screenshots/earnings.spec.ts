import {
  ANY_PAGE_URL_PATTERN,
  EarningsScreens,
  FUEL_COST,
  NEXT_PAGE_URL_PATTERN,
} from '../support/EarningsScreens';
import { expect, test } from '../support/screenshotTest';

const LONG_DROPOFF = {
  lat: 7.377853,
  lng: 80.63423,
  label: 'Akurana Zahira National School, Matale Road, near the bridge',
};

let screens: EarningsScreens;

test.beforeEach(async ({ page, t }) => {
  screens = new EarningsScreens(page, t);
  // Without the request timeout, a loading state lasts through every variant.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
  });
});

test('periods', async ({ app, capture, dev, driver }) => {
  await dev.addTripHistory(driver.id, { dayCount: 31, tripsPerDay: 5 });
  await dev.addTripHistory(driver.id, { dayCount: 2, tripsPerDay: 2, fareLkr: 650 });
  await app.open(driver);
  await screens.openTab();
  await expect(screens.bars.first()).toBeVisible();
  await capture('earnings/today', { isMain: true });

  await app.setPreferences({ fuelCost: FUEL_COST });
  await screens.selectRange('week');
  await expect(screens.bars.first()).toBeVisible();
  await capture('earnings/week', { isMain: true });

  await dev.addTripHistory(driver.id, { dayCount: 31, tripsPerDay: 3, fareLkr: 10_000 });
  await screens.selectRange('month');
  await screens.bars.first().click();
  await capture('earnings/month', { isMain: true });
});

test('next page', async ({ app, capture, dev, driver, page, t }) => {
  await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 31 });
  await page.route(NEXT_PAGE_URL_PATTERN, (route) => route.abort());
  await app.open(driver);
  await screens.openTab();
  await capture('earnings/next-page-error', {
    prepare: () =>
      screens.scrollUntilVisible(page.getByRole('button', { name: t('common.retry') })),
  });

  await page.route(NEXT_PAGE_URL_PATTERN, () => {});
  await screens.retryButton.click();
  await capture('earnings/next-page', {
    prepare: () => screens.scrollUntilVisible(page.getByRole('progressbar')),
  });
});

test('loading, error and empty', async ({ app, capture, driver, page, t }) => {
  await page.route(ANY_PAGE_URL_PATTERN, () => {});
  await app.open(driver);
  await expect(screens.pill).toBeVisible();
  await capture('earnings/pill-loading');
  await screens.openTab();
  await expect(screens.skeleton).toBeVisible();
  await capture('earnings/skeleton');

  await page.route(ANY_PAGE_URL_PATTERN, (route) => route.abort());
  await app.restart();
  await expect(screens.pill).toContainText(t('earnings.unavailable'));
  await capture('earnings/pill-error');
  await screens.openTab();
  await expect(screens.retryButton).toBeVisible();
  await capture('earnings/error');

  await page.unrouteAll();
  await screens.retryButton.click();
  await expect(page.getByText(t('earnings.empty.message'))).toBeVisible();
  await capture('earnings/empty');
});

test('commission', async ({ app, capture, dev, driver, operator, page, t }) => {
  await dev.addTripHistory(driver.id, { dayCount: 6, tripsPerDay: 7 });
  await app.open(driver);
  await page.route('**/commission-balance', (route) => route.abort());
  await screens.openTab();
  await screens.openCommission();
  await expect(screens.retryButton).toBeVisible();
  await capture('earnings/commission-error');

  await page.unrouteAll();
  await screens.retryButton.click();
  await expect(page.getByText(t('commission.noPayments'))).toBeVisible();
  await capture('earnings/commission-no-payments');

  for (const amountLkr of [500, 250, 300]) await operator.recordPayment(driver.id, amountLkr);
  await page.reload();
  await expect(page.getByText('Rs. 250')).toBeVisible();
  await capture('earnings/commission-balance', { isMain: true });
});

test('trip detail', async ({ apiUrl, app, capture, dev, driver, page, t }) => {
  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 2 });
  const { id } = await driver.createTrip('arrived', { dropoff: LONG_DROPOFF });
  await driver.api.sendTripCommand({ tripId: id, action: 'cancel', reason: 'vehicle_problem' });
  await app.open(driver);
  await app.setPreferences({ fuelCost: FUEL_COST });
  await screens.openTab();
  await screens.cancelledRows.click();
  await expect(page.getByText(t('tripDetail.cancelledBy.driver'))).toBeVisible();
  await capture('trip-detail/cancelled', { isMain: true });

  await backButton.click();
  await page.route(`${apiUrl}/trips/*`, (route) => route.abort());
  await screens.completedRows.first().click();
  await expect(screens.retryButton).toBeVisible();
  await capture('trip-detail/error');

  await page.unrouteAll();
  await screens.retryButton.click();
  await expect(page.getByText(t('tripDetail.event.started'))).toBeVisible();
  await capture('trip-detail/completed', { isMain: true });

  await backButton.click();
  await capture('earnings/cancelled-row', {
    isMain: true,
    prepare: () =>
      screens.scrollUntilVisible(page.getByText(t('earnings.cancelled'), { exact: true })),
  });

  await page.route(`${apiUrl}/trips/*`, () => {});
  await screens.completedRows.last().click();
  await expect(screens.skeleton).toBeVisible();
  await capture('trip-detail/loading');
});

test('synced summary', async ({ app, capture, dev, driver, page, t }) => {
  await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 7 });
  const trip = await driver.createTrip('in_progress');
  await dev.backdateTrip(trip.id, 9 * 60);
  await app.open(driver, { location: trip.dropoff });
  await screens.completeTrip(trip);
  await expect(page.getByText(t('tripSummary.synced'))).toBeVisible();
  await expect(screens.getFigure('8 hires')).toBeVisible();
  await capture('trip-summary/synced', { isMain: true });
});

test('unsynced trip with the longest values', async ({
  app,
  capture,
  dev,
  driver,
  page,
  passenger,
  phone,
  t,
}) => {
  await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 2 });
  const bid = await driver.createOpenBid({ fareLkr: 10_000, dropoff: LONG_DROPOFF });
  await app.open(driver);
  await app.setPreferences({ fuelCost: FUEL_COST });
  await expect(screens.pill).toContainText('Rs.');
  const trip = await passenger.acceptBid(bid.id);
  await screens.startTrip(trip);
  await phone.setConditions({ isNetworkCut: true });
  await screens.completeTrip(trip);
  await capture('trip-summary/waiting-to-sync', { isMain: true });

  await screens.dismissSummary();
  await screens.openTab();
  await expect(page.getByText(t('earnings.unsynced'))).toBeVisible();
  await capture('earnings/unsynced-trip', {
    prepare: () => screens.scrollUntilVisible(page.getByText(t('earnings.unsynced'))),
  });

  await screens.selectRange('week');
  await expect(page.getByText(t('earnings.error.partial'))).toBeVisible();
  await capture('earnings/unsynced-trip-without-list');

  await screens.completedRows.click();
  await expect(page.getByText(t('tripDetail.unsyncedHint'))).toBeVisible();
  await capture('trip-detail/unsynced');
});
