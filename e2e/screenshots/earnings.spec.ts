import { ANY_PAGE_URL_PATTERN, FUEL_COST, NEXT_PAGE_URL_PATTERN } from '../support/EarningsScreens';
import { disableRequestTimeout } from '../support/requestOverrides';
import { expect, test } from '../support/screenshotTest';

const LONG_DROPOFF = {
  lat: 7.377853,
  lng: 80.63423,
  label: 'Akurana Zahira National School, Matale Road, near the bridge',
};

test.beforeEach(({ page }) => disableRequestTimeout(page));

test('periods', async ({ app, capture, dev, driver, earnings }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 31, tripsPerDay: 5 } });
  await dev.addTripHistory({
    path: { id: driver.id },
    body: { dayCount: 2, tripsPerDay: 2, fareLkr: 650 },
  });
  await app.open(driver);
  await earnings.openTab();
  await expect(earnings.bars.first()).toBeVisible();
  await capture('earnings/today', { isMain: true });

  await app.setPreferences({ fuelCost: FUEL_COST });
  await earnings.selectRange('week');
  await expect(earnings.bars.first()).toBeVisible();
  await capture('earnings/week', { isMain: true });

  await dev.addTripHistory({
    path: { id: driver.id },
    body: { dayCount: 31, tripsPerDay: 3, fareLkr: 10_000 },
  });
  await earnings.selectRange('month');
  await earnings.bars.first().click();
  await capture('earnings/month', { isMain: true });
});

test('earlier periods', async ({ app, capture, dev, driver, earnings, page, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 2, tripsPerDay: 5 } });
  await app.open(driver);
  await app.setPreferences({ fuelCost: FUEL_COST });
  await earnings.openTab();
  await page.getByRole('button', { name: t('earnings.previous.today') }).click();
  await expect(page.getByRole('heading', { name: t('common.yesterday') })).toBeVisible();
  await capture('earnings/earlier-day', { isMain: true });

  await earnings.selectRange('month');
  await page.getByRole('button', { name: t('earnings.previous.month') }).click();
  await page.getByRole('button', { name: t('earnings.previous.month') }).click();
  await expect(page.getByText(t('earnings.empty.past'))).toBeVisible();
  await capture('earnings/earlier-month-empty');
});

test('next page', async ({ app, capture, dev, driver, earnings, page, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 31 } });
  await page.route(NEXT_PAGE_URL_PATTERN, (route) => route.abort());
  await app.open(driver);
  await earnings.openTab();
  await capture('earnings/next-page-error', {
    prepare: () =>
      earnings.scrollUntilVisible(page.getByRole('button', { name: t('common.retry') })),
  });

  await page.route(NEXT_PAGE_URL_PATTERN, () => {});
  await earnings.retryButton.click();
  await capture('earnings/next-page', {
    prepare: () => earnings.scrollUntilVisible(page.getByRole('progressbar')),
  });
});

test('loading, error and empty', async ({ app, capture, driver, earnings, page, t }) => {
  await page.route(ANY_PAGE_URL_PATTERN, () => {});
  await app.open(driver);
  await expect(earnings.pill).toBeVisible();
  await capture('earnings/pill-loading');
  await earnings.openTab();
  await expect(earnings.skeleton).toBeVisible();
  await capture('earnings/skeleton');

  await page.route(ANY_PAGE_URL_PATTERN, (route) => route.abort());
  await app.restart();
  await expect(earnings.pill).toContainText(t('earnings.unavailable'));
  await capture('earnings/pill-error');
  await earnings.openTab();
  await expect(earnings.retryButton).toBeVisible();
  await capture('earnings/error');

  await page.unrouteAll();
  await earnings.retryButton.click();
  await expect(page.getByText(t('earnings.empty.message'))).toBeVisible();
  await capture('earnings/empty');
});

test('trip detail', async ({ apiUrl, app, capture, dev, driver, earnings, page, t }) => {
  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 2 } });
  const { id } = await driver.createTrip('arrived', { dropoff: LONG_DROPOFF });
  await driver.cancelTrip(id, 'vehicle_problem');
  await app.open(driver);
  await app.setPreferences({ fuelCost: FUEL_COST });
  await earnings.openTab();
  await earnings.cancelledRows.click();
  await expect(page.getByText(t('tripDetail.cancelledBy.driver'))).toBeVisible();
  await capture('trip-detail/cancelled', { isMain: true });

  await backButton.click();
  await page.route(`${apiUrl}/trips/*`, (route) => route.abort());
  await earnings.completedRows.first().click();
  await expect(earnings.retryButton).toBeVisible();
  await capture('trip-detail/error');

  await page.unrouteAll();
  await earnings.retryButton.click();
  await expect(page.getByText(t('tripDetail.event.started'))).toBeVisible();
  await capture('trip-detail/completed', { isMain: true });

  await backButton.click();
  await capture('earnings/cancelled-row', {
    isMain: true,
    prepare: () =>
      earnings.scrollUntilVisible(page.getByText(t('earnings.cancelled'), { exact: true })),
  });

  await page.route(`${apiUrl}/trips/*`, () => {});
  await earnings.completedRows.last().click();
  await expect(earnings.skeleton).toBeVisible();
  await capture('trip-detail/loading');
});

