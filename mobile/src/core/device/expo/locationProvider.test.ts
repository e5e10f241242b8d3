import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineLocationTask, locationProvider } from './locationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const mockAlarmModule = { hasForegroundService: jest.fn(), stopForegroundServices: jest.fn() };
jest.mock('../../../../modules/alarm/alarmModule', () => ({
  getAlarmModule: () => mockAlarmModule,
}));
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

const SERVICE_TEXT = { title: 'Online', body: 'Waiting' };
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

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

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

it('batches idle fixes on iOS', async () => {
  await locationProvider.startBackgroundUpdates(SERVICE_TEXT);

  const [, actual] = location.startLocationUpdatesAsync.mock.lastCall;
  expect(actual).toMatchObject({
    deferredUpdatesInterval: 15_000,
    pausesUpdatesAutomatically: false,
  });
});

it.each([
  { isRunning: true, expected: 2 },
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

describe('on Android', () => {
  /** Returns a function that is called when the event finishes. */
  async function emitTaskEvent(handler = jest.fn()) {
    const onFinish = jest.fn();
    defineLocationTask(handler);
    const [, executor] = jest.mocked(defineTask).mock.lastCall;
    executor({ data: { locations: [] }, error: null }).then(onFinish, onFinish);
    await jest.advanceTimersByTimeAsync(0);
    return onFinish;
  }

  beforeEach(async () => {
    Platform.OS = 'android';
    await locationProvider.startBackgroundUpdates(SERVICE_TEXT);
  });

  afterEach(() => locationProvider.stopBackgroundUpdates());

  it('starts a foreground service that reports a parked phone 240 times an hour', () => {
    const [, actual] = location.startLocationUpdatesAsync.mock.lastCall;

    expect(actual).toMatchObject({
      timeInterval: 3_600_000 / 240,
      distanceInterval: 0,
      foregroundService: { notificationTitle: 'Online', notificationBody: 'Waiting' },
    });
  });

  it('starts fast updates without the option that throws in the background', async () => {
    await locationProvider.setFastUpdatesEnabled(true);

    const [[serviceTaskName], [taskName, options]] = location.startLocationUpdatesAsync.mock.calls;
    expect(taskName).not.toBe(serviceTaskName);
    expect(options.timeInterval).toBe(5000);
    expect(options.foregroundService).toBeUndefined();
  });

  it('leaves only the first event pending', async () => {
    const onFirstFinish = await emitTaskEvent();
    const onSecondFinish = await emitTaskEvent();

    expect(onFirstFinish).not.toHaveBeenCalled();
    expect(onSecondFinish).toHaveBeenCalled();
  });

  it('leaves an event pending although its handler failed', async () => {
    const onFinish = await emitTaskEvent(jest.fn().mockRejectedValue(new Error('Upload failed.')));

    expect(onFinish).not.toHaveBeenCalled();
  });

  it('finishes the pending event when updates stop', async () => {
    const onFinish = await emitTaskEvent();

    await locationProvider.stopBackgroundUpdates();
    await jest.advanceTimersByTimeAsync(0);

    expect(onFinish).toHaveBeenCalled();
  });

  it('finishes an event that arrives after updates stopped', async () => {
    await locationProvider.stopBackgroundUpdates();

    expect(await emitTaskEvent()).toHaveBeenCalled();
  });

  it('stops a service that Android restarted', async () => {
    await locationProvider.stopBackgroundUpdates();

    expect(mockAlarmModule.stopForegroundServices).toHaveBeenCalled();
  });

  it.each([true, false])(
    'reports hasForegroundService=%s for a restored task',
    async (expected) => {
      location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
      mockAlarmModule.hasForegroundService.mockReturnValue(expected);

      expect(await locationProvider.isServiceRunning()).toBe(expected);
    },
  );
});
