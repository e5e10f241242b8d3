import type { ReactNode } from 'react';

import type { MapRoute, MapViewProps } from '@/core/device/mapView';

import { MAP_CSS } from './mapCss';

/** Returns the value of `data-route`, by which tests see the route of either fake map. */
export function getRouteKind(route?: MapRoute): 'road' | 'straight' | undefined {
  return route && (route.isApproximate ? 'straight' : 'road');
}

/** Draws nothing, for tests that do not look at the map. Software WebGL would dominate their time. */
export function BlankMapView({ route }: MapViewProps): ReactNode {
  return (
    <div className="fake-map" aria-hidden data-idle data-route={getRouteKind(route)}>
      <style>{MAP_CSS}</style>
    </div>
  );
}
