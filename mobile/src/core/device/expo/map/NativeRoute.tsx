import { memo, type ReactNode } from 'react';
import { Polyline, type LatLng } from 'react-native-maps';

import type { Location } from '@/core/http/generated/types.gen';
import { useTheme } from '@/core/theme/useTheme';

import type { MapRoute } from '../../mapView';
import { toLatLng } from './nativeCamera';
import {
  APPROXIMATE_ROUTE_DASHES,
  LEG_DASHES,
  LEG_WIDTH_DP,
  ROUTE_CASING_WIDTH_DP,
  ROUTE_WIDTH_DP,
} from './routeStyle';

const LINE_PROPS = {
  lineCap: 'round',
  lineJoin: 'round',
  strokeWidth: ROUTE_WIDTH_DP,
  zIndex: 2,
} as const;

/** Apple Maps is reported not to draw a line of two points. */
function insertMidpoint(path: Location[]): Location[] {
  const [start, end] = path;
  if (!start || !end || path.length > 2) return path;
  return [start, { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 }, end];
}

function toCoordinates(path: Location[]): LatLng[] {
  return path.length < 2 ? [] : insertMidpoint(path).map(toLatLng);
}

/**
 * Each line stays mounted and is emptied when unused, since Android can neither clear a dash pattern
 * nor reliably remove a line. Memoised, so that a fix does not send the path to the map again.
 */
export const NativeRoute = memo(function NativeRoute({
  path = [],
  isApproximate,
}: Partial<MapRoute>): ReactNode {
  const colors = useTheme().map;
  const coordinates = toCoordinates(path);
  const roadCoordinates = isApproximate ? [] : coordinates;

  return (
    <>
      <Polyline
        {...LINE_PROPS}
        coordinates={roadCoordinates}
        strokeColor={colors.routeCasing}
        strokeWidth={ROUTE_CASING_WIDTH_DP}
        zIndex={1}
      />
      <Polyline {...LINE_PROPS} coordinates={roadCoordinates} strokeColor={colors.route} />
      <Polyline
        {...LINE_PROPS}
        coordinates={isApproximate ? coordinates : []}
        strokeColor={colors.route}
        lineDashPattern={APPROXIMATE_ROUTE_DASHES}
      />
    </>
  );
});

/** Stays mounted without a path, as the route's lines do. */
export function NativeLeg({ path = [], color }: { path?: Location[]; color: string }): ReactNode {
  return (
    <Polyline
      {...LINE_PROPS}
      coordinates={toCoordinates(path)}
      strokeColor={color}
      strokeWidth={LEG_WIDTH_DP}
      lineDashPattern={LEG_DASHES}
    />
  );
}
