import { ruler, toLocation, toPoint, type Point } from '@/core/geo/geometry';

import { getErrorM, type Motion, type Pose } from './motion';
import {
  clamp,
  getAngleDeg,
  getBearingAheadDeg,
  getBearingDeg,
  getStartPosition,
  movePosition,
  type MeasuredStep,
  type RouteGeometry,
  type RoutePosition,
} from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { findApproachPoint } from './track';

const { uTurn: limits, gps, matching } = THRESHOLDS;

interface TrailPoint {
  point: Point;
  headingDeg: number;
}

/** A U-turn is due while a vehicle that has not yet followed its route goes the other way. */
export interface UTurn {
  /** `returning` lasts from the turn until the vehicle is well onto the route. */
  phase: 'none' | 'due' | 'returning';
  /** How far the vehicle has certainly followed the route. Matching also advances beside it. */
  followedM: number;
  /** Consecutive fixes that went the wrong way. */
  opposedFixCount: number;
  /** How often the vehicle has turned round for this route. */
  turnCount: number;
  /** The way driven while the turn was due. On a winding road, only this shows which way is back. */
  trail: TrailPoint[];
  /** The greatest getReturnDistanceM of the fixes without a heading while the turn was due. */
  maxReturnDistanceM: number;
}

const NO_U_TURN: UTurn = {
  phase: 'none',
  followedM: 0,
  opposedFixCount: 0,
  turnCount: 0,
  trail: [],
  maxReturnDistanceM: -Infinity,
};

/** From here on, going the wrong way causes a reroute. */
export const ROUTE_FOLLOWED: UTurn = { ...NO_U_TURN, followedM: Infinity };

export function startsWithUTurn({ steps }: RouteGeometry): boolean {
  return steps[1]?.step.maneuver === 'u_turn' && steps[1].progressM === 0;
}

/** The server plans the U-turn if it knew the heading. A route that was fetched ahead has none. */
export function createUTurn(geometry: RouteGeometry, pose: Pose): UTurn {
  const { fix, headingDeg } = pose;
  const startDistanceM = ruler.distance(toPoint(fix), geometry.start);
  if (startDistanceM > limits.maxDistanceM) return NO_U_TURN;
  const isDue =
    startsWithUTurn(geometry) ||
    leadsBackAlongTrack(geometry, pose) ||
    (startDistanceM <= matching.maxOffsetM && isOpposed(headingDeg, getStartBearingDeg(geometry)));
  const trail = headingDeg === null ? [] : [{ point: toPoint(fix), headingDeg }];
  return isDue ? { ...NO_U_TURN, phase: 'due', trail } : NO_U_TURN;
}

/** Needs no heading, which some fixes lack and which at a sharp bend belongs to another stretch. */
function leadsBackAlongTrack(geometry: RouteGeometry, { fix, headingDeg, track }: Pose): boolean {
  const approachPoint = findApproachPoint(track, geometry.start, fix);
  if (!approachPoint) return false;
  const isHeadingBack = isAligned(headingDeg, getBearingDeg(toPoint(fix), approachPoint));
  const distanceM = ruler.distance(geometry.start, approachPoint);
  const { point } = movePosition(geometry.segments, getStartPosition(geometry), distanceM);
  const maxOffsetM = limits.maxRetraceOffsetFraction * distanceM;
  return !isHeadingBack && ruler.distance(point, approachPoint) <= maxOffsetM;
}

interface UTurnInput {
  geometry: RouteGeometry;
  /** The latest position on the route, which the vehicle has left unless `isMatched`. */
  position: RoutePosition;
  isMatched: boolean;
  pose: Pose;
  motion: Motion;
}

export function advanceUTurn(previous: UTurn, input: UTurnInput): UTurn {
  const followedM = Math.max(previous.followedM, measureFollowedM(previous, input));
  if (followedM > limits.departureLengthM) return ROUTE_FOLLOWED;

  const uTurn = { ...previous, followedM };
  if (uTurn.phase === 'due') {
    return hasTurnedRound(uTurn, input)
      ? { ...uTurn, phase: 'returning', opposedFixCount: 0, turnCount: uTurn.turnCount + 1 }
      : recordWrongWay(uTurn, input);
  }
  const opposedFixCount = isWrongWay(uTurn, input) ? uTurn.opposedFixCount + 1 : 0;
  if (opposedFixCount < limits.minOpposedFixCount) return { ...uTurn, opposedFixCount };
  return uTurn.turnCount < limits.maxTurnCount
    ? recordWrongWay({ ...NO_U_TURN, phase: 'due', turnCount: uTurn.turnCount }, input)
    : ROUTE_FOLLOWED;
}

/** Reports whether the driver may still be looking for a place to turn, or coming back from it. */
export function isWithinTurningDistance(startDistanceM: number, motion: Motion): boolean {
  return startDistanceM <= limits.maxDistanceM + getErrorM(motion);
}

