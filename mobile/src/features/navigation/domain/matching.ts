import { ruler, type Point } from '@/core/geo/geometry';

import { getErrorM, type Motion } from './motion';
import {
  clamp,
  getAngleDeg,
  getPointOnSegment,
  movePosition,
  type RouteGeometry,
  type RoutePosition,
  type Segment,
} from './routeGeometry';
import { THRESHOLDS } from './thresholds';

const { matching, offRoute } = THRESHOLDS;

export interface MatchQuery {
  point: Point;
  motion: Motion;
  lastPosition: RoutePosition;
  /** How far the vehicle can have driven since `lastPosition`. */
  reachM: number;
}

interface ProgressRange {
  minM: number;
  maxM: number;
}

/** Returns the most likely position within reach, or null if the point is off that part of the route. */
export function matchToRoute({ segments }: RouteGeometry, query: MatchQuery): RoutePosition | null {
  const { motion, lastPosition, reachM } = query;
  const marginM = getErrorM(motion);
  return findBestPosition(segments, query, {
    minM: lastPosition.progressM - marginM,
    maxM: lastPosition.progressM + reachM + matching.searchMarginM + marginM,
  });
}

/** Finds a vehicle that follows a later part of the route, and not just a road beside it. */
export function matchAhead({ segments }: RouteGeometry, query: MatchQuery): RoutePosition | null {
  const { point, motion, lastPosition } = query;
  const range = { minM: lastPosition.progressM, maxM: Infinity };
  const position = findAlignedPosition(segments, query, range);
  const maxOffsetM = offRoute.maxRejoinOffsetM + getErrorM(motion);
  return position && ruler.distance(point, position.point) <= maxOffsetM ? position : null;
}

/** Finds a vehicle that follows the route behind `lastPosition`, which bad fixes carried ahead. */
export function matchBehind({ segments }: RouteGeometry, query: MatchQuery): RoutePosition | null {
  const maxM = query.lastPosition.progressM;
  return findAlignedPosition(segments, query, { minM: maxM - offRoute.maxRewindM, maxM });
}

function findAlignedPosition(
  segments: Segment[],
  query: MatchQuery,
  range: ProgressRange,
): RoutePosition | null {
  const { headingDeg } = query.motion;
  const position = findBestPosition(segments, query, range);
  if (!position || headingDeg === null) return null;
  return getAngleDeg(headingDeg, position.bearingDeg) <= offRoute.maxRejoinAngleDeg
    ? position
    : null;
}

/** An uncertain fix measures speed better than position, so it only corrects the predicted progress. */
export function smoothPosition(
  { segments }: RouteGeometry,
  { motion, lastPosition }: MatchQuery,
  measured: RoutePosition,
): RoutePosition {
  const { uncertaintyM, isMoving, intervalS, expectedTravelM } = motion;
  if (uncertaintyM === 0) return measured;
  const predictionErrorM = lastPosition.progressM + expectedTravelM - measured.progressM;
  const remainingErrorM = predictionErrorM * Math.exp(-intervalS / matching.smoothingTimeS);
  // Some providers report no speed while the vehicle moves, so a standstill is trusted less.
  const maxErrorM = isMoving || intervalS === 0 ? getErrorM(motion) : uncertaintyM;
  const progressM = measured.progressM + clamp(remainingErrorM, -maxErrorM, maxErrorM);
  return movePosition(segments, measured, progressM);
}

/**
 * Offset alone cannot tell a hairpin's legs apart, so a candidate also pays for disagreeing with the
 * vehicle's speed and heading. The less certain the fix, the less its offset counts.
 */
function findBestPosition(
  segments: Segment[],
  { point, motion, lastPosition }: MatchQuery,
  range: ProgressRange,
): RoutePosition | null {
  const expectedProgressM = lastPosition.progressM + motion.expectedTravelM;
  const nominalMaxOffsetM = motion.isMoving ? matching.maxOffsetM : matching.maxParkedOffsetM;
  const maxOffsetM = nominalMaxOffsetM + matching.uncertaintyFactor * motion.uncertaintyM;
  const windowM = range.maxM - range.minM;

  let bestPosition: RoutePosition | null = null;
  let bestCostM = Infinity;
  for (let { segmentIndex } = movePosition(segments, lastPosition, range.minM); ; segmentIndex++) {
    const segment = segments[segmentIndex];
    if (!segment || segment.startM > range.maxM) {
      return bestPosition;
    }
    const projection = projectOntoSegment(segment, point, range);
    const offsetM = ruler.distance(point, projection.point);
    const costM =
      (offsetM * nominalMaxOffsetM) / maxOffsetM +
      (matching.progressPenaltyM * Math.abs(projection.progressM - expectedProgressM)) / windowM +
      matching.headingPenaltyM * getHeadingMismatch(motion.headingDeg, segment.bearingDeg);
    if (offsetM <= maxOffsetM && costM < bestCostM) {
      bestPosition = { ...projection, segmentIndex, bearingDeg: segment.bearingDeg };
      bestCostM = costM;
    }
  }
}

function projectOntoSegment(
  segment: Segment,
  point: Point,
  range: ProgressRange,
): { point: Point; progressM: number } {
  const line = [segment.start, segment.end];
  const nearestM = segment.startM + ruler.pointOnLine(line, point).t * segment.lengthM;
  const progressM = clamp(nearestM, range.minM, range.maxM);
  return { point: getPointOnSegment(segment, progressM), progressM };
}

/** Returns 0 for the same direction or an unknown heading, and 1 for the opposite direction. */
function getHeadingMismatch(headingDeg: number | null, bearingDeg: number): number {
  return headingDeg === null ? 0 : (1 - Math.cos(((headingDeg - bearingDeg) * Math.PI) / 180)) / 2;
}
