import { Platform } from 'react-native';

import { createMonotonicClock } from './monotonicClock';

const HOUR_MS = 3_600_000;

jest.mock('../../../../modules/alarm/alarmModule', () => ({
  getAlarmModule: () => ({ getElapsedRealtime: () => 1234, getBootCount: () => 7 }),
}));

test("Android uses the system's elapsed real time, whose origin is the boot", () => {
  Platform.OS = 'android';

  const clock = createMonotonicClock({});

  expect([clock.now(), clock.originId]).toEqual([1234, 'boot 7']);
});

test.each([
  ['counts sleep', false, HOUR_MS, HOUR_MS],
  ['ignores a clock that is set back', false, -HOUR_MS, 0],
  ['ignores a clock that is set forward while the app is on screen', true, HOUR_MS, 0],
])('iOS %s', (_, isForeground, shiftMs, expected) => {
  Platform.OS = 'ios';
  const clock = createMonotonicClock({ isForeground: () => isForeground, onChange: jest.fn() });
  const startedAt = clock.now();

  jest.setSystemTime(Date.now() + shiftMs);

  expect(clock.now() - startedAt).toBe(expected);
});
