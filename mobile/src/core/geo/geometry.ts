import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

import type { Location } from '@/core/http/generated/types.gen';

/** A position in the [lng, lat] order that cheap-ruler and GeoJSON use. */
export type Point = [number, number];

export const TOWN_CENTER: Location = { lat: 7.365, lng: 80.617 };

/** Measures in metres on a plane that touches the earth at the town's latitude. */
export const ruler = new CheapRuler(TOWN_CENTER.lat, 'meters');

export function toPoint({ lat, lng }: Location): Point {
  return [lng, lat];
}

export function toLocation([lng, lat]: Point): Location {
  return { lat, lng };
}

export function getDistanceM(from: Location, to: Location): number {
  return ruler.distance(toPoint(from), toPoint(to));
}

export function decodePolyline(encodedPolyline: string): Location[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}
