import { DEFAULT_PICKUP, PASSENGER_PHONE } from '../dev/app/api/passengerApi';
import { recordUploads } from './support/recordUploads';
import { expect, test } from './support/test';
import { offsetLocation, SHORT_TRIP } from './support/TripScreen';

test('an accepted bid opens the trip with the route to the pickup', async ({
  app,
  driver,
  page,
  passenger,
  t,
  tripScreen,
}) => {
  const bid = await driver.createOpenBid();
  await app.open(driver);

  await passenger.acceptBid({ path: { id: bid.id } });

  await tripScreen.waitForGuidance();
  await expect(page.getByText(` · ${DEFAULT_PICKUP.label}`)).toBeVisible();
  await expect(page.getByRole('button', { name: t('trip.arrive') })).toBeVisible();
});

test('a start 400 m from the pickup is rejected with the distance', async ({
  app,
  driver,
  page,
  t,
  tripScreen,
}) => {
  const trip = await driver.createTrip();
  await app.open(driver, { location: offsetLocation(trip.pickup, 0, -398) });
  await tripScreen.waitForGuidance();
  await tripScreen.pressButton(t('trip.arrive'));
  await tripScreen.pressButton(t('trip.confirmation.arrive.confirm'));

  await tripScreen.pressButton(t('trip.start'));

  await expect(page.getByRole('alert')).toContainText(
    t('errors.pickupDistance', { distance: '400 m' }),
  );
  expect(await driver.getTrip(trip.id)).toMatchObject({ state: 'arrived' });
});

test('the call button dials the passenger', async ({ app, driver, phone, t, tripScreen }) => {
  const trip = await driver.createTrip('arrived');
  await app.open(driver);

  await tripScreen.pressButton(t('trip.call', { name: trip.passengerFirstName }));

  expect(await phone.getLog('url')).toEqual([`tel:${PASSENGER_PHONE}`]);
});

test('a trip completed without signal uploads its pings in order, then its completion', async ({
  app,
  driver,
  page,
  phone,
  t,
  tripScreen,
}) => {
  test.slow();
  const trip = await driver.createTrip('in_progress', SHORT_TRIP);
  const uploads = recordUploads(page);
  await app.open(driver, { speedKmh: 30 });
  await tripScreen.waitForGuidance();
  await phone.setConditions({ isNetworkCut: true });
  const cutAt = Date.now();
  await expect(page.getByText(t('navigation.status.reconnecting'))).toBeVisible();
  await phone.driveTo(trip.dropoff);
  await phone.waitUntilParked();
  const parkedAt = Date.now();
  await tripScreen.slideToComplete();
  await expect(page.getByText(t('earnings.gross'))).toBeVisible();
  expect(await driver.getTrip(trip.id)).toMatchObject({ state: 'in_progress' });

  await phone.setConditions({ isNetworkCut: false });

  await expect.poll(() => driver.getTrip(trip.id)).toMatchObject({ state: 'completed' });
  const queuedUploads = uploads.filter(
    (upload) =>
      'action' in upload || (Date.parse(upload.at) > cutAt && Date.parse(upload.at) < parkedAt),
  );
  // The road leads north, so the latitudes give the order in which the pings were recorded.
  const expectedPings = queuedUploads
    .filter((upload) => 'lat' in upload)
    .toSorted((first, second) => first.lat - second.lat);
  expect(new Set(expectedPings.map(({ lat }) => lat)).size).toBeGreaterThanOrEqual(4);
  expect(queuedUploads).toEqual([...expectedPings, { action: 'complete' }]);
});

test('a restart without signal resumes the trip with its route', async ({
  app,
  driver,
  page,
  phone,
  t,
  tripScreen,
}) => {
  await driver.createTrip('in_progress');
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await phone.setConditions({ isNetworkCut: true });

  await app.restart();

  await expect(tripScreen.roadRoute).toBeVisible();
  await expect(page.getByText(t('trip.slideToComplete'))).toBeVisible();
});

test('SOS dials the police in two taps without data', async ({
  app,
  driver,
  phone,
  t,
  tripScreen,
}) => {
  await driver.createTrip('in_progress');
  await app.open(driver);
  await tripScreen.waitForGuidance();
  await phone.setConditions({ isNetworkCut: true });

  await tripScreen.pressButton(t('sos.buttonLabel'));
  await tripScreen.pressButton(t('sos.callService', { service: t('sos.police'), number: '119' }));

  expect(await phone.getLog('url')).toEqual(['tel:119']);
});
