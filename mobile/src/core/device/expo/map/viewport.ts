import { getDistanceM, TOWN_CENTER } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';

import type { MapCamera, MapPadding } from '../../mapView';

export interface MapSize {
  width: number;
  height: number;
}

/** `center` is drawn in the middle of the padded area. */
export interface Viewport {
  center: Location;
  zoom: number;
  headingDeg: number;
}

export const TOWN_VIEWPORT: Viewport = { center: TOWN_CENTER, zoom: 15, headingDeg: 0 };

const EQUATOR_LENGTH_M = 40_075_017;
const TILE_SIZE_DP = 256;
const METERS_PER_DP_AT_ZOOM_0 =
  (EQUATOR_LENGTH_M * Math.cos((TOWN_CENTER.lat * Math.PI) / 180)) / TILE_SIZE_DP;

/** A single location, or two that nearly coincide, still shows the streets around it. */
const MAX_FIT_ZOOM = 17;
/** Keeps the markers on the outermost locations whole. */
const FIT_MARGIN_DP = 28;
/** Keeps the zoom finite when the padding covers the whole map. */
const MIN_FIT_SIZE_DP = 40;

export function getMetersPerDp(zoom: number): number {
  return METERS_PER_DP_AT_ZOOM_0 / 2 ** zoom;
}

function getFitZoom(spanM: number, paddedSizeDp: number): number {
  const availableDp = Math.max(paddedSizeDp - 2 * FIT_MARGIN_DP, MIN_FIT_SIZE_DP);
  return Math.log2((METERS_PER_DP_AT_ZOOM_0 * availableDp) / spanM);
}

function fitLocations(locations: Location[], size: MapSize, padding: MapPadding): Viewport {
  const lats = locations.map(({ lat }) => lat);
  const lngs = locations.map(({ lng }) => lng);
  const southWest = { lat: Math.min(...lats), lng: Math.min(...lngs) };
  const northEast = { lat: Math.max(...lats), lng: Math.max(...lngs) };
  const northWest = { lat: northEast.lat, lng: southWest.lng };
  return {
    center: { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 },
    zoom: Math.min(
      getFitZoom(getDistanceM(northWest, northEast), size.width - padding.left - padding.right),
      getFitZoom(getDistanceM(northWest, southWest), size.height - padding.top - padding.bottom),
      MAX_FIT_ZOOM,
    ),
    headingDeg: 0,
  };
}

/** Returns null if `camera` leaves the viewport as it is. */
export function resolveViewport(
  camera: MapCamera,
  size: MapSize,
  padding: MapPadding,
): Viewport | null {
  switch (camera.mode) {
    case 'follow':
      return { center: camera.center, zoom: camera.zoom, headingDeg: camera.headingDeg };
    case 'fit':
      return camera.locations.length > 0 ? fitLocations(camera.locations, size, padding) : null;
    case 'free':
      return null;
  }
}
