import type { LocationProvider } from '@/core/device/adapters';
import type { LocationFix } from '@/core/geo/locationFix';

import type { FakePhone } from '../fakes/fakePhone';

/** Returns the fake vehicle's fix in place of `realFixes` while the panel supplies the position. */
export function selectFixes(
  { conditions, vehicle }: FakePhone,
  realFixes: LocationFix[],
): LocationFix[] {
  if (!conditions.getState().isLocationSimulated) return realFixes;
  const fix = vehicle.getFix();
  return fix ? [fix] : [];
}

/** Follows the `isLocationSimulated` condition. The foreground service is always the real one. */
export function createSwitchableLocation(
  { conditions, vehicle }: FakePhone,
  realLocation: LocationProvider,
): LocationProvider {
  const isSimulated = (): boolean => conditions.getState().isLocationSimulated;

  return {
    ...realLocation,

    getCurrentFix: () => (isSimulated() ? vehicle.waitForFix() : realLocation.getCurrentFix()),

    watchFixes(listener) {
      const unsubscribeFake = vehicle.watchFixes((fix) => isSimulated() && listener(fix));
      const unsubscribeReal = realLocation.watchFixes((fix) => !isSimulated() && listener(fix));
      return () => {
        unsubscribeFake();
        unsubscribeReal();
      };
    },
  };
}
