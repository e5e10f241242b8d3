import { memo, type ReactNode } from 'react';
import { Polyline } from 'react-native-maps';

import type { Location } from '@/core/http/generated/types.gen';
import { useTheme } from '@/core/theme/useTheme';

import type { MapRoute } from '../../mapView';
import { toLatLng } from './nativeCamera';
import { APPROXIMATE_ROUTE_DASHES, ROUTE_CASING_WIDTH_DP, ROUTE_WIDTH_DP } from './routeStyle';

/** Apple Maps is reported not to draw a line of two points. */
function insertMidpoint(path: Location[]): Location[] {
  const [start, end] = path;
  if (!start || !end || path.length > 2) return path;
  return [start, { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 }, end];
}

/** Memoised, so that a fix does not send the whole path to the native map again. */
export const NativeRoute = memo(function NativeRoute({ path, isApproximate }: MapRoute): ReactNode {
  const colors = useTheme().map;
  if (path.length < 2) return null;

  const coordinates = insertMidpoint(path).map(toLatLng);
  const lineProps = { coordinates, lineCap: 'round', lineJoin: 'round' } as const;
  return (
    <>
      {!isApproximate && (
        <Polyline
          {...lineProps}
          strokeColor={colors.routeCasing}
          strokeWidth={ROUTE_CASING_WIDTH_DP}
          zIndex={1}
        />
      )}
      <Polyline
        // Android never clears a dash pattern, so the solid line is a new polyline.
        key={String(isApproximate)}
        {...lineProps}
        strokeColor={colors.route}
        strokeWidth={ROUTE_WIDTH_DP}
        lineDashPattern={isApproximate ? APPROXIMATE_ROUTE_DASHES : undefined}
        zIndex={2}
      />
    </>
  );
});
