import type { ApiClient } from '@/core/http/apiClient';
import type { Location, Route } from '@/core/http/generated/types.gen';

import { formatCoordinates } from './formatCoordinates';

interface RouteOptions {
  /** Lets the server choose between driving on and a U-turn. */
  headingDeg?: number | null;
  /** If closures leave no way round, the route leads through them. */
  allowClosedRoad?: boolean;
}

export async function fetchRoute(
  api: ApiClient,
  from: Location,
  to: Location,
  { headingDeg = null, allowClosedRoad }: RouteOptions,
): Promise<Route> {
  const query = {
    from: formatCoordinates(from),
    to: formatCoordinates(to),
    heading: headingDeg === null ? undefined : Math.round(headingDeg),
    allowClosedRoad,
  };
  return (await api.getRoute({ query })).data;
}
