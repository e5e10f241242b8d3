import { formatCoordinates } from '@/core/geo/formatCoordinates';
import type { ApiClient } from '@/core/http/apiClient';
import type { GetRouteData, Location, Route } from '@/core/http/generated/types.gen';
import { zRoute } from '@/core/http/generated/zod.gen';

/** With `headingDeg`, the route starts in the direction of travel instead of with a U-turn. */
export function fetchRoute(
  api: ApiClient,
  from: Location,
  to: Location,
  headingDeg: number | null = null,
): Promise<Route> {
  const params: GetRouteData['query'] = {
    from: formatCoordinates(from),
    to: formatCoordinates(to),
    heading: headingDeg === null ? undefined : Math.round(headingDeg),
  };
  return api.request(zRoute, { url: '/route', params });
}
