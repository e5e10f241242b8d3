import type { Trip } from '@/core/http/generated/types.gen';

import { ANY_PAGE_URL_PATTERN, EarningsScreens, FUEL_COST } from './support/EarningsScreens';
import { expect, test } from './support/test';

let screens: EarningsScreens;
let trip: Trip;

test.beforeEach(({ page, t }) => {
  screens = new EarningsScreens(page, t);
});

test.describe('a trip completed at Rs. 500 and 10%', () => {
  test.beforeEach(async ({ app, driver }) => {
    trip = await driver.createTrip('in_progress', { fareLkr: 500 });
    await app.open(driver, { location: trip.dropoff });
    await screens.completeTrip(trip);
  });

  test('shows gross 500, commission 50 and net 450 in the summary', async () => {
    await expect(screens.getFigure('Gross fare')).toHaveText(/Rs\.\s500$/);
    await expect(screens.getFigure('Commission (10%)')).toHaveText(/−\sRs\.\s50$/);
    await expect(screens.getFigure('Net')).toHaveText(/Rs\.\s450$/);
  });

  test('shows gross 500, commission 50 and net 450 in Earnings', async () => {
    await screens.dismissSummary();
    await screens.openTab();

    await expect(screens.getFigure('Gross fare')).toHaveText(/Rs\.\s500$/);
    await expect(screens.getFigure('Commission')).toHaveText(/Rs\.\s50$/);
    await expect(screens.getFigure('Net')).toHaveText(/Rs\.\s450$/);
    await expect(screens.completedRows).toHaveText([/Rs\.\s450.*Rs\.\s500 − Rs\.\s50\D/]);
  });

  test("is in Home's pill as soon as the summary closes", async () => {
    await screens.dismissSummary();

    await expect(screens.pill).toHaveAccessibleName('Today’s earnings: Rs. 450');
  });

  test('deducts the fuel of the drive to the pickup too', async ({ app, driver, page, t }) => {
    await expect(page.getByText(t('tripSummary.synced'))).toBeVisible();
    const { distanceKm, pickupDistanceKm } = await driver.api.getTrip(trip.id);
    const expectedLkr = 450 - Math.round((distanceKm + pickupDistanceKm) * 12);

    await app.setPreferences({ fuelCost: FUEL_COST });

    await expect(screens.getFigure(t('earnings.afterFuel'))).toContainText(`Rs. ${expectedLkr}`);
  });
});

test.describe("the day's second trip, completed without signal,", () => {
  test.beforeEach(async ({ app, dev, driver, passenger, phone }) => {
    await dev.addTripHistory(driver.id, { dayCount: 1, tripsPerDay: 1, fareLkr: 300 });
    const bid = await driver.createOpenBid({ fareLkr: 500 });
    await app.open(driver);
    await expect(screens.pill).toContainText('Rs. 270');
    trip = await passenger.acceptBid(bid.id);
    await screens.startTrip(trip);
    await phone.setConditions({ isNetworkCut: true });
    await screens.completeTrip(trip);
  });

  test("is in the summary's total, and waits to sync", async ({ page, t }) => {
    await expect(page.getByText(t('tripSummary.unsynced'))).toBeVisible();
    await expect(screens.getFigure('Today so far · 2 hires')).toContainText('Rs. 720');
  });

  test("is in Home's pill, also after a restart", async ({ app }) => {
    await app.restart();
    await screens.dismissSummary();

    await expect(screens.pill).toHaveAccessibleName('Today’s earnings: Rs. 720');
  });

  test('is counted once in Earnings, before and after it syncs', async ({ page, phone, t }) => {
    await screens.dismissSummary();
    await screens.openTab();
    await expect(screens.completedRows).toHaveText([/Waiting to sync/, /Rs\.\s270/]);
    await expect(screens.getFigure('Net')).toHaveText(/Rs\.\s720$/);

    const refetch = page.waitForResponse(
      async (response) =>
        ANY_PAGE_URL_PATTERN.test(response.url()) && (await response.json()).tripCount === 2,
    );
    await phone.setConditions({ isNetworkCut: false });
    await refetch;

    await expect(page.getByText(t('earnings.unsynced'))).toBeHidden();
    await expect(screens.completedRows).toHaveCount(2);
    await expect(screens.getFigure('Net')).toHaveText(/Rs\.\s720$/);
  });

  test('is listed in a period that cannot be loaded', async ({ page, t }) => {
    await screens.dismissSummary();
    await screens.openTab();

    await screens.selectRange('month');

    await expect(page.getByText(t('earnings.error.partial'))).toBeVisible();
    await expect(screens.completedRows).toHaveText([/Waiting to sync/]);
    await expect(screens.getFigure('Net')).toHaveText(/Rs\.\s450\+$/);
  });

  test('opens its detail from the phone', async ({ page, t }) => {
    await screens.dismissSummary();
    await screens.openTab();

    await screens.completedRows.first().click();

    await expect(page.getByText(t('tripDetail.unsyncedHint'))).toBeVisible();
    await expect(screens.getFigure('Net')).toHaveText(/Rs\.\s450$/);
  });
});
