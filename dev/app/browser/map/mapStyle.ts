import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { MapRoute, MapViewProps } from '@/core/device/mapView';
import { ruler, toPoint, type Point } from '@/core/geo/geometry';
import type { RoadClosure } from '@/core/http/generated/types.gen';
import type { MapColors } from '@/core/theme/colors';
import type { Theme } from '@/core/theme/theme';

export const ROUTE_SOURCE = 'route';
const CIRCLE_VERTEX_COUNT = 48;
const CLOSURE_SOURCE = 'closures';

/** Line widths in pixels at MapLibre's zoom levels 11, 14 and 17. */
type Widths = [number, number, number];

/** Valhalla numbers road classes from 0 (motorway) to 7 (service road). */
const ROAD_GROUPS: { classes: number[]; color: keyof MapColors; widths: Widths }[] = [
  { classes: [7], color: 'street', widths: [0.4, 1.3, 8] },
  { classes: [5, 6], color: 'street', widths: [0.8, 2.4, 13] },
  { classes: [3, 4], color: 'street', widths: [1.6, 4, 18] },
  { classes: [0, 1, 2], color: 'mainRoad', widths: [2.5, 6.5, 26] },
];

const ROUTE_WIDTHS: Widths = [3.5, 5, 12];
const ROUNDED_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

function scaleWithZoom([far, middle, near]: Widths, extraWidth = 0): ExpressionSpecification {
  const stops = [11, far + extraWidth / 2, 14, middle + extraWidth, 17, near + extraWidth];
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

function createRoadLayer(
  id: string,
  classes: number[],
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  return {
    id: `${id}-${classes.join('-')}`,
    type: 'line',
    source: 'roads',
    'source-layer': 'edges',
    filter: ['in', ['get', 'road_class'], ['literal', classes]],
    layout: ROUNDED_LINE,
    paint,
  };
}

function createRoadLayers(colors: MapColors): LayerSpecification[] {
  const casings = ROAD_GROUPS.map(({ classes, widths }) =>
    createRoadLayer('casing', classes, {
      'line-color': colors.streetCasing,
      'line-width': scaleWithZoom(widths, 2),
    }),
  );
  const surfaces = ROAD_GROUPS.map(({ classes, color, widths }) =>
    createRoadLayer('road', classes, {
      'line-color': colors[color],
      'line-width': scaleWithZoom(widths),
    }),
  );
  return [...casings, ...surfaces];
}

function createRouteLayer(
  id: string,
  isApproximate: boolean,
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  const filter: ExpressionSpecification = ['==', ['get', 'isApproximate'], isApproximate];
  return { id, type: 'line', source: ROUTE_SOURCE, filter, layout: ROUNDED_LINE, paint };
}

function createOverlayLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'closure',
      type: 'fill',
      source: CLOSURE_SOURCE,
      paint: { 'fill-color': colors.closureFill },
    },
    {
      id: 'closure-outline',
      type: 'line',
      source: CLOSURE_SOURCE,
      paint: { 'line-color': colors.closure, 'line-width': 1.5 },
    },
    createRouteLayer('route-casing', false, {
      'line-color': colors.routeCasing,
      'line-width': scaleWithZoom(ROUTE_WIDTHS, 4),
    }),
    createRouteLayer('route', false, {
      'line-color': colors.route,
      'line-width': scaleWithZoom(ROUTE_WIDTHS),
    }),
    createRouteLayer('straight-line', true, {
      'line-color': colors.route,
      'line-width': 4,
      'line-dasharray': [1.5, 2.5],
    }),
  ];
}

function createLegLayer(source: string, color: string): LayerSpecification {
  const paint = { 'line-color': color, 'line-width': 5, 'line-dasharray': [0, 2] };
  return { id: source, type: 'line', source, layout: ROUNDED_LINE, paint };
}

function createLineSource({
  path = [],
  isApproximate = false,
}: Partial<MapRoute> = {}): GeoJSONSourceSpecification {
  const geometry = { type: 'LineString' as const, coordinates: path.map(toPoint) };
  return { type: 'geojson', data: { type: 'Feature', properties: { isApproximate }, geometry } };
}

function createRing({ location, radiusM }: RoadClosure): Point[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) =>
    ruler.destination(toPoint(location), radiusM, (360 * index) / CIRCLE_VERTEX_COUNT),
  );
}

export function createMapStyle(
  theme: Theme,
  valhallaUrl: string,
  { route, pickupLeg, dropoffLeg, roadClosures = [] }: Partial<MapViewProps>,
): StyleSpecification {
  const colors = theme.map;
  const polygons = roadClosures.map((closure) => [createRing(closure)]);
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      roads: {
        type: 'vector',
        tiles: [`${valhallaUrl}/tiles/{z}/{x}/{y}.mvt`],
        minzoom: 7,
        maxzoom: 14,
      },
      [ROUTE_SOURCE]: createLineSource(route),
      pickupLeg: createLineSource({ path: pickupLeg }),
      dropoffLeg: createLineSource({ path: dropoffLeg }),
      [CLOSURE_SOURCE]: {
        type: 'geojson',
        tolerance: 0,
        data: { type: 'MultiPolygon', coordinates: polygons },
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...(valhallaUrl ? createRoadLayers(colors) : []),
      ...createOverlayLayers(colors),
      createLegLayer('pickupLeg', theme.colors.success),
      createLegLayer('dropoffLeg', theme.colors.danger),
    ],
  };
}
