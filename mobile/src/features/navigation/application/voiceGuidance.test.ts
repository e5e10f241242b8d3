import { replyWith } from '@test/FakeServer';
import { flushPromises } from '@test/launchApp';
import {
  DETOUR_ROUTE,
  driveThrough,
  launchOnRoute,
  ROUTE_CALLS,
  WRONG_TURN_WAYPOINTS,
} from '@test/launchOnRoute';

import { i18n } from '@/core/i18n/i18n';

import {
  createClosure,
  createFixes,
  createRoute,
  TWO_TURN_ROUTE,
  TWO_TURN_WAYPOINTS,
  type Waypoint,
} from '../domain/__fixtures__/drive';

const FIRST_TURN_APPROACH: Waypoint[] = [
  [0, 0],
  [0, 400],
];

function listSpokenTexts({ device }) {
  return device.speech.speak.mock.calls.map(([text]) => text);
}

afterEach(() => i18n.changeLanguage('en'));

test('each instruction is spoken once with the screen off', async () => {
  const app = await launchOnRoute();
  app.phone.setForeground(false);

  await driveThrough(app, ...TWO_TURN_WAYPOINTS);

  expect(listSpokenTexts(app)).toEqual([
    'Head north. In 600 metres: Turn right.',
    'In 300 metres: Turn right.',
    'Turn right.',
    'In 300 metres: Turn left.',
    'Turn left.',
    'In 300 metres: Stop at the pickup.',
    'You have arrived at the pickup.',
  ]);
});

test('a driver who wins at the pickup is told of the arrival', async () => {
  const emptyRoute = createRoute([0, 0, 'depart'], [0, 0, 'arrive']);
  const { lat, lng } = emptyRoute.steps[0];
  const trip = { pickup: { lat, lng, label: 'Stand' } };

  const app = await launchOnRoute({ routeHandler: () => replyWith(emptyRoute), trip });

  expect(listSpokenTexts(app)).toEqual(['You have arrived at the pickup.']);
});

test("instructions are spoken in the driver's language", async () => {
  const app = await launchOnRoute();
  app.services.preferences.update({ language: 'ta' });

  await driveThrough(app, ...FIRST_TURN_APPROACH);

  expect(app.device.speech.speak).toHaveBeenCalledWith('300 மீட்டர் தூரத்தில், வலது திரும்புங்கள்.', 'ta');
});

test('a language without a voice falls back to English', async () => {
  const app = await launchOnRoute();
  app.services.preferences.update({ language: 'si' });
  app.device.speech.hasVoice.mockResolvedValue(false);

  await driveThrough(app, ...FIRST_TURN_APPROACH);

  expect(app.device.speech.speak).toHaveBeenCalledWith('In 300 metres: Turn right.', 'en');
});

test('muting is remembered after a restart', async () => {
  const app = await launchOnRoute();
  app.services.preferences.update({ isVoiceMuted: true });

  const restartedApp = await app.restart();
  await driveThrough(restartedApp, ...FIRST_TURN_APPROACH);

  expect(listSpokenTexts(restartedApp)).toEqual([]);
});

test('muting interrupts the current instruction', async () => {
  const app = await launchOnRoute();
  await driveThrough(app, ...FIRST_TURN_APPROACH);

  app.services.preferences.update({ isVoiceMuted: true });

  expect(app.device.speech.stop).toHaveBeenCalledTimes(1);
});

test('a refetched route does not repeat the last instruction', async () => {
  const app = await launchOnRoute();
  await driveThrough(app, ...FIRST_TURN_APPROACH);
  const expected = listSpokenTexts(app);

  app.services.account.applyRoadClosures([createClosure([-900, 0], 50)]);
  await flushPromises();

  expect(listSpokenTexts(app)).toEqual(expected);
});

test('leaving the route is spoken once, however often the reroute is retried', async () => {
  const app = await launchOnRoute();
  app.server.setReachable(false);

  await driveThrough(app, [0, 0], [0, 200], [-600, 200]);

  expect(listSpokenTexts(app).slice(1)).toEqual(['You’re off the route. Finding a new one.']);
});

test('the start of the trip is spoken without signal, before the vehicle moves', async () => {
  const app = await launchOnRoute();
  await driveThrough(app, ...TWO_TURN_WAYPOINTS);
  app.server.setReachable(false);
  app.services.trip.sendCommand('arrive');

  app.services.trip.sendCommand('start');
  await flushPromises();

  expect(listSpokenTexts(app).at(-1)).toBe('Head north. In 600 metres: Turn left.');
});

test('a new route is spoken as soon as it arrives', async () => {
  const app = await launchOnRoute();
  app.server.setHandler(ROUTE_CALLS, () => replyWith(DETOUR_ROUTE));

  await driveThrough(app, ...WRONG_TURN_WAYPOINTS);

  expect(listSpokenTexts(app).at(-1)).toBe('Head west. In 750 metres: Turn right.');
});

test('rejoining the old route without signal is spoken', async () => {
  const app = await launchOnRoute();
  app.server.setReachable(false);

  await driveThrough(app, [0, 0], [0, 200], [200, 200], [200, 600], [250, 600]);

  expect(listSpokenTexts(app).at(-1)).toBe('Head east. In 400 metres: Turn left.');
});

test('a late batch of fixes does not speak the turn that it spans', async () => {
  const app = await launchOnRoute();
  await driveThrough(app, ...FIRST_TURN_APPROACH);
  const expected = listSpokenTexts(app);
  const batch = createFixes(5, [0, 400], [0, 600], [200, 600]).map((fix) => ({
    ...fix,
    at: Date.now() + fix.at,
  }));

  jest.setSystemTime(batch.at(-1).at);
  await app.services.handleBackgroundFixes(batch);
  await flushPromises();

  expect(listSpokenTexts(app)).toEqual(expected);
});

test('the loss of GPS is spoken', async () => {
  const app = await launchOnRoute();

  await jest.advanceTimersByTimeAsync(25_000);

  expect(listSpokenTexts(app).slice(1)).toEqual(['GPS signal lost.']);
});

test('a drop-off behind the waiting vehicle starts with a U-turn', async () => {
  const backwardRoute = createRoute([600, 1200, 'depart'], [600, 0, 'arrive']);
  const routes = [TWO_TURN_ROUTE, backwardRoute];
  const app = await launchOnRoute({ routeHandler: () => replyWith(routes.shift()) });
  await driveThrough(app, ...TWO_TURN_WAYPOINTS);

  app.server.sendEvent('trip:update', app.server.updateTrip({ state: 'in_progress' }));
  await flushPromises();

  expect(listSpokenTexts(app).at(-1)).toBe('Make a U-turn.');
});

test('a pickup away from the road is not called an arrival', async () => {
  const waypoints: Waypoint[] = [
    [0, 0, 'depart'],
    [400, 1200, 'arrive'],
  ];
  const app = await launchOnRoute({ routeHandler: () => replyWith(createRoute(...waypoints)) });

  await driveThrough(app, ...waypoints);

  expect(listSpokenTexts(app).at(-1)).toBe(
    'This is the nearest point by road. The pickup is 200 metres away.',
  );
});
