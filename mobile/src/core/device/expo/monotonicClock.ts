import { Platform } from 'react-native';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { AppLifecycle, MonotonicClock } from '../adapters';

/** A smaller difference between the two clocks is rounding or drift. */
const MIN_SLEEP_DURATION_MS = 1000;

/**
 * Adds to performance.now() the time by which the phone's clock outran it while the app was off
 * screen. A clock that is set forward during that time is thus mistaken for sleep.
 */
function createSleepCorrectedClock(appLifecycle: AppLifecycle): MonotonicClock {
  let skewMs = Date.now() - performance.now();
  let sleepDurationMs = 0;
  let wasForeground = appLifecycle.isForeground();

  function readTime(): number {
    const awakeTime = performance.now();
    const skewChangeMs = Date.now() - awakeTime - skewMs;
    if (!wasForeground && skewChangeMs >= MIN_SLEEP_DURATION_MS) sleepDurationMs += skewChangeMs;
    skewMs += skewChangeMs;
    wasForeground = appLifecycle.isForeground();
    return awakeTime + sleepDurationMs;
  }

  appLifecycle.onChange(readTime);
  return { now: readTime, originId: `launch ${Date.now()}` };
}

/**
 * React Native's performance.now() stops in deep sleep: it reads CLOCK_MONOTONIC on Android and
 * mach_absolute_time on iOS. So does the uptime of expo-device.
 */
export function createMonotonicClock(appLifecycle: AppLifecycle): MonotonicClock {
  if (Platform.OS !== 'android') return createSleepCorrectedClock(appLifecycle);
  const alarmModule = getAlarmModule();
  return {
    now: () => alarmModule.getElapsedRealtime(),
    originId: `boot ${alarmModule.getBootCount()}`,
  };
}
