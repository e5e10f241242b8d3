import type { Locator, Page } from '@playwright/test';

import { decodePolyline, getDistanceM } from '@/core/geo/geometry';

import { expect, test } from './support/test';
import { offsetLocation } from './support/TripScreen';

const MARKER_RADIUS_DP = 26;

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

async function readRemainingKm(page: Page): Promise<number> {
  const text = await page
    .getByText(/^[\d.]+\sk?m$/)
    .last()
    .innerText();
  return parseFloat(text) / (text.endsWith('km') ? 1 : 1000);
}

test('a wrong turn gets a new route', async ({ app, driver, page, phone, t, tripScreen }) => {
  const trip = await driver.createTrip();
  await app.open(driver, { speedKmh: 70 });
  await tripScreen.waitForGuidance();

  await phone.takeWrongTurn(trip.pickup);
  const response = await page.waitForResponse(/\/route\?.*heading=/, { timeout: 60_000 });
  await phone.stopDriving();

  const { distanceKm } = await response.json();
  await expect
    .poll(async () => Math.abs((await readRemainingKm(page)) - distanceKm))
    .toBeLessThan(0.1);
  await expect(page.getByText(t('navigation.offRoute.title'))).toBeHidden();
  expect((await phone.getLog('speech')).join()).toContain(t('navigation.speech.reroute'));
});

test.describe('a destination 110 m north on the A9', () => {
  const origin = { lat: 7.3667, lng: 80.61695 };
  const destination = { lat: 7.3677, lng: 80.617 };

  test('is a U-turn away for a vehicle that heads south', async ({ driver }) => {
    const { steps, distanceKm } = await driver.api.findRoute(origin, destination, 180);

    expect(steps[1]).toMatchObject({ maneuver: 'u_turn', polylineIndex: 0 });
    expect(distanceKm).toBeLessThan(0.2);
  });

  test('is reached from the other side of a closure', async ({ driver, operator }) => {
    const location = { lat: 7.36717, lng: 80.61697 };
    await operator.closeRoad({ location, radiusM: 20 });

    const route = await driver.api.findRoute(origin, destination);

    const distancesM = decodePolyline(route.polyline).map((vertex) =>
      getDistanceM(vertex, location),
    );
    expect(route.distanceKm).toBeGreaterThan(0.3);
    expect(Math.min(...distancesM)).toBeGreaterThan(20);
  });
});

test.describe('with routing stopped', () => {
  test.beforeEach(async ({ app, driver, routing }) => {
    await routing.stopEngine();
    await driver.createTrip();
    await app.open(driver);
  });

  test('the map shows a straight line and offers the maps app', async ({
    phone,
    t,
    tripScreen,
  }) => {
    await expect(tripScreen.straightRoute).toBeVisible();

    await tripScreen.pressButton(t('navigation.failed.openMaps'));

    expect(await phone.getLog('url')).toEqual(['geo:7.369782,80.615203?q=7.369782,80.615203']);
  });

  test('the road route replaces the straight line once routing is back', async ({
    routing,
    tripScreen,
  }) => {
    await expect(tripScreen.straightRoute).toBeVisible();

    await routing.startEngine();

    // The retry backoff grows to 30 s.
    await expect(tripScreen.roadRoute).toBeVisible({ timeout: 40_000 });
  });
});

test.describe('with the map drawn', () => {
  test.use({ isMapBlank: false });

  test('a road closure appears on the map', async ({ app, driver, operator, page, tripScreen }) => {
    const trip = await driver.createTrip('in_progress');
    await app.open(driver);
    await tripScreen.waitForGuidance();

    await operator.closeRoad({ location: offsetLocation(trip.pickup, 80, 0), radiusM: 20 });

    await expect(page.locator('.map-marker[src*=closure]')).toBeInViewport();
  });
});

test.describe('on a small phone in Tamil', () => {
  test.use({ isMapBlank: false, language: 'ta', viewport: { width: 320, height: 640 } });

  test('the panel that grows at the pickup covers neither vehicle nor pin', async ({
    app,
    driver,
    page,
    t,
    tripScreen,
  }) => {
    const trip = await driver.createTrip();
    await app.open(driver, { location: offsetLocation(trip.pickup, 20, 110) });
    await tripScreen.waitForGuidance();

    await tripScreen.pressButton(t('trip.arrive'));

    await expect(page.getByRole('timer')).toBeVisible();
    await expect(async () => {
      const mapBounds = await getBounds(page.getByTestId('uncovered-map'));
      for (const selector of ['.map-vehicle', '.map-marker[src*=pickup]']) {
        const { top, bottom } = await getBounds(page.locator(selector));
        const centerY = (top + bottom) / 2;
        expect(centerY - MARKER_RADIUS_DP).toBeGreaterThanOrEqual(mapBounds.top);
        expect(centerY + MARKER_RADIUS_DP).toBeLessThanOrEqual(mapBounds.bottom);
      }
    }).toPass({ timeout: 15_000 });
  });
});
