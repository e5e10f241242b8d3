import type { ApiClient } from '@/core/http/apiClient';
import type { Location, Route } from '@/core/http/generated/types.gen';

import { formatCoordinates } from './formatCoordinates';

/** With `headingDeg`, the route starts in the direction of travel instead of with a U-turn. */
export async function fetchRoute(
  api: ApiClient,
  from: Location,
  to: Location,
  headingDeg: number | null = null,
): Promise<Route> {
  const query = {
    from: formatCoordinates(from),
    to: formatCoordinates(to),
    heading: headingDeg === null ? undefined : Math.round(headingDeg),
  };
  return (await api.getRoute({ query })).data;
}