/** GPS error can match a later stretch of the route, so progress within it has to be driven. */
function measureFollowedM({ followedM }: UTurn, input: UTurnInput): number {
  const { position, pose, motion } = input;
  if (!isOnRoute(input)) return 0;
  const minProgressM = position.progressM - gps.maxErrorFactor * pose.fix.accuracyM;
  if (motion.headingDeg === null) return minProgressM;
  return isAligned(motion.headingDeg, position.bearingDeg)
    ? clamp(followedM + motion.expectedTravelM, minProgressM, position.progressM)
    : 0;
}

function hasTurnedRound({ trail, maxReturnDistanceM }: UTurn, input: UTurnInput): boolean {
  const { headingDeg, hasPassedHairpin, uncertaintyM } = input.motion;
  if (hasPassedHairpin) return false;
  if (headingDeg === null) {
    return maxReturnDistanceM - getReturnDistanceM(input) > matching.maxOffsetM + uncertaintyM;
  }
  return (
    retracesTrail(trail, input) ||
    (isOnRoute(input) && isAligned(headingDeg, getTargetBearingDeg(input)))
  );
}

function isWrongWay({ phase, followedM, trail }: UTurn, input: UTurnInput): boolean {
  const { geometry, position, motion } = input;
  const isOpposedTo = (bearingDeg: number): boolean => isOpposed(motion.headingDeg, bearingDeg);
  const targetBearingDeg = getTargetBearingDeg(input);
  if (phase === 'returning') {
    const isAlongRoute = input.isMatched && !isOpposedTo(position.bearingDeg);
    return isOpposedTo(targetBearingDeg) && !isAlongRoute && !retracesTrail(trail, input);
  }
  return (
    (followedM <= limits.lookaheadM && leavesStartByAnotherRoad(input)) ||
    // Near a hairpin, a vehicle that follows the route can head against one of these bearings.
    [targetBearingDeg, getStartBearingDeg(geometry), position.bearingDeg].every(isOpposedTo)
  );
}

function leavesStartByAnotherRoad(input: UTurnInput): boolean {
  const { geometry, isMatched, pose, motion } = input;
  const point = toPoint(pose.fix);
  const hasMoved = findApproachPoint(pose.track, point, pose.fix) !== undefined;
  return (
    hasMoved &&
    !isMatched &&
    !isAligned(motion.headingDeg, getTargetBearingDeg(input)) &&
    isWithinTurningDistance(ruler.distance(point, geometry.start), motion)
  );
}

function recordWrongWay(uTurn: UTurn, input: UTurnInput): UTurn {
  const [point, { headingDeg }] = [toPoint(input.pose.fix), input.motion];
  if (headingDeg === null) {
    const maxReturnDistanceM = Math.max(uTurn.maxReturnDistanceM, getReturnDistanceM(input));
    return { ...uTurn, maxReturnDistanceM };
  }
  const isCovered = uTurn.trail.some(
    (earlier) => ruler.distance(earlier.point, point) < limits.trailSpacingM,
  );
  return isCovered ? uTurn : { ...uTurn, trail: [...uTurn.trail, { point, headingDeg }] };
}

function retracesTrail(trail: TrailPoint[], { pose, motion }: UTurnInput): boolean {
  const getDistanceM = ({ point }: TrailPoint): number => ruler.distance(point, toPoint(pose.fix));
  const [nearest] = [...trail].sort((a, b) => getDistanceM(a) - getDistanceM(b));
  return (
    nearest !== undefined &&
    motion.headingDeg !== null &&
    getDistanceM(nearest) <= matching.maxOffsetM &&
    getAngleDeg(nearest.headingDeg, motion.headingDeg) >= limits.minRetraceAngleDeg
  );
}

export function createUTurnStep({ start }: RouteGeometry): MeasuredStep {
  const step = {
    ...toLocation(start),
    maneuver: 'u_turn',
    text: '',
    roadName: '',
    distanceM: 0,
    polylineIndex: 0,
  } as const;
  return { step, index: 0, progressM: 0, endM: 0 };
}

export function isOpposed(headingDeg: number | null, bearingDeg: number): boolean {
  return headingDeg !== null && getAngleDeg(headingDeg, bearingDeg) >= limits.minOpposedAngleDeg;
}

function isAligned(headingDeg: number | null, bearingDeg: number): boolean {
  return headingDeg !== null && getAngleDeg(headingDeg, bearingDeg) <= limits.maxAlignedAngleDeg;
}

function getOffsetM({ position, pose }: UTurnInput): number {
  return ruler.distance(toPoint(pose.fix), position.point);
}

function isOnRoute(input: UTurnInput): boolean {
  return getOffsetM(input) <= limits.lookaheadM + getErrorM(input.motion);
}

/** Returns the distance back to the route's start, which is negative beyond it. */
function getReturnDistanceM(input: UTurnInput): number {
  return getOffsetM(input) - input.position.progressM;
}

function getStartBearingDeg(geometry: RouteGeometry): number {
  return getBearingAheadDeg(geometry, getStartPosition(geometry), limits.lookaheadM);
}

/** Returns the way that the vehicle should head. An offset within the fix's error is ignored. */
function getTargetBearingDeg(input: UTurnInput): number {
  const { geometry, position, pose, motion } = input;
  const from = getOffsetM(input) > getErrorM(motion) ? toPoint(pose.fix) : position.point;
  return getBearingAheadDeg(geometry, position, limits.lookaheadM, from);
}
