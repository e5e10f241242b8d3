import type { Trip } from '@/core/http/generated/types.gen';
import { usePosition } from '@/features/tracking/application/trackingService';

import { isNearPickup } from '../domain/tripRules';

/** Returns false without a trusted fix, since the driver may then well be at the pickup. */
export function useIsAwayFromPickup(trip: Trip): boolean {
  return usePosition((tracking) => {
    const fix = tracking.getTrustedFix();
    return fix !== null && !isNearPickup(trip, fix);
  });
}
