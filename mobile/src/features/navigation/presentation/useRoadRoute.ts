import { useMemo } from 'react';

import type { MapRoute } from '@/core/device/mapView';

import type { NavigationState } from '../domain/navigationState';
import { getRemainingPath } from '../domain/routeGeometry';

/** The vehicle's marker covers this much of the line behind it. */
const TRIM_INTERVAL_M = 20;

/** Returns the line still to drive. The map takes each new line whole, so not every fix trims it. */
export function useRoadRoute(guidance: NavigationState | null): MapRoute | undefined {
  const geometry = guidance?.geometry;
  const trimmedM = Math.floor((guidance?.progressM ?? 0) / TRIM_INTERVAL_M) * TRIM_INTERVAL_M;
  return useMemo(
    () => geometry && { path: getRemainingPath(geometry, trimmedM), isApproximate: false },
    [geometry, trimmedM],
  );
}
