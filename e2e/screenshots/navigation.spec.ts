import { decodePolyline, ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { RouteStep } from '@/core/http/generated/types.gen';

import { expect, test } from '../support/screenshotTest';
import { ROUTE_URL_PATTERN, SHORT_TRIP } from '../support/TripScreen';

/** The route to the pickup lacks these maneuvers, so each is inserted before its first turn. */
const RARE_STEPS: Record<string, Partial<RouteStep>> = {
  roundabout: { maneuver: 'roundabout', roundaboutExit: 2, roadName: 'A9' },
  'u-turn': { maneuver: 'u_turn', roadName: '' },
  'long-road-name': { roadName: 'Katugastota - Madawala - Bambarella Road', isSameRoad: true },
};

for (const [name, rareStep] of Object.entries(RARE_STEPS)) {
  test(`a ${name} and a close second turn`, async ({
    app,
    capture,
    driver,
    page,
    t,
    tripScreen,
  }) => {
    const trip = await driver.createTrip();
    const { steps, ...roadRoute } = await driver.api.findRoute(driver.location, trip.pickup);
    const [departure, firstTurn, ...laterSteps] = steps;
    const json = {
      ...roadRoute,
      steps: [departure, { ...firstTurn, ...rareStep }, firstTurn, ...laterSteps],
    };
    await page.route(ROUTE_URL_PATTERN, (route) => route.fulfill({ json }));
    await app.open(driver);
    await tripScreen.waitForGuidance();

    await expect(page.getByText(t('navigation.then'), { exact: true })).toBeVisible();
    await capture(`navigation/${name}`, { isMain: true });
  });
}

test('without a route', async ({ app, capture, driver, page, phone, t, tripScreen }) => {
  await page.route(ROUTE_URL_PATTERN, (route) => route.abort());
  await driver.createTrip();
  await app.open(driver, { locationServices: 'denied' });
  await expect(page.getByText(t('navigation.locating')).filter({ visible: true })).toBeVisible();
  await capture('navigation/gps-off');

  await phone.setConditions({ locationServices: 'granted' });
  await expect(tripScreen.straightRoute).toBeVisible();
  await capture('navigation/route-failed', { isMain: true });
});

test('loading the route', async ({ app, capture, driver, operator, page, t }) => {
  // An unanswered request keeps this state on screen until the app's request timeout.
  await page.route(ROUTE_URL_PATTERN, () => {});
  let trip = await driver.createTrip();
  await app.open(driver);

  await capture('navigation/loading-route', {
    prepare: async () => {
      await operator.closeTrip({ path: { id: trip.id } });
      await expect(page.getByText(t('events.cancelled.title'))).toBeVisible();
      trip = await driver.createTrip('in_progress');
      await expect(page.getByText(t('navigation.loading'))).toBeVisible();
    },
  });
});

test('on the route', async ({ app, capture, driver, operator, page, phone, t, tripScreen }) => {
  const trip = await driver.createTrip('in_progress');
  const path = decodePolyline(trip.routePolyline);
  await operator.closeRoad({ location: path[Math.floor(path.length / 2)]! });
  await app.open(driver);
  await tripScreen.waitForGuidance();

  await phone.setConditions({ gpsSignal: 'weak' });
  await expect(page.getByText(t('navigation.status.weakGps'))).toBeVisible();
  await capture('navigation/weak-gps');

  await phone.setConditions({ gpsSignal: 'good' });
  await expect(page.getByText(t('navigation.status.weakGps'))).toBeHidden();
  await tripScreen.pressButton(t('navigation.controls.overview'));
  await capture('navigation/overview-with-closure');

  await phone.setConditions({ gpsSignal: 'none' });
  await expect(page.getByText(t('navigation.gpsLost'))).toBeVisible({ timeout: 40_000 });
  await capture('navigation/gps-lost');
});

test('rerouting', async ({ app, capture, driver, page, phone, t, tripScreen }) => {
  const trip = await driver.createTrip();
  await app.open(driver, { speedKmh: 70 });
  await tripScreen.waitForGuidance();
  await phone.takeWrongTurn(trip.pickup);
  await page.route(ROUTE_URL_PATTERN, () => {});

  await expect(page.getByText(t('navigation.offRoute.rerouting'))).toBeVisible({ timeout: 60_000 });
  await phone.stopDriving();
  await capture('navigation/rerouting');

  await phone.setConditions({ isNetworkCut: true });
  await expect(page.getByText(t('navigation.failed.title'))).toBeVisible({ timeout: 60_000 });
  await capture('navigation/off-route-without-signal');
});

test('the arrival prompt', async ({ app, capture, driver, page, t }) => {
  const trip = await driver.createTrip();
  const route = await driver.api.findRoute(driver.location, trip.pickup);
  const reversedLine = decodePolyline(route.polyline).map(toPoint).reverse();
  await app.open(driver, { location: toLocation(ruler.along(reversedLine, 25)) });

  await expect(page.getByText(t('navigation.arrived'))).toBeVisible();
  await capture('navigation/arrived');
});

test('a closure ahead', async ({ app, capture, driver, operator, page, phone, t, tripScreen }) => {
  const pickup = { label: 'Main Street', lat: 7.3674, lng: 80.6171 };
  const location = { lat: 7.3685, lng: 80.6172 };
  await driver.createTrip('in_progress', { ...SHORT_TRIP, pickup });
  await app.open(driver);
  await tripScreen.waitForGuidance();

  await page.route(ROUTE_URL_PATTERN, (route) => route.abort());
  await operator.closeRoad({ location, radiusM: 40, label: 'Flood at the bridge' });
  await expect(page.getByRole('alert').getByText('Flood at the bridge')).toBeVisible();
  await capture('navigation/closure-ahead');

  const noRoute = { status: 422, json: { code: 'no_route', message: '' } };
  await page.route(ROUTE_URL_PATTERN, (route) => route.fulfill(noRoute));
  await expect(page.getByText(t('navigation.noWayRound.title'))).toBeVisible({ timeout: 40_000 });
  await capture('navigation/no-way-round', { isMain: true });

  await page.route(ROUTE_URL_PATTERN, (route) =>
    route.continue({ url: `${route.request().url()}&heading=0` }),
  );
  const uTurn = t('navigation.maneuver.u_turn.unnamed');
  await expect(page.getByText(uTurn)).toBeVisible({ timeout: 40_000 });
  expect((await phone.getLog('speech')).join()).toContain(uTurn);
  await capture('navigation/diversion', { isMain: true });
});

test('a pickup away from the road', async ({ app, capture, driver, page, t }) => {
  const pickup = { label: 'Hill Top Lane', lat: 7.354149, lng: 80.620623 };
  const trip = await driver.createTrip('to_pickup', { pickup });
  await app.open(driver, { location: decodePolyline(trip.routePolyline)[0] });

  await expect(page.getByText(t('navigation.roadEnd.title'))).toBeVisible();
  await capture('navigation/pickup-away-from-road', { isMain: true });
});
