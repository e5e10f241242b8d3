import type { Trip } from '@/core/http/generated/types.gen';

import { ANY_PAGE_URL_PATTERN, FUEL_COST } from './support/EarningsScreens';
import { expect, test } from './support/test';

let trip: Trip;

test.describe('a trip completed at Rs. 500 and 10%', () => {
  test.beforeEach(async ({ app, driver, earnings }) => {
    trip = await driver.createTrip('in_progress', { fareLkr: 500 });
    await app.open(driver, { location: trip.dropoff });
    await earnings.completeTrip(trip);
  });

  test('shows gross 500, commission 50 and net 450 in the summary', async ({ earnings }) => {
    await expect(earnings.getFigure('Gross fare')).toHaveText(/Rs\.\s500$/);
    await expect(earnings.getFigure('Commission (10%)')).toHaveText(/−\sRs\.\s50$/);
    await expect(earnings.getFigure('Net')).toHaveText(/Rs\.\s450$/);
  });

  test('shows gross 500, commission 50 and net 450 in Earnings', async ({ earnings }) => {
    await earnings.dismissSummary();
    await earnings.openTab();

    await expect(earnings.getFigure('Gross fare')).toHaveText(/Rs\.\s500$/);
    await expect(earnings.getFigure('Commission')).toHaveText(/Rs\.\s50$/);
    await expect(earnings.getFigure('Net')).toHaveText(/Rs\.\s450$/);
    await expect(earnings.completedRows).toHaveText([/Rs\.\s450.*Rs\.\s500 − Rs\.\s50\D/]);
  });

  test("is in Home's pill as soon as the summary closes", async ({ earnings }) => {
    await earnings.dismissSummary();

    await expect(earnings.pill).toHaveAccessibleName('Today’s earnings: Rs. 450');
  });

  test('deducts the fuel of the drive to the pickup too', async ({
    app,
    driver,
    earnings,
    page,
    t,
  }) => {
    await expect(page.getByText(t('tripSummary.synced'))).toBeVisible();
    const { distanceKm, pickupDistanceKm } = await driver.getTrip(trip.id);
    const expectedLkr = 450 - Math.round((distanceKm + pickupDistanceKm) * 12);

    await app.setPreferences({ fuelCost: FUEL_COST });

    await expect(earnings.getFigure(t('earnings.afterFuel'))).toContainText(`Rs. ${expectedLkr}`);
  });
});

test.describe("the day's second trip, completed without signal,", () => {
  test.beforeEach(async ({ app, dev, driver, earnings, passenger, phone }) => {
    await dev.addTripHistory({
      path: { id: driver.id },
      body: { dayCount: 1, tripsPerDay: 1, fareLkr: 300 },
    });
    const bid = await driver.createOpenBid({ fareLkr: 500 });
    await app.open(driver);
    await expect(earnings.pill).toContainText('Rs. 270');
    trip = await passenger.acceptOpenBid(bid.requestId);
    await earnings.startTrip(trip);
    await phone.setConditions({ isNetworkCut: true });
    await earnings.completeTrip(trip);
  });

  test("is in the summary's total, and waits to sync", async ({ earnings, page, t }) => {
    await expect(page.getByText(t('tripSummary.unsynced'))).toBeVisible();
    await expect(earnings.getFigure('Today so far · 2 hires')).toContainText('Rs. 720');
  });

  test("is in Home's pill, also after a restart", async ({ app, earnings }) => {
    await app.restart();
    await earnings.dismissSummary();

    await expect(earnings.pill).toHaveAccessibleName('Today’s earnings: Rs. 720');
  });

  test('is counted once in Earnings, before and after it syncs', async ({
    earnings,
    page,
    phone,
    t,
  }) => {
    await earnings.dismissSummary();
    await earnings.openTab();
    await expect(earnings.completedRows).toHaveText([/Not sent yet/, /Rs\.\s270/]);
    await expect(earnings.getFigure('Net')).toHaveText(/Rs\.\s720$/);

    const refetch = page.waitForResponse(
      async (response) =>
        ANY_PAGE_URL_PATTERN.test(response.url()) && (await response.json()).tripCount === 2,
    );
    await phone.setConditions({ isNetworkCut: false });
    await refetch;

    await expect(page.getByText(t('earnings.unsynced'))).toBeHidden();
    await expect(earnings.completedRows).toHaveCount(2);
    await expect(earnings.getFigure('Net')).toHaveText(/Rs\.\s720$/);
  });

  test('is listed in a period that cannot be loaded', async ({ earnings, page, t }) => {
    await earnings.dismissSummary();
    await earnings.openTab();

    await earnings.selectRange('month');

    await expect(page.getByText(t('earnings.error.partial'))).toBeVisible();
    await expect(earnings.completedRows).toHaveText([/Not sent yet/]);
    await expect(earnings.getFigure('Net')).toHaveText(/Rs\.\s450\+$/);
  });

  test('opens its detail from the phone', async ({ earnings, page, t }) => {
    await earnings.dismissSummary();
    await earnings.openTab();

    await earnings.completedRows.first().click();

    await expect(page.getByText(t('tripDetail.unsyncedHint'))).toBeVisible();
    await expect(earnings.getFigure('Net')).toHaveText(/Rs\.\s450$/);
  });
});
