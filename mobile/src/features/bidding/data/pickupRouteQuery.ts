import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { fetchRoute } from '@/core/geo/fetchRoute';
import { getDistanceM } from '@/core/geo/geometry';
import type { ApiClient } from '@/core/http/apiClient';
import type { Location, RideRequest, Route } from '@/core/http/generated/types.gen';

const REFRESH_INTERVAL_MS = 20_000;
/** A shorter move keeps the route, so that a parked driver spends no data on it. */
const MIN_REFETCH_DISTANCE_M = 100;

interface PickupRoute extends Route {
  origin: Location;
}

function getQueryKey({ id }: RideRequest): string[] {
  return ['pickupRoute', id];
}

export function getCachedPickupRoute(
  queryClient: QueryClient,
  request: RideRequest,
): PickupRoute | undefined {
  return queryClient.getQueryData(getQueryKey(request));
}

export function getPickupRouteQuery(
  api: ApiClient,
  request: RideRequest,
  getOrigin: () => Promise<Location>,
): UseQueryOptions<PickupRoute> {
  return {
    queryKey: getQueryKey(request),
    queryFn: async ({ client }) => {
      const origin = await getOrigin();
      const route = getCachedPickupRoute(client, request);
      if (route && getDistanceM(route.origin, origin) < MIN_REFETCH_DISTANCE_M) return route;
      // The alert can warn of a closure only if it has the road that the closure is on.
      const options = { allowClosedRoad: true };
      return { ...(await fetchRoute(api, origin, request.pickup, options)), origin };
    },
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  };
}
