import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { defineLocationTask, locationProvider } from './locationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const location = jest.mocked(Location);

function buildReading(coords = {}, timestamp = 1000) {
  const defaults = { latitude: 7.36, longitude: 80.61, accuracy: 8, speed: 5, heading: 90 };
  return { coords: { ...defaults, ...coords }, timestamp };
}

function readFix(reading) {
  location.getCurrentPositionAsync.mockResolvedValue(reading);
  return locationProvider.getCurrentFix();
}

async function runTask(body) {
  const handler = jest.fn();
  defineLocationTask(handler);
  const [, executor] = jest.mocked(defineTask).mock.lastCall;
  await executor(body);
  return handler.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('converts a reading to a fix', async () => {
  const actual = await readFix({ ...buildReading({}, 1000.4), mocked: true });

  expect(actual).toEqual({
    lat: 7.36,
    lng: 80.61,
    at: 1000,
    accuracyM: 8,
    speedMps: 5,
    headingDeg: 90,
    isMocked: true,
  });
});

it('treats the negative measurements of iOS as unknown', async () => {
  const actual = await readFix(buildReading({ accuracy: -1, speed: -1, heading: -1 }));

  expect(actual).toMatchObject({ accuracyM: 1000, speedMps: 0, headingDeg: null });
});

it('gives a stationary phone no heading', async () => {
  const actual = await readFix(buildReading({ speed: 0, heading: 0 }));

  expect(actual.headingDeg).toBeNull();
});

it('delivers fixes only until the listener unsubscribes', () => {
  const listener = jest.fn();
  location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const unsubscribe = locationProvider.watchFixes(listener);
  const [, emitReading] = location.watchPositionAsync.mock.lastCall;

  emitReading(buildReading());
  unsubscribe();
  emitReading(buildReading());

  expect(listener).toHaveBeenCalledTimes(1);
});

it('removes a watch that starts after the listener unsubscribed', async () => {
  const remove = jest.fn();
  location.watchPositionAsync.mockResolvedValue({ remove });

  const unsubscribe = locationProvider.watchFixes(jest.fn());
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalled();
});

it('starts a foreground service that also reports a parked phone every 5 s', async () => {
  await locationProvider.startBackgroundUpdates({ title: 'Online', body: 'Waiting' });

  const [, actual] = location.startLocationUpdatesAsync.mock.lastCall;
  expect(actual).toMatchObject({
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Online', notificationBody: 'Waiting' },
  });
});

it.each([
  { isRunning: true, expected: 1 },
  { isRunning: false, expected: 0 },
])('makes $expected stop calls when isRunning=$isRunning', async ({ isRunning, expected }) => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);

  await locationProvider.stopBackgroundUpdates();

  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expected);
});

it('passes the fixes of the task to the handler', async () => {
  const locations = [buildReading({}, 1000), buildReading({}, 2000)];

  const actual = await runTask({ data: { locations }, error: null });

  expect(actual.map(({ at }) => at)).toEqual([1000, 2000]);
});

it('calls the handler without fixes when the update failed', async () => {
  const actual = await runTask({ data: null, error: { code: 0, message: 'Location unknown.' } });

  expect(actual).toEqual([]);
});
