import { getDistanceM, ruler, toPoint } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';

import type { MapPadding } from '../../mapView';
import { getMetersPerDp, type MapSize, type Viewport } from './viewport';

/** A position in dp from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Projection extends Viewport {
  metersPerDp: number;
  toScreenPoint: (location: Location) => ScreenPoint;
}

export function createProjection(
  viewport: Viewport,
  size: MapSize,
  padding: MapPadding,
): Projection {
  const { center, zoom, headingDeg } = viewport;
  const metersPerDp = getMetersPerDp(zoom);
  const centerX = (size.width + padding.left - padding.right) / 2;
  const centerY = (size.height + padding.top - padding.bottom) / 2;

  function toScreenPoint(location: Location): ScreenPoint {
    const distanceDp = getDistanceM(center, location) / metersPerDp;
    const bearingDeg = ruler.bearing(toPoint(center), toPoint(location));
    const angleRad = ((bearingDeg - headingDeg) * Math.PI) / 180;
    return {
      x: centerX + distanceDp * Math.sin(angleRad),
      y: centerY - distanceDp * Math.cos(angleRad),
    };
  }

  return { ...viewport, metersPerDp, toScreenPoint };
}

/** Returns the SVG path data of the line through `locations`. */
export function toPathData(locations: Location[], { toScreenPoint }: Projection): string {
  return locations
    .map(toScreenPoint)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
