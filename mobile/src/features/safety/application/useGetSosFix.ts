import type { LocationFix } from '@/core/geo/locationFix';
import { useTracking } from '@/features/tracking/application/trackingService';

/** Returns a getter of the best position at hand. An emergency cannot wait for an accurate one. */
export function useGetSosFix(): () => LocationFix | null {
  const tracking = useTracking();
  return () => tracking.getTrustedFix() ?? tracking.store.getState().fix;
}
