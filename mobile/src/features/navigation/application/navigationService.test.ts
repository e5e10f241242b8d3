import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises } from '@test/launchApp';
import {
  DETOUR_ROUTE,
  driveThrough,
  DROPOFF_ROUTE,
  getLegState,
  launchOnRoute,
  parkAt,
  PICKUP_ROUTE,
  replyWithRoute,
  ROUTE_CALLS,
  WRONG_TURN_WAYPOINTS,
} from '@test/launchOnRoute';
import { buildTrip, getTimeAfter, PICKUP } from '@test/records';
import { randomUUID } from 'expo-crypto';

import { TWO_TURN_WAYPOINTS } from '../domain/__fixtures__/drive';

const rejectRouting = () => rejectWith(503, 'routing_unavailable');

async function updateTrip({ server }, changes) {
  server.sendEvent('trip:update', server.updateTrip(changes));
  await flushPromises();
}

describe('stored routes', () => {
  test('each leg is fetched once, at the win', async () => {
    const app = await launchOnRoute();

    await driveThrough(app, ...TWO_TURN_WAYPOINTS);

    expect(app.server.listCalls(ROUTE_CALLS)).toHaveLength(2);
  });

  test('a trip that starts without signal is guided to the drop-off', async () => {
    const app = await launchOnRoute();
    app.server.setReachable(false);
    await driveThrough(app, ...TWO_TURN_WAYPOINTS);

    app.services.trip.sendCommand('arrive');
    await flushPromises();
    app.services.trip.sendCommand('start');
    await flushPromises();

    expect(getLegState(app).guidance.route).toEqual(DROPOFF_ROUTE);
  });

  test('guidance resumes mid-route after a restart without signal', async () => {
    const app = await launchOnRoute();
    app.server.setReachable(false);

    const restartedApp = await app.restart();
    await parkAt(restartedApp, [300, 600]);

    expect(getLegState(restartedApp).guidance.nextStep.maneuver).toBe('left');
  });

  test.each([
    ['trip', (app) => updateTrip(app, { state: 'cancelled', cancelledBy: 'passenger' })],
    ['session', (app) => app.services.auth.expireSession()],
  ])('the end of the %s removes them', async (_, end) => {
    const app = await launchOnRoute();

    await end(app);
    await flushPromises();

    expect(JSON.parse(app.storedRows.get('routes')).state).toEqual({ tripId: null });
  });

  test('a new road closure refetches both legs', async () => {
    const app = await launchOnRoute();
    const closure = {
      id: randomUUID(),
      location: PICKUP,
      radiusM: 50,
      label: 'Flood',
      expiresAt: getTimeAfter(60_000),
    };

    app.server.sendEvent('road-closures:update', { roadClosures: [closure] });
    await flushPromises();

    expect(app.server.listCalls(ROUTE_CALLS)).toHaveLength(4);
  });

  test('a snapshot with unchanged closures refetches nothing', async () => {
    const app = await launchOnRoute();

    await app.services.connection.resync();

    expect(app.server.listCalls(ROUTE_CALLS)).toHaveLength(2);
  });
});

describe('a failed fetch', () => {
  test('is retried from fixes while timers are frozen', async () => {
    const app = await launchOnRoute({ routeHandler: rejectRouting });
    app.server.setHandler(ROUTE_CALLS, replyWithRoute);

    await driveThrough(app, [0, 0], [0, 40]);

    expect(getLegState(app)).toMatchObject({
      hasFetchFailed: false,
      guidance: { route: PICKUP_ROUTE },
    });
  });

  test('is not retried at every fix', async () => {
    const app = await launchOnRoute({ routeHandler: rejectRouting });

    await parkAt(app, [0, 0]);

    expect(app.server.listCalls(ROUTE_CALLS)).toHaveLength(2);
  });

  test('is retried at once on reconnect', async () => {
    const app = await launchOnRoute({ routeHandler: rejectRouting });
    app.server.setHandler(ROUTE_CALLS, replyWithRoute);
    app.server.setReachable(false);
    await flushPromises();

    app.server.setReachable(true);
    await flushPromises();

    expect(getLegState(app).guidance.route).toEqual(PICKUP_ROUTE);
  });

  test('is not retried after a restart until the session is restored', async () => {
    const app = await launchOnRoute({ routeHandler: rejectRouting });

    await app.restart(({ device }) =>
      device.secureStorage.getItem.mockReturnValue(new Promise(() => {})),
    );

    expect(app.server.listCalls(ROUTE_CALLS)).toHaveLength(2);
  });
});

