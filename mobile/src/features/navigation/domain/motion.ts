import { getDistanceM, toPoint } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';

import { getAngleDeg, getBearingDeg } from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { extendTrack, type Track } from './track';

/** A fix, the way that the vehicle points even if it stands still, and the way that it came. */
export interface Pose {
  fix: LocationFix;
  headingDeg: number | null;
  track: Track;
}

/** What two consecutive fixes say about the vehicle's movement. */
export interface Motion {
  /** 0 at the first fix. */
  intervalS: number;
  /** Taken from the displacement when the provider reports 0, which some always do. */
  speedMps: number;
  isMoving: boolean;
  /** Null when the vehicle is too slow for its course to mean anything. */
  headingDeg: number | null;
  /** The heading reversed at a speed too high for a U-turn, so the road itself turned. */
  hasPassedHairpin: boolean;
  expectedTravelM: number;
  maxTravelM: number;
  /** The later fix's error beyond the nominal accuracy. */
  uncertaintyM: number;
}

/** `inferredSpeedMps` predicts the travel if neither fix reports a speed. */
export function estimateMotion(
  previousFix: LocationFix,
  fix: LocationFix,
  inferredSpeedMps = 0,
): Motion {
  const { minMovingSpeedMps, maxSpeedMps, maxSteadyIntervalS, travelMarginFactor } =
    THRESHOLDS.motion;
  const intervalS = Math.abs(fix.at - previousFix.at) / 1000;
  const reportedSpeedMps = (previousFix.speedMps + fix.speedMps) / 2;
  const expectedTravelM = (reportedSpeedMps || Math.max(0, inferredSpeedMps)) * intervalS;
  const displacementM = getDistanceM(previousFix, fix);
  const steadyTravelM = Math.max(expectedTravelM, displacementM);
  const isMoving = fix.speedMps >= minMovingSpeedMps;
  return {
    intervalS,
    speedMps: fix.speedMps || Math.min(displacementM / Math.max(intervalS, 1), maxSpeedMps),
    isMoving,
    headingDeg: isMoving ? (fix.headingDeg ?? estimateCourseDeg(previousFix, fix)) : null,
    hasPassedHairpin: intervalS <= maxSteadyIntervalS && hasReversedAtSpeed(previousFix, fix),
    expectedTravelM,
    maxTravelM:
      intervalS > maxSteadyIntervalS ? maxSpeedMps * intervalS : travelMarginFactor * steadyTravelM,
    uncertaintyM: getUncertaintyM(fix),
  };
}

export function advancePose({ headingDeg, track }: Pose, fix: LocationFix, motion: Motion): Pose {
  return { fix, headingDeg: motion.headingDeg ?? headingDeg, track: extendTrack(track, fix) };
}

/** Returns the margin that a distance limit needs for the fix's uncertainty. */
export function getErrorM({ uncertaintyM }: Pick<Motion, 'uncertaintyM'>): number {
  return THRESHOLDS.matching.uncertaintyFactor * uncertaintyM;
}

function getUncertaintyM(fix: LocationFix): number {
  return Math.max(0, fix.accuracyM - THRESHOLDS.gps.nominalAccuracyM);
}

function estimateCourseDeg(previousFix: LocationFix, fix: LocationFix): number | null {
  const { minCourseSpeedMps, minCourseDisplacementM } = THRESHOLDS.motion;
  return fix.speedMps >= minCourseSpeedMps &&
    getDistanceM(previousFix, fix) >= minCourseDisplacementM
    ? getBearingDeg(toPoint(previousFix), toPoint(fix))
    : null;
}

function hasReversedAtSpeed(previousFix: LocationFix, fix: LocationFix): boolean {
  const { maxSpeedMps, minOpposedAngleDeg } = THRESHOLDS.uTurn;
  return (
    previousFix.headingDeg !== null &&
    fix.headingDeg !== null &&
    getAngleDeg(previousFix.headingDeg, fix.headingDeg) >= minOpposedAngleDeg &&
    Math.min(previousFix.speedMps, fix.speedMps) > maxSpeedMps
  );
}

/** Reports whether `fix` is farther from `previousFix` than their speeds explain. */
export function isJump(previousFix: LocationFix, fix: LocationFix, motion: Motion): boolean {
  const toleranceM =
    THRESHOLDS.gps.jumpToleranceM + getUncertaintyM(previousFix) + motion.uncertaintyM;
  return getDistanceM(previousFix, fix) > motion.expectedTravelM + toleranceM;
}

/** Dates a jump from `previousFix` if the vehicle can have driven it during a GPS gap. */
export function getJumpStartTime(
  previousFix: LocationFix,
  fix: LocationFix,
  motion: Motion,
): number {
  const isAfterGap = motion.intervalS > THRESHOLDS.motion.maxSteadyIntervalS;
  return isAfterGap && getDistanceM(previousFix, fix) <= motion.maxTravelM
    ? previousFix.at
    : fix.at;
}

export function isDriving(fix: LocationFix): boolean {
  return fix.headingDeg !== null && fix.speedMps >= THRESHOLDS.parkedHeading.minSpeedMps;
}

/** Returns the way that the vehicle points at `fix`, given the latest fix that `isDriving`. */
export function estimateHeadingDeg(
  fix: LocationFix,
  drivingFix: LocationFix | null,
): number | null {
  const { maxDistanceM, maxAgeS } = THRESHOLDS.parkedHeading;
  const isCurrent =
    drivingFix &&
    getDistanceM(drivingFix, fix) <= maxDistanceM &&
    fix.at - drivingFix.at <= maxAgeS * 1000;
  return isCurrent ? drivingFix.headingDeg : null;
}
