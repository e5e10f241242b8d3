import { decodePolyline } from '@/core/geo/geometry';

import { DEFAULT_DROPOFF, DEFAULT_PICKUP } from '../../dev/app/api/passengerApi';
import { expect, test } from '../support/screenshotTest';
import { offsetLocation } from '../support/TripScreen';

const LONG_VALUES = {
  firstName: 'பாத்திமா நுஸ்ரத் ஜஹான்',
  fareLkr: 10_000,
  pickup: {
    ...DEFAULT_PICKUP,
    label: 'Opposite the Grand Jumma Mosque, behind the old fruit market',
  },
  dropoff: {
    ...DEFAULT_DROPOFF,
    label: 'Deegala Sri Sudharmarama Temple, upper gate by the water tank',
  },
};

test('the win', async ({ app, capture, driver, page, passenger, t, tripScreen }) => {
  const bid = await driver.createOpenBid();
  await page.clock.install();
  await app.open(driver);
  await page.clock.setFixedTime(Date.now());
  await passenger.acceptBid({ path: { id: bid.id } });

  await expect(tripScreen.roadRoute).toBeVisible();
  await capture('trip/won');
  await expect(page.getByText(t('events.won.title'))).toBeVisible();
});

test('to the pickup', async ({ app, capture, driver, page, t, tripScreen }) => {
  await driver.createTrip();
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await capture('trip/to-pickup', { isMain: true });

  await tripScreen.pressButton(t('trip.arrive'));
  await expect(page.getByTestId('sheet')).toBeVisible();
  await capture('trip/confirm-arrival');

  await tripScreen.pressButton(t('trip.confirmation.arrive.confirm'));
  await tripScreen.pressButton(t('trip.start'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('trip/too-far-to-start', { isMain: true });
});

test('a bike, with long names', async ({ app, capture, createDriver, tripScreen }) => {
  const driver = await createDriver({ vehicleType: 'bike' });
  await driver.createTrip('to_pickup', { ...LONG_VALUES, note: 'Blue gate, two bags' });
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await capture('trip/bike-to-pickup-long-values', { isMain: true });
});

test('waiting at the pickup', async ({ app, capture, dev, driver, page, t, tripScreen }) => {
  await dev.addCancellations({ path: { id: driver.id }, body: { count: 2 } });
  const trip = await driver.createTrip('arrived');
  await dev.backdateTrip({ path: { id: trip.id }, body: { seconds: 125 } });
  await app.open(driver, { location: offsetLocation(trip.pickup, 25, 55) });
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('trip/waiting', { isMain: true });

  await tripScreen.pressButton(t('trip.cancel.open'));
  await expect(tripScreen.getCancelReason('passenger_no_show')).toBeDisabled();
  await capture('trip/cancel-no-show-locked', { isMain: true });
});

test('a long wait with long names', async ({ app, capture, dev, driver, page, t, tripScreen }) => {
  const trip = await driver.createTrip('arrived', LONG_VALUES);
  await dev.backdateTrip({ path: { id: trip.id }, body: { seconds: 310 } });
  await app.open(driver, { location: offsetLocation(trip.pickup, 25, 55) });
  await expect(page.getByText(t('trip.waiting.noShowAvailable'))).toBeVisible();
  await capture('trip/waiting-long-values');

  await tripScreen.pressButton(t('trip.cancel.open'));
  await tripScreen.getCancelReason('passenger_no_show').click();
  await capture('trip/cancel-no-show-unlocked');

  await tripScreen.pressButton(t('trip.cancel.keep'));
  await tripScreen.pressButton(t('trip.start'));
  await tripScreen.waitForGuidance();
  await capture('trip/to-dropoff-long-values');
});

test('to the drop-off', async ({ app, capture, driver, page, phone, t, tripScreen }) => {
  const trip = await driver.createTrip('in_progress');
  const path = decodePolyline(trip.routePolyline);
  await app.open(driver, { location: path[Math.floor(path.length / 4)] });
  await tripScreen.waitForGuidance();
  await capture('trip/to-dropoff');

  await phone.setConditions({ isNetworkCut: true });
  await expect(page.getByText(t('navigation.status.reconnecting'))).toBeVisible();
  await capture('trip/reconnecting', { isMain: true });

  await tripScreen.slideToComplete();
  await expect(page.getByTestId('sheet')).toBeVisible();
  await capture('trip/confirm-completion');
});

test('at the drop-off', async ({ app, capture, driver, page, t }) => {
  const trip = await driver.createTrip('in_progress');
  await app.open(driver, { location: decodePolyline(trip.routePolyline).at(-1) });
  await expect(page.getByText(t('navigation.summary.prompt.dropoff'))).toBeVisible();
  await capture('trip/at-dropoff');
});

test('minutes without GPS', async ({ app, capture, driver, page, phone, t, tripScreen }) => {
  await driver.createTrip();
  await page.clock.install();
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await phone.setConditions({ gpsSignal: 'none', isNetworkCut: true });
  await page.clock.fastForward('02:05');
  await expect(page.getByText(t('navigation.gpsLost'))).toHaveCount(2);
  await capture('trip/old-position', { isMain: true });
});

test('a cancellation that arrives mid-ride', async ({
  app,
  capture,
  driver,
  page,
  passenger,
  phone,
  t,
  tripScreen,
}) => {
  const trip = await driver.createTrip('arrived');
  await app.open(driver);
  await phone.setConditions({ isNetworkCut: true });
  await passenger.cancelRequest({ path: { id: trip.requestId } });
  await tripScreen.pressButton(t('trip.start'));
  await expect(page.getByText(t('trip.slideToComplete'))).toBeVisible();
  await phone.setConditions({ isNetworkCut: false });
  await expect(page.getByText(t('trip.cancelled.passengerOnBoard'))).toBeVisible();
  await capture('trip/cancelled-mid-ride', { isMain: true });
});

test('a block during a trip', async ({ app, capture, driver, operator, page, t, tripScreen }) => {
  await driver.createTrip();
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await operator.blockDriver({ path: { id: driver.id }, body: { reason: 'Insurance expired' } });
  await expect(page.getByText(t('trip.blocked'))).toBeVisible();
  await capture('trip/blocked');
});

test('cancellations', async ({ app, capture, dev, driver, page, passenger, t, tripScreen }) => {
  await dev.addCancellations({ path: { id: driver.id }, body: { count: 4 } });
  const trip = await driver.createTrip();
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await tripScreen.pressButton(t('trip.cancel.open'));
  await tripScreen.getCancelReason('vehicle_problem').click();
  await capture('trip/cancel-fifth-warning');

  await passenger.cancelRequest({ path: { id: trip.requestId } });
  await expect(page.getByText(t('events.cancelled.title'))).toBeVisible();
  await capture('trip/cancelled-by-passenger');
});

test('SOS', async ({ app, capture, driver, page, t, tripScreen }) => {
  await driver.createTrip('in_progress');
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await tripScreen.pressButton(t('sos.buttonLabel'));
  await expect(page.getByText(t('sos.textAnyone'))).toBeVisible();
  await capture('trip/sos-without-contact');

  await app.setPreferences({ emergencyContact: { name: 'Rizna', phone: '+94771112233' } });
  await expect(page.getByText(t('sos.textContact', { name: 'Rizna' }))).toBeVisible();
  await capture('trip/sos-with-contact', { isMain: true });
});
