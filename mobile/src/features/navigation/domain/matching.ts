import { ruler, type Point } from '@/core/geo/geometry';

import type { Motion } from './motion';
import { getPointOnSegment, type RouteGeometry, type Segment } from './routeGeometry';

export const OFF_ROUTE_DISTANCE_M = 50;
/** Progress only increases, so noise carries it ahead of a parked vehicle. */
const PARKED_OFF_ROUTE_DISTANCE_M = 75;
/** The search covers this much more than the vehicle can have driven, for GPS noise. */
const SEARCH_MARGIN_M = 50;
/** The cost, in metres of offset, of a position a whole search window from the expected one. */
const PROGRESS_PENALTY_M = 30;
/** The cost, in metres of offset, of a segment that runs against the vehicle's heading. */
const HEADING_PENALTY_M = 40;

export interface RoutePosition {
  point: Point;
  segmentIndex: number;
  progressM: number;
  bearingDeg: number;
}

export interface MatchQuery {
  point: Point;
  motion: Motion;
  lastPosition: RoutePosition;
  /** How far the vehicle can have driven since `lastPosition`. */
  reachM: number;
}

/**
 * Returns the most likely position within reach ahead of the last one, or null if the point is off
 * that part of the route. Offset alone cannot tell a hairpin's legs apart, so a candidate also pays
 * for disagreeing with the vehicle's speed and heading.
 */
export function matchToRoute(geometry: RouteGeometry, query: MatchQuery): RoutePosition | null {
  const { point, motion, lastPosition } = query;
  const windowM = query.reachM + SEARCH_MARGIN_M;
  const range = { minM: lastPosition.progressM, maxM: lastPosition.progressM + windowM };
  const expectedProgressM = lastPosition.progressM + motion.expectedTravelM;
  const maxOffsetM = motion.isMoving ? OFF_ROUTE_DISTANCE_M : PARKED_OFF_ROUTE_DISTANCE_M;

  let bestPosition: RoutePosition | null = null;
  let bestCostM = Infinity;
  for (let segmentIndex = lastPosition.segmentIndex; ; segmentIndex++) {
    const segment = geometry.segments[segmentIndex];
    if (!segment || segment.startM > range.maxM) {
      return bestPosition;
    }
    const projection = projectOntoSegment(segment, point, range);
    const offsetM = ruler.distance(point, projection.point);
    const costM =
      offsetM +
      (PROGRESS_PENALTY_M * Math.abs(projection.progressM - expectedProgressM)) / windowM +
      HEADING_PENALTY_M * getHeadingMismatch(motion.headingDeg, segment.bearingDeg);
    if (offsetM <= maxOffsetM && costM < bestCostM) {
      bestPosition = { ...projection, segmentIndex, bearingDeg: segment.bearingDeg };
      bestCostM = costM;
    }
  }
}

function projectOntoSegment(
  segment: Segment,
  point: Point,
  range: { minM: number; maxM: number },
): { point: Point; progressM: number } {
  const line = [segment.start, segment.end];
  const nearestM = segment.startM + ruler.pointOnLine(line, point).t * segment.lengthM;
  const progressM = Math.min(Math.max(nearestM, range.minM), range.maxM);
  return { point: getPointOnSegment(segment, progressM), progressM };
}

/** Returns 0 for the same direction or an unknown heading, and 1 for the opposite direction. */
function getHeadingMismatch(headingDeg: number | null, bearingDeg: number): number {
  return headingDeg === null ? 0 : (1 - Math.cos(((headingDeg - bearingDeg) * Math.PI) / 180)) / 2;
}
