import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises } from '@test/launchApp';
import { driveThrough, getLegState, launchOnRoute, parkAt, ROUTE_CALLS } from '@test/launchOnRoute';

import { createClosure, createRoute, locateWaypoint } from '../domain/__fixtures__/drive';

/** The route enters it after 500 m. */
const FLOOD = createClosure([0, 550], 50);
const DIVERSION = {
  ...createRoute([0, 0, 'depart'], [0, 0, 'u_turn'], [0, -400, 'left'], [600, 1200, 'arrive']),
  durationMin: 19,
};

const rejectRoute = () => rejectWith(422, 'no_route');

async function setClosures({ services, device }, ...closures) {
  device.speech.speak.mockClear();
  services.account.applyRoadClosures(closures);
  await flushPromises();
}

function getSpeech({ device }) {
  return device.speech.speak.mock.calls.map(([text]) => text).join(' ');
}

async function launchWithoutSignal() {
  const app = await launchOnRoute();
  app.server.setReachable(false);
  return app;
}

describe('without signal', () => {
  test('a closure on the route is spoken when it appears and on approach', async () => {
    const app = await launchWithoutSignal();
    await setClosures(app, FLOOD);

    await driveThrough(app, [0, 10], [0, 260]);

    expect(getSpeech(app)).toBe(
      'Road closed in 500 metres: Flood at the bridge. Road closed in 300 metres: Flood at the bridge.',
    );
  });

  test('a driver who has entered a closure is told to turn back', async () => {
    const app = await launchWithoutSignal();
    await driveThrough(app, [0, 0], [0, 520]);

    await setClosures(app, FLOOD);

    expect(getSpeech(app)).toBe('This road is closed: Flood at the bridge. Turn back.');
  });

  test('a driver in the second half of a closure is not told to turn back', async () => {
    const app = await launchWithoutSignal();
    await driveThrough(app, [0, 0], [0, 576]);

    await setClosures(app, FLOOD);

    expect(getLegState(app).closureWarning.kind).toBe('inside');
  });

  test('a closure around the drop-off is spoken on the way to the pickup', async () => {
    const app = await launchWithoutSignal();

    await setClosures(app, createClosure([0, 1800], 50));

    expect(getSpeech(app)).toBe('The drop-off is in a closed area: Flood at the bridge.');
  });

  test('a driver who leaves the route toward a closure is warned', async () => {
    const app = await launchWithoutSignal();
    await setClosures(app, createClosure([-400, 200], 50));

    await driveThrough(app, [0, 0], [0, 200], [-120, 200]);

    expect(getSpeech(app)).toContain('Road closed in 250 metres');
  });

  test('an expired closure is no longer shown', async () => {
    const app = await launchWithoutSignal();
    await setClosures(app, { ...FLOOD, expiresAt: new Date(Date.now() + 500).toISOString() });

    await parkAt(app, [0, 0]);

    expect(getLegState(app).closureWarning).toBeNull();
  });
});

describe('a diversion', () => {
  test('is spoken with its U-turn and its cost', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, () => replyWith(DIVERSION));

    await setClosures(app, FLOOD);

    expect(getSpeech(app)).toBe(
      'Road closed in 500 metres: Flood at the bridge. Make a U-turn. The way round adds 9 minutes.',
    );
  });

  test('does not interrupt the warning', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, () => replyWith(DIVERSION));
    app.device.speech.speak.mockReturnValue(new Promise(() => {}));

    await setClosures(app, FLOOD);

    expect(app.device.speech.speak).toHaveBeenCalledTimes(1);
  });

  test('is not requested from an outdated position', async () => {
    const app = await launchOnRoute({ trip: { state: 'in_progress' } });
    const expected = app.server.listCalls(ROUTE_CALLS);
    jest.setSystemTime(Date.now() + 30_000);

    await setClosures(app, FLOOD);

    expect(app.server.listCalls(ROUTE_CALLS)).toEqual(expected);
  });

  test('starts outside the closure for a driver who has just entered it', async () => {
    const app = await launchOnRoute();
    await driveThrough(app, [0, 0], [0, 520]);

    await setClosures(app, FLOOD);

    const [, entryLat] = locateWaypoint([0, 500]);
    expect(parseFloat(app.server.listCalls(ROUTE_CALLS)[2].params.from)).toBeLessThan(entryLat);
  });
});

describe('no way round', () => {
  test('is spoken once, however often the route is retried', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRoute);
    await setClosures(app, FLOOD);

    app.services.navigation.retryRoutes();
    await flushPromises();

    expect(getSpeech(app).match(/There is no way round/g)).toHaveLength(1);
  });

  test('ends when the closure is lifted', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRoute);
    await setClosures(app, FLOOD);

    await setClosures(app);

    expect(getLegState(app)).toMatchObject({ hasNoWayRound: false, closureWarning: null });
  });

  test('does not carry over to another closure', async () => {
    const app = await launchOnRoute();
    app.server.setHandler(ROUTE_CALLS, rejectRoute);
    await setClosures(app, FLOOD);
    app.server.setReachable(false);

    await setClosures(app, createClosure([300, 600], 50));

    expect(getLegState(app).hasNoWayRound).toBe(false);
  });

  test('is not claimed when the request merely failed', async () => {
    const app = await launchWithoutSignal();

    await setClosures(app, FLOOD);

    expect(getLegState(app).hasNoWayRound).toBe(false);
  });
});
