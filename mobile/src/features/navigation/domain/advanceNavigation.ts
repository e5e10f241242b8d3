import type { LocationFix } from '@/core/geo/locationFix';
import type { Route } from '@/core/http/generated/types.gen';
import { isAccurate } from '@/features/tracking/domain/positionRule';

import { emitDueEffects, type NavigationUpdate } from './effects';
import { computeGuidance } from './guidance';
import { locateVehicle } from './locateVehicle';
import {
  advancePose,
  estimateMotion,
  getJumpStartTime,
  isJump,
  type Motion,
  type Pose,
} from './motion';
import {
  createNavigationState,
  isFollowingRoute,
  type NavigationState,
  type Tracker,
} from './navigationState';
import { getStartPosition } from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { advanceUTurn, isInDeparture, ROUTE_FOLLOWED, type UTurn } from './uTurn';

const { gps } = THRESHOLDS;

/** Starts on a new, rerouted or restored route. The caller performs the returned effects. */
export function startNavigation(route: Route, pose: Pose, now: number): NavigationUpdate {
  const motion = estimateMotion(pose.fix, pose.fix);
  return emitDueEffects(
    applyFix(createNavigationState(route, pose), pose.fix, motion),
    motion,
    now,
  );
}

/** Applies one fix. The caller performs the returned effects. */
export function advanceNavigation(
  state: NavigationState,
  fix: LocationFix,
  now: number,
): NavigationUpdate {
  const { tracker } = state;
  const previousFix = tracker.pose.fix;
  if (isOutOfOrder(previousFix, fix)) {
    return { state, effects: [] };
  }
  if (!isAccurate(fix)) {
    return checkGpsSignal(
      state.gpsSignal === 'good' ? { ...state, gpsSignal: 'weak' } : state,
      now,
    );
  }
  const motion = estimateMotion(previousFix, fix, tracker.inferredSpeedMps);
  const jumpStartedAt = isJump(previousFix, fix, motion)
    ? (tracker.jumpStartedAt ?? getJumpStartTime(previousFix, fix, motion))
    : null;
  const checked = { ...state, tracker: { ...tracker, jumpStartedAt } };
  // Jumps that outlast a burst are real movement, as with a provider that reports no speed.
  if (jumpStartedAt !== null && Math.abs(fix.at - jumpStartedAt) <= gps.maxBurstS * 1000) {
    return { state: checked, effects: [] };
  }
  return emitDueEffects(applyFix(checked, fix, motion), motion, now);
}

/** Notices that usable fixes have stopped. The caller runs it from a timer. */
export function checkGpsSignal(state: NavigationState, now: number): NavigationUpdate {
  const { tracker, gpsSignal, hasArrived } = state;
  if (gpsSignal === 'lost' || now - tracker.pose.fix.at < gps.lostAfterS * 1000) {
    return { state, effects: [] };
  }
  return {
    state: { ...state, gpsSignal: 'lost', tracker: { ...tracker, isDepartureDue: !hasArrived } },
    effects: hasArrived ? [] : [{ type: 'gpsLost' }],
  };
}

/** The foreground and background providers both deliver fixes, so some repeat or come late. */
function isOutOfOrder(previousFix: LocationFix, fix: LocationFix): boolean {
  return fix.at <= previousFix.at && previousFix.at - fix.at < gps.maxReorderS * 1000;
}

function applyFix(state: NavigationState, fix: LocationFix, motion: Motion): NavigationState {
  const matched = locateVehicle(state, fix, motion);
  const pose = advancePose(state.tracker.pose, fix, motion);
  const uTurn = updateUTurn(matched, pose, motion);
  const hasUTurnBecomeDue = uTurn.phase === 'due' && state.uTurn.phase !== 'due';
  const located = hasUTurnBecomeDue ? beginUTurn(matched) : matched;
  const { tracker } = located;
  return {
    ...located,
    ...computeGuidance({ ...located, uTurn }, tracker.position.progressM, motion.uncertaintyM),
    uTurn,
    headingDeg: isFollowingRoute({ tracker, uTurn })
      ? tracker.position.bearingDeg
      : (pose.headingDeg ?? state.headingDeg),
    gpsSignal: fix.accuracyM > gps.weakAccuracyM ? 'weak' : 'good',
    tracker: {
      ...tracker,
      pose,
      inferredSpeedMps: inferSpeedMps(state.tracker, tracker, motion),
      secondsSinceRouteRequest: tracker.secondsSinceRouteRequest + motion.intervalS,
    },
  };
}

/** Clears the last announcement, and any progress that can have come from matching the wrong road. */
function beginUTurn(state: NavigationState): NavigationState {
  const { geometry, uTurn } = state;
  const tracker = { ...state.tracker, lastAnnouncement: null };
  return isInDeparture(uTurn, tracker.position.progressM)
    ? { ...state, nextStepIndex: 0, tracker: { ...tracker, position: getStartPosition(geometry) } }
    : { ...state, tracker };
}

function inferSpeedMps(previous: Tracker, current: Tracker, motion: Motion): number {
  if (motion.isMoving || !previous.isMatched || !current.isMatched) return 0;
  const rateMps = (current.position.progressM - previous.position.progressM) / motion.intervalS;
  const previousWeight = Math.exp(-motion.intervalS / THRESHOLDS.motion.speedSmoothingTimeS);
  return previousWeight * previous.inferredSpeedMps + (1 - previousWeight) * rateMps;
}

function updateUTurn(state: NavigationState, pose: Pose, motion: Motion): UTurn {
  const { geometry, tracker, uTurn } = state;
  if (state.hasArrived) return ROUTE_FOLLOWED;
  // A lane that the map lacks can lead to the start from any direction.
  if (uTurn.phase === 'none' && !tracker.hasJoinedRoute) return uTurn;
  const { position, isMatched } = tracker;
  const deviationS = tracker.deviation?.durationS ?? 0;
  return advanceUTurn(uTurn, { geometry, position, isMatched, deviationS, pose, motion });
}