test('synced summary', async ({ app, capture, dev, driver, earnings, operator, page, t }) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 7 } });
  const trip = await driver.createTrip('in_progress');
  await dev.backdateTrip({ path: { id: trip.id }, body: { seconds: 9 * 60 } });
  await app.open(driver, { location: trip.dropoff });
  await earnings.completeTrip(trip);
  await expect(page.getByText(t('tripSummary.synced'))).toBeVisible();
  await expect(earnings.getFigure('8 hires')).toBeVisible();
  await capture('trip-summary/synced', { isMain: true });

  const toast = page.getByText(/\b125\b/);
  await capture('trip-summary/payment-toast', {
    prepare: async () => {
      await expect(toast).toBeHidden();
      const body = { id: crypto.randomUUID(), amountLkr: 125 };
      await operator.recordPayment({ path: { id: driver.id }, body });
      await expect(toast).toBeVisible();
    },
  });
});

test('unsynced trip with the longest values', async ({
  app,
  capture,
  dev,
  driver,
  earnings,
  page,
  passenger,
  phone,
  t,
}) => {
  await dev.addTripHistory({ path: { id: driver.id }, body: { dayCount: 1, tripsPerDay: 2 } });
  const bid = await driver.createOpenBid({ fareLkr: 10_000, dropoff: LONG_DROPOFF });
  await app.open(driver);
  await app.setPreferences({ fuelCost: FUEL_COST });
  await expect(earnings.pill).toContainText('Rs.');
  const trip = await passenger.acceptOpenBid(bid.requestId);
  await earnings.startTrip(trip);
  await phone.setConditions({ isNetworkCut: true });
  await earnings.completeTrip(trip);
  await expect(page.getByText('Your bid of')).toBeHidden();
  await capture('trip-summary/waiting-to-sync', { isMain: true });

  await earnings.dismissSummary();
  await earnings.openTab();
  await expect(page.getByText(t('earnings.unsynced'))).toBeVisible();
  await capture('earnings/unsynced-trip', {
    prepare: () => earnings.scrollUntilVisible(page.getByText(t('earnings.unsynced'))),
  });

  await earnings.selectRange('week');
  await expect(page.getByText(t('earnings.error.partial'))).toBeVisible();
  await capture('earnings/unsynced-trip-without-list');

  await earnings.completedRows.click();
  await expect(page.getByText(t('tripDetail.unsyncedHint'))).toBeVisible();
  await capture('trip-detail/unsynced');
});

test('trip completed by the office', async ({
  app,
  capture,
  driver,
  earnings,
  operator,
  page,
  t,
}) => {
  await driver.createTrip('in_progress');
  await app.open(driver);
  await expect(page.getByText(t('trip.slideToComplete'))).toBeVisible();
  await operator.completeLatestTrip(driver.id);
  await expect(page.getByText(t('tripDetail.completedByOperator'))).toBeVisible();
  await capture('trip-summary/completed-by-office', { isMain: true });

  await earnings.dismissSummary();
  await earnings.openTab();
  await earnings.completedRows.click();
  await expect(page.getByText(t('tripDetail.event.started'))).toBeVisible();
  await capture('trip-detail/completed-by-office');
});

test('trip across midnight that ends beside the map credit', async ({
  apiUrl,
  app,
  capture,
  driver,
  page,
  t,
}) => {
  const dropoff = { lat: 7.3625, lng: 80.6365, label: 'Pangollamada' };
  const trip = await driver.createTrip('completed', { dropoff });
  // Midnight in Colombo is 18:30 UTC.
  const timestamps = {
    accepted: '2026-11-02T18:18:00Z',
    arrived: '2026-11-02T18:24:00Z',
    started: '2026-11-02T18:26:00Z',
    completed: '2026-11-02T18:39:00Z',
  };
  await page.route(`${apiUrl}/trips/*`, (route) =>
    route.fulfill({ json: { ...trip, timestamps, durationMin: 13, routePolyline: '' } }),
  );
  await app.open(driver);
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByText(t('tripDetail.event.started'))).toBeVisible();
  await capture('trip-detail/marker-beside-credit');
  await capture('trip-detail/across-midnight', {
    isMain: true,
    prepare: () => page.getByText(t('tripDetail.event.completed')).last().scrollIntoViewIfNeeded(),
  });
});
