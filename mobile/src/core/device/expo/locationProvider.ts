import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationFix } from '@/core/geo/locationFix';
import { lightColors } from '@/core/theme/colors';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import { BACKGROUND_FIX_INTERVALS_MS, type LocationProvider } from '../adapters';
import { createKeepAlive } from './keepAlive';

/** The system stores these names across app updates, so they must never change. */
const SERVICE_TASK_NAME = 'driver-location';
/** A separate task, because the options of the service's task cannot change in the background. */
const FAST_TASK_NAME = 'driver-location-fast';

const ANDROID_8_API_LEVEL = 26;
const FOREGROUND_INTERVAL_MS = 1000;
/** Large enough for every accuracy filter to reject the fix. */
const UNKNOWN_ACCURACY_M = 1000;
/** Android reports a missing course as 0, so a course counts only while the phone moves. */
const MIN_COURSE_SPEED_MPS = 0.5;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // The default distance filter would give a parked driver no fixes.
  distanceInterval: 0,
  // The app explains a disabled GPS itself.
  mayShowUserSettingsDialog: false,
};

const keepAlive = createKeepAlive();

/** iOS reports an unknown measurement as a negative number. */
function normalizeMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  const speedMps = normalizeMeasurement(coords.speed) ?? 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: Math.round(timestamp),
    accuracyM: normalizeMeasurement(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    speedMps,
    headingDeg: speedMps >= MIN_COURSE_SPEED_MPS ? normalizeMeasurement(coords.heading) : null,
    isMocked: mocked ?? false,
  };
}

/** Call this while the entry module loads: the system also runs the task without any screen. */
export function defineLocationTask(handler: (fixes: LocationFix[]) => Promise<void>): void {
  for (const taskName of [SERVICE_TASK_NAME, FAST_TASK_NAME]) {
    defineTask<{ locations: Location.LocationObject[] }>(taskName, async ({ data, error }) => {
      try {
        // A failed update still calls the handler, which also uploads and reconnects.
        await handler(error ? [] : data.locations.map(toLocationFix));
      } finally {
        if (Platform.OS === 'android') await keepAlive.holdTask();
      }
    });
  }
}

function getTaskOptions(intervalMs: number): Location.LocationTaskOptions {
  return {
    ...FIX_OPTIONS,
    // iOS has no interval. It delivers the fixes of this period in one batch instead.
    [Platform.OS === 'android' ? 'timeInterval' : 'deferredUpdatesInterval']: intervalMs,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
}

async function stopTask(taskName: string): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(taskName)) {
    await Location.stopLocationUpdatesAsync(taskName);
  }
}

export const locationProvider: LocationProvider = {
  getCurrentFix: async () => toLocationFix(await Location.getCurrentPositionAsync(FIX_OPTIONS)),

  watchFixes(listener) {
    let isSubscribed = true;
    const pendingSubscription = Location.watchPositionAsync(
      { ...FIX_OPTIONS, timeInterval: FOREGROUND_INTERVAL_MS },
      (location) => {
        if (isSubscribed) listener(toLocationFix(location));
      },
      // The call rejects without the permission, which DeviceSettings reports to the driver.
    ).catch(() => null);

    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },

  async startBackgroundUpdates({ title, body }) {
    keepAlive.setEnabled(true);
    await Location.startLocationUpdatesAsync(SERVICE_TASK_NAME, {
      ...getTaskOptions(BACKGROUND_FIX_INTERVALS_MS.idle),
      // The lowest level that still uses GPS. Cell towers would fail the 100 m limit of dispatch.
      accuracy: Location.Accuracy.High,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: lightColors.brand,
      },
    });
  },

  setFastUpdatesEnabled(isEnabled) {
    if (!isEnabled) return stopTask(FAST_TASK_NAME);
    const options = getTaskOptions(BACKGROUND_FIX_INTERVALS_MS.fast);
    return Location.startLocationUpdatesAsync(FAST_TASK_NAME, options);
  },

  async stopBackgroundUpdates() {
    await stopTask(FAST_TASK_NAME);
    await stopTask(SERVICE_TASK_NAME);
    // expo-location cannot stop a service that Android restarted after killing the app.
    if (Platform.OS === 'android') getAlarmModule().stopForegroundServices();
    keepAlive.setEnabled(false);
  },

  async isServiceRunning() {
    const hasStarted = await Location.hasStartedLocationUpdatesAsync(SERVICE_TASK_NAME);
    // expo-location uses a foreground service from Android 8, which added the background limits.
    const needsForegroundService =
      Platform.OS === 'android' && Platform.Version >= ANDROID_8_API_LEVEL;
    return hasStarted && (!needsForegroundService || getAlarmModule().hasForegroundService());
  },
};
