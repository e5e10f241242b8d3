import { ruler, toPoint, type Point } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';

import { THRESHOLDS } from './thresholds';

const { track: limits } = THRESHOLDS;

/** The vehicle's latest positions, oldest first. They give its direction when no heading does. */
export type Track = Point[];

export function extendTrack(track: Track, fix: LocationFix): Track {
  const [lastPoint, point] = [track.at(-1), toPoint(fix)];
  const spacingM = getBaselineM(fix) / limits.pointsPerBaseline;
  if (lastPoint && ruler.distance(lastPoint, point) < spacingM) return track;
  return [...track, point].slice(-limits.maxPointCount);
}

/** Returns the point from which the vehicle approached `target`, beyond the error of `fix`. */
export function findApproachPoint(
  track: Track,
  target: Point,
  fix: LocationFix,
): Point | undefined {
  const distancesM = track.map((point) => ruler.distance(point, target));
  const nearestIndex = distancesM.lastIndexOf(Math.min(...distancesM));
  return track
    .slice(0, nearestIndex + 1)
    .findLast((point) => ruler.distance(point, target) >= getBaselineM(fix));
}

function getBaselineM({ accuracyM }: LocationFix): number {
  return Math.max(limits.minBaselineM, THRESHOLDS.gps.maxErrorFactor * accuracyM);
}