describe('rerouting', () => {
  test('a wrong turn fetches one new route with the heading', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, () => replyWith(DETOUR_ROUTE));

    await driveThrough(app, ...WRONG_TURN_WAYPOINTS, [-500, 200]);

    expect(app.server.listCalls(ROUTE_CALLS).slice(2)).toMatchObject([
      { params: { heading: '270' } },
    ]);
    expect(getLegState(app).guidance).toMatchObject({ route: DETOUR_ROUTE, isOffRoute: false });
  });

  test('a failed reroute keeps the old route', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRouting);

    await driveThrough(app, ...WRONG_TURN_WAYPOINTS);

    expect(getLegState(app).guidance).toMatchObject({ route: PICKUP_ROUTE, isOffRoute: true });
  });

  test('a failed reroute is retried', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRouting);
    await driveThrough(app, ...WRONG_TURN_WAYPOINTS);
    app.server.setHandler(ROUTE_CALLS, () => replyWith(DETOUR_ROUTE));

    await driveThrough(app, [-200, 200], [-240, 200]);

    expect(getLegState(app).guidance.route).toEqual(DETOUR_ROUTE);
  });

  test('rerouting that keeps failing is reported', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRouting);

    await driveThrough(app, ...WRONG_TURN_WAYPOINTS, [-300, 200]);

    expect(getLegState(app).hasFetchFailed).toBe(true);
  });

  test('rejoining the old route ends the failure', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRouting);

    await driveThrough(app, ...WRONG_TURN_WAYPOINTS, [0, 300], [0, 400]);

    expect(getLegState(app).hasFetchFailed).toBe(false);
  });

  test('a driver who leaves the pickup after arriving gets a new route back', async () => {
    const app = await launchOnRoute();
    await updateTrip(app, { state: 'arrived', waitStartedAt: getTimeAfter(0) });
    app.server.setHandler(ROUTE_CALLS, () => replyWith(DETOUR_ROUTE));

    await updateTrip(app, { waitStartedAt: undefined });

    expect(getLegState(app).guidance.route).toEqual(DETOUR_ROUTE);
  });

  test('a late reroute to the pickup does not replace the route to the drop-off', async () => {
    const app = await launchOnRoute();
    const sendReply = app.server.holdReply(ROUTE_CALLS);
    await driveThrough(app, ...WRONG_TURN_WAYPOINTS);
    await updateTrip(app, { state: 'in_progress' });

    sendReply(replyWith(DETOUR_ROUTE));
    await flushPromises();

    expect(getLegState(app).guidance.route).toEqual(DROPOFF_ROUTE);
  });

  test('a late reroute of the previous trip is ignored', async () => {
    const app = await launchOnRoute();
    const sendReply = app.server.holdReply(ROUTE_CALLS);
    await driveThrough(app, ...WRONG_TURN_WAYPOINTS);
    await updateTrip(app, { state: 'cancelled', cancelledBy: 'passenger' });
    app.server.setHandler(ROUTE_CALLS, () => replyWith(PICKUP_ROUTE));
    await updateTrip(app, { ...buildTrip(), cancelledBy: undefined });

    sendReply(replyWith(DETOUR_ROUTE));
    await flushPromises();

    expect(getLegState(app).guidance.route).toEqual(PICKUP_ROUTE);
  });
});

test("reaching the pickup leaves the trip's state to the driver", async () => {
  const app = await launchOnRoute();

  await driveThrough(app, ...TWO_TURN_WAYPOINTS);

  expect(getLegState(app).guidance.hasArrived).toBe(true);
  expect(app.services.trip.getActiveTrip().state).toBe('to_pickup');
});

test('guidance continues after an arrival that was reported from afar', async () => {
  const app = await launchOnRoute();

  app.services.trip.sendCommand('arrive');
  await flushPromises();

  expect(getLegState(app).guidance.route).toEqual(PICKUP_ROUTE);
});
