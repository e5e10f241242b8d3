import { launchApp } from '@test/launchApp';
import { buildFix, DRIVER_ID, PICKUP } from '@test/records';

import { zDriver, zRoute, zSettings, zTrip } from '@/core/http/generated/zod.gen';

// Installed phones hold these rows. Never edit them: add a migration and a file for the new version.
import rows from './__fixtures__/storedRows.v1.json';

/** A store also loads a field that was since renamed, so this returns only the fields it declares. */
function getDeclaredState(store) {
  const fieldNames = Object.keys(store.getInitialState());
  return Object.fromEntries(fieldNames.map((name) => [name, store.getState()[name]]));
}

test('the rows of format version 1 open whole without signal', async () => {
  const storedRows = new Map(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
  storedRows.set('sessionToken', 'stored token');
  const [confirmedTrip] = rows.trips.state.confirmedTrips;
  const timestamps = { ...confirmedTrip.timestamps, started: '2027-01-08T04:05:00.000Z' };
  const expected = {
    session: { status: 'signed_in', token: 'stored token' },
    preferences: expect.objectContaining(rows.preferences.state),
    clockOffsetMs: rows.clock.state.offsetMs,
    driver: rows.account.state.driver,
    settings: rows.account.state.settings,
    roadClosures: rows.account.state.roadClosures,
    queue: [9, 10].map((sequence) => rows[`syncQueue/v1/${DRIVER_ID}/${sequence}`]),
    trip: { ...confirmedTrip, state: 'in_progress', timestamps },
    route: rows.routes.state.dropoff.route,
  };

  const { services, phone } = await launchApp({
    storedRows,
    isSignedIn: false,
    serverState: { isReachable: false },
  });
  const queue = services.syncQueue.store.getState().entries;
  // Guidance opens the stored route at the first fix.
  phone.sendFix(buildFix(PICKUP));

  // Parsing fails on a field that has become required, and drops one that was renamed.
  const account = getDeclaredState(services.account.store);
  const actual = {
    session: services.auth.store.getState(),
    preferences: getDeclaredState(services.preferences.store),
    clockOffsetMs: services.clock.now() - Date.now(),
    driver: zDriver.parse(account.driver),
    settings: zSettings.parse(account.settings),
    roadClosures: account.roadClosures,
    queue,
    trip: zTrip.parse(services.trip.getActiveTrip()),
    route: zRoute.parse(services.navigation.store.getState().guidance.route),
  };
  expect(actual).toEqual(expected);
});
