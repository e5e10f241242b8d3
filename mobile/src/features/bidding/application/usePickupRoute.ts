import { useQuery } from '@tanstack/react-query';

import { fetchRoute } from '@/core/geo/fetchRoute';
import { useApi } from '@/core/http/apiClient';
import type { RideRequest, Route } from '@/core/http/generated/types.gen';
import { useTracking } from '@/features/tracking/application/trackingService';

/** Returns the route from the driver to the pickup, or undefined while it loads or if it fails. */
export function usePickupRoute({ id, pickup }: RideRequest): Route | undefined {
  const api = useApi();
  const tracking = useTracking();

  return useQuery({
    queryKey: ['pickupRoute', id],
    queryFn: async () => fetchRoute(api, await tracking.getCurrentFix(), pickup),
    gcTime: 0,
  }).data;
}
