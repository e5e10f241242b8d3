import { ruler, toPoint, type Point } from '@/core/geo/geometry';

import { getErrorM, type Motion, type Pose } from './motion';
import {
  getAngleDeg,
  getBearingAheadDeg,
  getBearingDeg,
  getStartPosition,
  movePosition,
  type RouteGeometry,
  type RoutePosition,
} from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { findApproachPoint } from './track';

const { uTurn: limits, matching } = THRESHOLDS;

/** What one fix shows about the vehicle and its route. */
export interface Observation {
  geometry: RouteGeometry;
  /** The latest position on the route, which the vehicle has left unless `isMatched`. */
  position: RoutePosition;
  isMatched: boolean;
  /** How long the vehicle has been unexpectedly away from the route. */
  deviationS: number;
  pose: Pose;
  motion: Motion;
}

export interface TrailPoint {
  point: Point;
  headingDeg: number;
}

/** Needs no heading, which some fixes lack and which at a sharp bend belongs to another stretch. */
export function leadsBackAlongTrack(
  geometry: RouteGeometry,
  { fix, headingDeg, track }: Pose,
): boolean {
  const approachPoint = findApproachPoint(track, geometry.start, fix);
  if (!approachPoint) return false;
  const isHeadingBack = isAligned(headingDeg, getBearingDeg(toPoint(fix), approachPoint));
  const distanceM = ruler.distance(geometry.start, approachPoint);
  const { point } = movePosition(geometry.segments, getStartPosition(geometry), distanceM);
  const maxOffsetM = limits.maxRetraceOffsetFraction * distanceM;
  return !isHeadingBack && ruler.distance(point, approachPoint) <= maxOffsetM;
}

/** Reports whether the route doubles back so near its start that GPS cannot tell the legs apart. */
export function startsWithHairpin({ segments, start }: RouteGeometry): boolean {
  const [first, ...laterSegments] = segments.filter(
    (segment) =>
      segment.startM <= limits.hairpinLengthM &&
      segment.lengthM >= limits.minSegmentLengthM &&
      ruler.pointToSegmentDistance(start, segment.start, segment.end) <= matching.maxOffsetM,
  );
  return laterSegments.some(({ bearingDeg }) => isOpposed(first?.bearingDeg ?? null, bearingDeg));
}

/** Returns the angle between the heading and that at the nearest point of `trail`, or 0 if unknown. */
export function measureRetraceAngleDeg(trail: TrailPoint[], { pose, motion }: Observation): number {
  const getDistanceM = ({ point }: TrailPoint): number => ruler.distance(point, toPoint(pose.fix));
  const [nearest] = [...trail].sort((a, b) => getDistanceM(a) - getDistanceM(b));
  return nearest && motion.headingDeg !== null && getDistanceM(nearest) <= matching.maxOffsetM
    ? getAngleDeg(nearest.headingDeg, motion.headingDeg)
    : 0;
}

export function isOpposed(headingDeg: number | null, bearingDeg: number): boolean {
  return headingDeg !== null && getAngleDeg(headingDeg, bearingDeg) >= limits.minOpposedAngleDeg;
}

export function isAligned(headingDeg: number | null, bearingDeg: number): boolean {
  return headingDeg !== null && getAngleDeg(headingDeg, bearingDeg) <= limits.maxAlignedAngleDeg;
}

function getOffsetM({ position, pose }: Observation): number {
  return ruler.distance(toPoint(pose.fix), position.point);
}

export function isOnRoute(observation: Observation): boolean {
  return getOffsetM(observation) <= limits.lookaheadM + getErrorM(observation.motion);
}

export function isAtManeuver({ geometry, position }: Observation): boolean {
  return geometry.steps.some(
    ({ progressM }) =>
      progressM > 0 && Math.abs(progressM - position.progressM) <= limits.lookaheadM,
  );
}

/** Reports whether no part of the route is clearly nearer to the vehicle than its start. */
export function isBehindStart({ geometry, pose }: Observation): boolean {
  const point = toPoint(pose.fix);
  const minDistanceM = ruler.distance(point, geometry.start) - matching.maxOffsetM;
  return geometry.segments.every(
    ({ start, end }) => ruler.pointToSegmentDistance(point, start, end) >= minDistanceM,
  );
}

/** Returns the distance back to the route's start, which is negative beyond it. */
export function getReturnDistanceM(observation: Observation): number {
  return getOffsetM(observation) - observation.position.progressM;
}

export function getStartBearingDeg(geometry: RouteGeometry): number {
  return getBearingAheadDeg(geometry, getStartPosition(geometry), limits.lookaheadM);
}

/** Returns the way that the vehicle should head. An offset within the fix's error is ignored. */
export function getTargetBearingDeg(observation: Observation): number {
  const { geometry, position, pose, motion } = observation;
  const from = getOffsetM(observation) > getErrorM(motion) ? toPoint(pose.fix) : position.point;
  return getBearingAheadDeg(geometry, position, limits.lookaheadM, from);
}
