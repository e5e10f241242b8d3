import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '@/core/geo/locationFix';
import { lightColors } from '@/core/theme/colors';

import type { LocationProvider } from '../adapters';

/** The system stores this name across app updates, so it must never change. */
const LOCATION_TASK_NAME = 'driver-location';

const FOREGROUND_INTERVAL_MS = 1000;
const BACKGROUND_INTERVAL_MS = 5000;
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
  defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, ({ data, error }) =>
    // A failed update still calls the handler, which also uploads and reconnects.
    handler(error ? [] : data.locations.map(toLocationFix)),
  );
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

  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...FIX_OPTIONS,
      timeInterval: BACKGROUND_INTERVAL_MS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: lightColors.brand,
      },
    }),

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
