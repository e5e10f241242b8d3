import { offsetServerTime } from '../support/requestOverrides';
import { expect, test } from '../support/screenshotTest';
import { offsetLocation } from '../support/TripScreen';

/** On Akurana's real roads, this is 190 m from the nearest one. */
const OFF_ROAD_PICKUP = { label: 'Upper Kasawatta', lat: 7.354149, lng: 80.620623 };
const OLD_FIX_AGE_MS = 125_000;

test('an old position on Home', async ({ app, capture, driver, page, phone, t }) => {
  await app.open(driver);
  await page.getByRole('switch').click();
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  await phone.setConditions({ gpsSignal: 'none' });
  // The app takes the server's time when it returns to the foreground.
  await offsetServerTime(page, OLD_FIX_AGE_MS);

  await phone.setConditions({ isForeground: false });
  await phone.setConditions({ isForeground: true });

  await expect(page.getByText(t('home.oldPosition.title'))).toBeVisible();
  await expect(page.getByText(t('home.online.title'))).toBeVisible();
  await capture('home/old-position');
});

test('a pickup with a note', async ({ app, capture, driver, page, t, tripScreen }) => {
  const trip = await driver.createTrip('to_pickup', {
    pickup: OFF_ROAD_PICKUP,
    note: 'Blue gate, two bags',
  });
  await app.open(driver, { location: trip.pickupRoadLocation });
  await expect(
    page.getByText(t('navigation.summary.arrived.pickup'), { exact: true }),
  ).toBeVisible();
  await expect(page.getByText(t('events.won.title'))).toBeHidden();
  await capture('trip/at-pickup-with-note', { isMain: true });

  await tripScreen.pressButton(t('trip.arrive'));
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('trip/waiting-with-note');
});

test('leaving the pickup', async ({ app, capture, driver, page, t, tripScreen }) => {
  const trip = await driver.createTrip('arrived');
  await app.open(driver, { location: offsetLocation(trip.pickup, 200, -250) });
  await expect(page.getByText(t('trip.waiting.left'))).toBeVisible({ timeout: 40_000 });
  await tripScreen.waitForGuidance();
  await capture('trip/left-pickup');
});

test('a start without GPS', async ({ app, capture, driver, page, t, tripScreen }) => {
  await driver.createTrip('arrived');
  await app.open(driver, { gpsSignal: 'none' });
  await tripScreen.pressButton(t('trip.start'));
  await expect(page.getByText(t('trip.locating'))).toBeVisible();
  await capture('trip/finding-position');
});
