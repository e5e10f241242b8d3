import { getDistanceM, toPoint } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';

import { getBearingDeg } from './routeGeometry';

const MIN_MOVING_SPEED_MPS = 1;
const MAX_SPEED_MPS = 25;
/** Over a longer interval, the speeds at its two ends say little about the distance driven. */
const MAX_STEADY_INTERVAL_S = 10;
/** Allows for driving faster between two fixes than at either of them. */
const TRAVEL_MARGIN_FACTOR = 1.5;
/** How much farther than its speed explains a fix may move before it needs confirmation. */
const JUMP_TOLERANCE_M = 35;
const MIN_COURSE_DISPLACEMENT_M = 5;

/** What two consecutive fixes say about the vehicle's movement. */
export interface Motion {
  intervalS: number;
  speedMps: number;
  isMoving: boolean;
  /** Null when the vehicle is too slow for its course to mean anything. */
  headingDeg: number | null;
  expectedTravelM: number;
  maxTravelM: number;
}

export function estimateMotion(previousFix: LocationFix, fix: LocationFix): Motion {
  const intervalS = Math.abs(fix.at - previousFix.at) / 1000;
  const expectedTravelM = ((previousFix.speedMps + fix.speedMps) / 2) * intervalS;
  const steadyTravelM = Math.max(expectedTravelM, getDistanceM(previousFix, fix));
  const isMoving = fix.speedMps >= MIN_MOVING_SPEED_MPS;
  return {
    intervalS,
    speedMps: fix.speedMps,
    isMoving,
    headingDeg: isMoving ? (fix.headingDeg ?? estimateCourseDeg(previousFix, fix)) : null,
    expectedTravelM,
    maxTravelM:
      intervalS > MAX_STEADY_INTERVAL_S
        ? MAX_SPEED_MPS * intervalS
        : TRAVEL_MARGIN_FACTOR * steadyTravelM,
  };
}

function estimateCourseDeg(previousFix: LocationFix, fix: LocationFix): number | null {
  return getDistanceM(previousFix, fix) >= MIN_COURSE_DISPLACEMENT_M
    ? getBearingDeg(toPoint(previousFix), toPoint(fix))
    : null;
}

/** Reports whether `fix` is farther from `previousFix` than the reported speeds explain. */
export function isJump(previousFix: LocationFix, fix: LocationFix): boolean {
  const { expectedTravelM } = estimateMotion(previousFix, fix);
  return getDistanceM(previousFix, fix) > expectedTravelM + JUMP_TOLERANCE_M;
}
