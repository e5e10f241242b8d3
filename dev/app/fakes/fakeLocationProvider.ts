import type { LocationProvider, Unsubscribe } from '@/core/device/adapters';
import type { LocationFix } from '@/core/geo/locationFix';

import type { FakeVehicle } from './FakeVehicle';
import type { PhoneState } from './phoneState';

/** The location service delivers a fix every 5 s, and the vehicle emits one every second. */
const FIXES_PER_BACKGROUND_UPDATE = 5;

/** `handleBackgroundFixes` takes the place of the phone's location task. */
export function createFakeLocationProvider(
  { conditions, output }: PhoneState,
  vehicle: FakeVehicle,
  handleBackgroundFixes: (fixes: LocationFix[]) => void,
): LocationProvider {
  let fixCount = 0;
  vehicle.watchFixes((fix) => {
    if (!output.getState().isLocationServiceRunning) return;
    if (fixCount++ % FIXES_PER_BACKGROUND_UPDATE === 0) handleBackgroundFixes([fix]);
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

    stopBackgroundUpdates: async () => output.setState({ isLocationServiceRunning: false }),
  };
}
