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
  /** 0 at the first fix. */
  intervalS: number;
  /** Taken from the displacement when the provider reports 0, which some always do. */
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
  const displacementM = getDistanceM(previousFix, fix);
  const steadyTravelM = Math.max(expectedTravelM, displacementM);
  const isMoving = fix.speedMps >= MIN_MOVING_SPEED_MPS;
  return {
    intervalS,
    speedMps: fix.speedMps || Math.min(displacementM / Math.max(intervalS, 1), MAX_SPEED_MPS),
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

/** Reports whether `fix` is farther from `previousFix` than the vehicle plausibly drove. */
export function isJump(previousFix: LocationFix, fix: LocationFix): boolean {
  const { intervalS, expectedTravelM, maxTravelM } = estimateMotion(previousFix, fix);
  const plausibleTravelM = intervalS > MAX_STEADY_INTERVAL_S ? maxTravelM : expectedTravelM;
  return getDistanceM(previousFix, fix) > plausibleTravelM + JUMP_TOLERANCE_M;
}
