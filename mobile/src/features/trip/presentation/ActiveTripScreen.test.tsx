import { rejectWith } from '@test/FakeServer';
import { flushPromises } from '@test/launchApp';
import {
  driveThrough,
  launchOnRoute,
  parkAt,
  PICKUP_WAYPOINT,
  ROUTE_CALLS,
  WRONG_TURN_WAYPOINTS,
} from '@test/launchOnRoute';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { getDistanceM } from '@/core/geo/geometry';
import { createClosure } from '@/features/navigation/domain/__fixtures__/drive';
import { RECENTER_DELAY_MS } from '@/features/navigation/presentation/useCameraMode';
import * as touchable from '@/shared/components/Touchable';
import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

import { WIN_DURATION_MS } from './useIsWinShown';

async function renderTrip(options?: Parameters<typeof launchOnRoute>[0]) {
  const app = await launchOnRoute(options);
  await renderApp(app);
  await advanceTime(WIN_DURATION_MS);
  return app;
}

function getMapProps({ device }) {
  return device.MapView.mock.lastCall[0];
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['does not start the trip', TAP_GUARD_MS - 1, 'arrived'],
  ['starts the trip once the guard has passed', TAP_GUARD_MS, 'in_progress'],
])('a second tap on the main action %s', async (_, delayMs, expected) => {
  const app = await renderTrip();
  await act(() => parkAt(app, PICKUP_WAYPOINT));

  await pressControl('button', 'Arrived');
  await advanceTime(delayMs);
  await pressControl('button', 'Start trip');

  expect(app.services.trip.getActiveTrip().state).toBe(expected);
});

test("Android's Back is consumed, so the trip stays open", async () => {
  const app = await launchOnRoute();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  const { getPathname } = await renderApp(app);

  const isConsumed = await act(async () =>
    addListener.mock.calls.some(([, listener]) => listener()),
  );

  expect(isConsumed).toBe(true);
  expect(getPathname()).toBe('/trip');
});

test('the wait reads 3:00 after a restart 3 minutes later', async () => {
  const app = await launchOnRoute();
  await parkAt(app, PICKUP_WAYPOINT);
  app.server.setReachable(false);
  app.services.trip.sendCommand('arrive');
  await flushPromises();
  jest.setSystemTime(Date.now() + 180_000);

  await renderApp(await app.restart());

  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

test('a start without a trusted fix says that it is finding the position', async () => {
  const app = await renderTrip();
  await act(() => parkAt(app, PICKUP_WAYPOINT));
  await pressControl('button', 'Arrived');
  app.device.location.getCurrentFix.mockReturnValue(new Promise(() => {}));
  await advanceTime(31_000);

  await pressControl('button', 'Start trip');

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('the camera turns to the heading of the road', async () => {
  const app = await renderTrip();

  await act(() => driveThrough(app, [0, 0], [0, 600], [200, 600]));

  expect(getMapProps(app).camera).toMatchObject({
    mode: 'follow',
    headingDeg: expect.closeTo(90, 0),
  });
});

test.each([
  ['with signal', true],
  ['with a command queued', false],
])('fixes render no button %s', async (_, isReachable) => {
  const renderButton = jest.spyOn(touchable, 'Touchable');
  const app = await renderTrip();
  await act(async () => app.server.setReachable(isReachable));
  await act(async () => app.services.trip.sendCommand('arrive'));
  await advanceTime(TAP_GUARD_MS);
  expect(renderButton).toHaveBeenCalled();
  renderButton.mockClear();

  await act(() => driveThrough(app, [0, 0], [0, 200]));

  expect(renderButton).toHaveBeenCalledTimes(0);
});

test('the driven part of the route is not drawn', async () => {
  const app = await renderTrip();

  await act(() => driveThrough(app, [0, 0], [0, 310]));

  const { route, vehicle } = getMapProps(app);
  expect(getDistanceM(route.path[0], vehicle.location)).toBeLessThan(20);
});

test('a fix 8 m farther on gives the map no new line', async () => {
  const app = await renderTrip();
  const expected = getMapProps(app).route;

  await act(() => parkAt(app, [0, 8]));

  expect(getMapProps(app).route).toBe(expected);
});

test('after a wrong turn without signal the camera frames the old route', async () => {
  const app = await renderTrip();
  await act(async () => app.server.setReachable(false));

  await act(() => driveThrough(app, ...WRONG_TURN_WAYPOINTS, [-300, 200]));

  const { camera, route } = getMapProps(app);
  expect(camera).toEqual({ mode: 'fit', locations: expect.arrayContaining(route.path) });
});

test('rerouting that keeps failing shows a straight line and the maps button', async () => {
  const app = await renderTrip();
  app.server.setHandler(ROUTE_CALLS, () => rejectWith(503, 'routing_unavailable'));

  await act(() => driveThrough(app, ...WRONG_TURN_WAYPOINTS, [-300, 200]));

  const { pickupLeg, vehicle } = getMapProps(app);
  expect(pickupLeg[0]).toEqual(vehicle.location);
  expect(screen.getByRole('button', { name: 'Open maps' })).toBeOnTheScreen();
  expect(screen.getByText('In a straight line to Grand Mosque')).toBeOnTheScreen();
});

test('a closure with no way round offers calls to the passenger and the office', async () => {
  const app = await renderTrip();
  app.server.setHandler(ROUTE_CALLS, () => rejectWith(422, 'no_route'));

  await act(async () => app.services.account.applyRoadClosures([createClosure([0, 200], 50)]));
  await advanceTime(0);

  expect(screen.getByText('Closed in 150 m: Flood at the bridge')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call the passenger' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call the office' })).toBeOnTheScreen();
});

test('the camera follows again some time after a drag', async () => {
  const app = await renderTrip();
  act(() => getMapProps(app).onGesture());
  expect(getMapProps(app).camera.mode).toBe('free');

  await advanceTime(RECENTER_DELAY_MS);

  expect(getMapProps(app).camera.mode).toBe('follow');
});

test('20 s without a fix replaces the distance to the turn', async () => {
  const app = await renderTrip();
  await act(() => parkAt(app, [0, 0]));

  await advanceTime(20_000);

  expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
});

test('the chip for switched-off GPS opens its setting', async () => {
  const app = await renderTrip();
  app.phone.deviceStatus.locationServices = false;
  await act(app.services.tracking.refreshDeviceStatus);

  await pressControl('button', 'GPS is off · turn it on');

  expect(app.device.deviceSettings.openSettings).toHaveBeenCalledWith('locationServices');
});

test('a block during a trip says that the trip can finish', async () => {
  const { server } = await renderTrip();
  const driver = server.updateDriver({
    status: 'blocked',
    online: false,
    offlineReason: 'blocked',
  });

  await act(async () => server.sendEvent('driver:update', driver));

  expect(screen.getByText('Your account is blocked. You can finish this hire.')).toBeOnTheScreen();
});
