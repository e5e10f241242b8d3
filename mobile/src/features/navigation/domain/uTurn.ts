import { ruler, toLocation, toPoint } from '@/core/geo/geometry';

import {
  getReturnDistanceM,
  getStartBearingDeg,
  getTargetBearingDeg,
  isAligned,
  isAtManeuver,
  isBehindStart,
  isOnRoute,
  isOpposed,
  leadsBackAlongTrack,
  measureRetraceAngleDeg,
  startsWithHairpin,
  type Observation,
  type TrailPoint,
} from './direction';
import { getErrorM, type Motion, type Pose } from './motion';
import { clamp, type MeasuredStep, type RouteGeometry } from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { findApproachPoint } from './track';

const { uTurn: limits, gps, matching } = THRESHOLDS;

/** A U-turn is due while a vehicle that has not yet followed its route goes the other way. */
export interface UTurn {
  /** `returning` lasts from the turn until the vehicle is well onto the route. */
  phase: 'none' | 'due' | 'returning';
  /** How far the vehicle has certainly followed the route. Matching also advances beside it. */
  followedM: number;
  /** How far a vehicle on the wrong road can seem to follow the route, which doubles back beside it. */
  ambiguousLengthM: number;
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
  ambiguousLengthM: 0,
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
  const ambiguousLengthM = startsWithHairpin(geometry) ? limits.hairpinLengthM : 0;
  return { ...NO_U_TURN, ambiguousLengthM, ...(isDue && { phase: 'due', trail }) };
}

export function advanceUTurn(previous: UTurn, observation: Observation): UTurn {
  const followedM = Math.max(previous.followedM, measureFollowedM(previous, observation));
  if (!isInDeparture(previous, followedM)) return ROUTE_FOLLOWED;

  const uTurn = { ...previous, followedM };
  if (uTurn.phase === 'due') {
    return hasTurnedRound(uTurn, observation)
      ? { ...uTurn, phase: 'returning', opposedFixCount: 0, turnCount: uTurn.turnCount + 1 }
      : recordWrongWay(uTurn, observation);
  }
  const opposedFixCount = isWrongWay(uTurn, observation) ? uTurn.opposedFixCount + 1 : 0;
  const isDue =
    opposedFixCount >= limits.minOpposedFixCount || leavesStartByAnotherRoad(uTurn, observation);
  if (!isDue) return { ...uTurn, opposedFixCount };
  const { turnCount, ambiguousLengthM } = uTurn;
  return turnCount < limits.maxTurnCount
    ? recordWrongWay({ ...NO_U_TURN, phase: 'due', turnCount, ambiguousLengthM }, observation)
    : ROUTE_FOLLOWED;
}

export function isInDeparture({ ambiguousLengthM }: UTurn, progressM: number): boolean {
  return progressM <= ambiguousLengthM + limits.departureLengthM;
}

/** Reports whether the driver may still be looking for a place to turn, or coming back from it. */
export function isWithinTurningDistance(startDistanceM: number, motion: Motion): boolean {
  return startDistanceM <= limits.maxDistanceM + getErrorM(motion);
}

/** GPS error can match a later stretch of the route, so progress within it has to be driven. */
function measureFollowedM({ followedM }: UTurn, observation: Observation): number {
  const { position, pose, motion } = observation;
  if (!isOnRoute(observation)) return 0;
  const minProgressM = position.progressM - gps.maxErrorFactor * pose.fix.accuracyM;
  if (motion.headingDeg === null) return minProgressM;
  return isAligned(motion.headingDeg, position.bearingDeg)
    ? clamp(followedM + motion.expectedTravelM, minProgressM, position.progressM)
    : 0;
}

function hasTurnedRound(
  { trail, followedM, maxReturnDistanceM }: UTurn,
  observation: Observation,
): boolean {
  const { headingDeg, hasPassedHairpin, uncertaintyM } = observation.motion;
  if (hasPassedHairpin) return false;
  if (headingDeg === null) {
    return (
      maxReturnDistanceM - getReturnDistanceM(observation) > matching.maxOffsetM + uncertaintyM
    );
  }
  // At a bend, one heading can agree with the route although the vehicle drives against it.
  const followsRoute =
    followedM >= limits.minFollowedM &&
    isOnRoute(observation) &&
    isAligned(headingDeg, getTargetBearingDeg(observation));
  return followsRoute || measureRetraceAngleDeg(trail, observation) >= limits.minTurnAngleDeg;
}

function isWrongWay({ phase, trail }: UTurn, observation: Observation): boolean {
  const { geometry, position, motion } = observation;
  const isOpposedTo = (bearingDeg: number): boolean => isOpposed(motion.headingDeg, bearingDeg);
  const targetBearingDeg = getTargetBearingDeg(observation);
  if (phase === 'returning') {
    const isAlongRoute = observation.isMatched && !isOpposedTo(position.bearingDeg);
    const isAlongTrail = measureRetraceAngleDeg(trail, observation) >= limits.minRetraceAngleDeg;
    return isOpposedTo(targetBearingDeg) && !isAlongRoute && !isAlongTrail;
  }
  // Near a hairpin, a vehicle that follows the route can head against one of these bearings.
  return [targetBearingDeg, getStartBearingDeg(geometry), position.bearingDeg].every(isOpposedTo);
}

function leavesStartByAnotherRoad(uTurn: UTurn, observation: Observation): boolean {
  const { deviationS, pose, motion } = observation;
  const hasMoved = findApproachPoint(pose.track, toPoint(pose.fix), pose.fix) !== undefined;
  return (
    uTurn.phase === 'none' &&
    deviationS >= limits.minDeviationS &&
    hasMoved &&
    !isAligned(motion.headingDeg, getTargetBearingDeg(observation)) &&
    hasLeftAtStart(uTurn, observation)
  );
}

/** Tells a wrong start from a missed turn, which needs a new route. A GPS gap can hide either. */
function hasLeftAtStart({ followedM, ambiguousLengthM }: UTurn, observation: Observation): boolean {
  const { geometry, pose, motion } = observation;
  const maxFollowedM = limits.lookaheadM + (isAtManeuver(observation) ? 0 : ambiguousLengthM);
  const startDistanceM = ruler.distance(toPoint(pose.fix), geometry.start);
  return (
    followedM <= maxFollowedM &&
    (isWithinTurningDistance(startDistanceM, motion) || isBehindStart(observation))
  );
}

function recordWrongWay(uTurn: UTurn, observation: Observation): UTurn {
  const [point, { headingDeg }] = [toPoint(observation.pose.fix), observation.motion];
  if (headingDeg === null) {
    const maxReturnDistanceM = Math.max(uTurn.maxReturnDistanceM, getReturnDistanceM(observation));
    return { ...uTurn, maxReturnDistanceM };
  }
  const isCovered = uTurn.trail.some(
    (earlier) => ruler.distance(earlier.point, point) < limits.trailSpacingM,
  );
  return isCovered ? uTurn : { ...uTurn, trail: [...uTurn.trail, { point, headingDeg }] };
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
