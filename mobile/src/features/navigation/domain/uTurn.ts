import { ruler, toLocation, toPoint, type Point } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';

import { getErrorM, type Motion } from './motion';
import {
  getAngleDeg,
  getBearingAheadDeg,
  getStartPosition,
  type MeasuredStep,
  type RouteGeometry,
  type RoutePosition,
} from './routeGeometry';
import { THRESHOLDS } from './thresholds';

const { uTurn: limits, matching } = THRESHOLDS;

interface TrailPoint {
  point: Point;
  headingDeg: number;
}

/** The U-turn of a vehicle that points away from the start of its route. */
export interface UTurn {
  /** `returning` lasts from the turn until the vehicle is well onto the route. */
  phase: 'none' | 'due' | 'returning';
  /** Consecutive fixes that headed against the route. */
  opposedFixCount: number;
  /** The way driven while the turn was due. On a winding road, only this shows which way is back. */
  trail: TrailPoint[];
}

export const NO_U_TURN: UTurn = { phase: 'none', opposedFixCount: 0, trail: [] };

export function startsWithUTurn({ steps }: RouteGeometry): boolean {
  return steps[1]?.step.maneuver === 'u_turn' && steps[1].progressM === 0;
}

/** The server plans the U-turn if it knew the heading. A route that was fetched ahead has none. */
export function createUTurn(
  geometry: RouteGeometry,
  fix: LocationFix,
  headingDeg: number | null,
): UTurn {
  const startDistanceM = ruler.distance(toPoint(fix), geometry.start);
  const isDue = startsWithUTurn(geometry)
    ? startDistanceM <= limits.maxDistanceM
    : startDistanceM <= matching.maxOffsetM && isOpposed(headingDeg, getStartBearingDeg(geometry));
  const trail = headingDeg === null ? [] : [{ point: toPoint(fix), headingDeg }];
  return isDue ? { ...NO_U_TURN, phase: 'due', trail } : NO_U_TURN;
}

interface UTurnInput {
  geometry: RouteGeometry;
  /** The latest position on the route, which the vehicle may have left. */
  position: RoutePosition;
  fix: LocationFix;
  motion: Motion;
}

export function advanceUTurn(uTurn: UTurn, input: UTurnInput): UTurn {
  const { headingDeg } = input.motion;
  if (input.position.progressM > limits.departureLengthM) return NO_U_TURN;
  if (headingDeg === null) return uTurn;

  const current = { point: toPoint(input.fix), headingDeg };
  const targetBearingDeg = getTargetBearingDeg(input);
  const isRetracing = retracesTrail(uTurn.trail, current);
  if (uTurn.phase === 'due') {
    const isOnCourse =
      ruler.distance(current.point, input.position.point) <=
        limits.lookaheadM + getErrorM(input.motion) &&
      getAngleDeg(headingDeg, targetBearingDeg) <= limits.maxAlignedAngleDeg;
    return isRetracing || isOnCourse
      ? { ...uTurn, phase: 'returning', opposedFixCount: 0 }
      : { ...uTurn, trail: extendTrail(uTurn.trail, current) };
  }
  const isWrongWay =
    isOpposed(headingDeg, targetBearingDeg) &&
    (uTurn.phase === 'returning' ? !isRetracing : leavesStartBackwards(headingDeg, input));
  const opposedFixCount = isWrongWay ? uTurn.opposedFixCount + 1 : 0;
  return opposedFixCount >= limits.minOpposedFixCount
    ? { phase: 'due', opposedFixCount, trail: [current] }
    : { ...uTurn, opposedFixCount };
}

function extendTrail(trail: TrailPoint[], current: TrailPoint): TrailPoint[] {
  const isCovered = trail.some(
    ({ point }) => ruler.distance(point, current.point) < limits.trailSpacingM,
  );
  return isCovered ? trail : [...trail, current];
}

function retracesTrail(trail: TrailPoint[], current: TrailPoint): boolean {
  const getOffsetM = ({ point }: TrailPoint): number => ruler.distance(point, current.point);
  const [nearest] = [...trail].sort((a, b) => getOffsetM(a) - getOffsetM(b));
  return (
    nearest !== undefined &&
    getOffsetM(nearest) <= matching.maxOffsetM &&
    getAngleDeg(nearest.headingDeg, current.headingDeg) >= limits.minRetraceAngleDeg
  );
}

/** Near a hairpin, a vehicle that follows the route can head against one of its bearings. */
function leavesStartBackwards(headingDeg: number, input: UTurnInput): boolean {
  const { geometry, position, fix, motion } = input;
  const hasLeftWithoutProgress =
    position.progressM <= limits.lookaheadM &&
    ruler.distance(position.point, toPoint(fix)) > matching.maxOffsetM + getErrorM(motion);
  const bearingsDeg = [getStartBearingDeg(geometry), position.bearingDeg];
  return (
    hasLeftWithoutProgress || bearingsDeg.every((bearingDeg) => isOpposed(headingDeg, bearingDeg))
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

function getStartBearingDeg(geometry: RouteGeometry): number {
  return getBearingAheadDeg(geometry, getStartPosition(geometry), limits.lookaheadM);
}

/** Returns the way that the vehicle should head. An offset within the fix's error is ignored. */
function getTargetBearingDeg({ geometry, position, fix, motion }: UTurnInput): number {
  const offsetM = ruler.distance(toPoint(fix), position.point);
  const isAway = offsetM > getErrorM(motion);
  const from = isAway ? toPoint(fix) : position.point;
  return getBearingAheadDeg(geometry, position, limits.lookaheadM, from);
}
