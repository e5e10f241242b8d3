import { useQueries } from '@tanstack/react-query';

import { useApi } from '@/core/http/apiClient';
import type { Location, RideRequest } from '@/core/http/generated/types.gen';
import { useRoadClosures } from '@/features/navigation/application/useRoadClosures';
import { usePosition, useTracking } from '@/features/tracking/application/trackingService';

import { getPickupRouteQuery } from '../data/pickupRouteQuery';
import { createRequestPreview, type RequestPreview } from '../domain/requestPreview';

/** Fetches the route to each pickup while `isVisible`. A GPS fix does not render the caller. */
export function useRequestPreviews(requests: RideRequest[], isVisible = true): RequestPreview[] {
  const api = useApi();
  const tracking = useTracking();
  const roadClosures = useRoadClosures();
  const hasRecentFix = usePosition(({ getRecentFix }) => getRecentFix() !== null);
  const getOrigin = async (): Promise<Location> =>
    tracking.getRecentFix() ?? tracking.getCurrentFix();

  const routes = useQueries({
    queries: requests.map((request) => ({
      ...getPickupRouteQuery(api, request, getOrigin),
      enabled: isVisible && hasRecentFix,
    })),
    combine: (results) => results.map(({ data }) => data),
  });

  return requests.map((request, index) =>
    createRequestPreview(request, { pickupRoute: routes[index], hasRecentFix, roadClosures }),
  );
}

export function useRequestPreview(request: RideRequest): RequestPreview {
  return useRequestPreviews([request])[0] as RequestPreview;
}
