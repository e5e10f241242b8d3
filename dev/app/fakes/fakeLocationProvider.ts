import {
  BACKGROUND_FIX_INTERVALS_MS,
  type LocationProvider,
  type Unsubscribe,
} from '@/core/device/adapters';
import type { LocationFix } from '@/core/geo/locationFix';

import type { FakeVehicle } from './FakeVehicle';
import type { PhoneState } from './phoneState';

const VEHICLE_FIX_INTERVAL_MS = 1000;

/** `handleBackgroundFixes` takes the place of the phone's location task. */
export function createFakeLocationProvider(
  { conditions, output }: PhoneState,
  vehicle: FakeVehicle,
  handleBackgroundFixes: (fixes: LocationFix[]) => void,
): LocationProvider {
  let intervalMs = BACKGROUND_FIX_INTERVALS_MS.idle;
  let elapsedMs = 0;
  vehicle.watchFixes((fix) => {
    if (!output.getState().isLocationServiceRunning) return;
    if (elapsedMs % intervalMs === 0) handleBackgroundFixes([fix]);
    elapsedMs += VEHICLE_FIX_INTERVAL_MS;
  });

  const hasPermission = (): boolean => conditions.getState().foregroundLocation === 'granted';

  function watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    return vehicle.watchFixes((fix) => {
      if (hasPermission() && conditions.getState().isForeground) listener(fix);
    });
  }

  return {
    watchFixes,

    async getCurrentFix() {
      if (!hasPermission()) throw new Error('The foregroundLocation permission is not granted.');
      return vehicle.waitForFix();
    },

    async startBackgroundUpdates() {
      if (!conditions.getState().isForeground) {
        throw new Error('The location service cannot start in the background.');
      }
      output.setState({ isLocationServiceRunning: true });
    },

    async setFastUpdatesEnabled(isEnabled) {
      intervalMs = BACKGROUND_FIX_INTERVALS_MS[isEnabled ? 'fast' : 'idle'];
    },

    isServiceRunning: async () => output.getState().isLocationServiceRunning,

    stopBackgroundUpdates: async () => output.setState({ isLocationServiceRunning: false }),
  };
}
