import type { RouteStep } from '@/core/http/generated/types.gen';

import type { Motion } from './motion';
import {
  getRouteOrigin,
  isFollowingRoute,
  type AnnouncementPhase,
  type NavigationState,
  type RouteOrigin,
  type Tracker,
} from './navigationState';
import { THRESHOLDS } from './thresholds';

const { announcement, gps, offRoute } = THRESHOLDS;

/** Speak the way to go and the next maneuver, on starting a route or returning to it. */
export interface DepartEffect {
  type: 'depart';
  bearingDeg: number;
  step: RouteStep;
  distanceM: number;
}

/** Speak a maneuver. The `arrive` step has only the phase `ahead`; ArriveEffect follows it. */
export interface AnnounceEffect {
  type: 'announce';
  phase: AnnouncementPhase;
  step: RouteStep;
  distanceM: number;
  thenSteps: RouteStep[];
}

/** Fetch a new route. It repeats while the vehicle is off route, which retries a failed fetch. */
interface RerouteEffect extends RouteOrigin {
  type: 'reroute';
}

export type NavigationEffect =
  DepartEffect | AnnounceEffect | RerouteEffect | { type: 'arrive' } | { type: 'gpsLost' };

export interface NavigationUpdate {
  state: NavigationState;
  effects: NavigationEffect[];
}

/** Returns the effects that are due, with a state that records them so that none repeats. */
export function emitDueEffects(
  state: NavigationState,
  motion: Motion,
  now: number,
): NavigationUpdate {
  const { tracker } = state;
  const fixAgeS = Math.max(0, now - tracker.pose.fix.at) / 1000;
  const isUTurnDue = state.uTurn.phase === 'due' && !state.isOffRoute;
  // The vehicle cannot pass a U-turn, so one is spoken for as long as it is shown.
  if (fixAgeS > (isUTurnDue ? gps.lostAfterS : gps.maxEffectAgeS)) {
    return { state, effects: [] };
  }
  if (state.isOffRoute && tracker.secondsSinceRouteRequest >= offRoute.minRerouteIntervalS) {
    return emitEffect(
      state,
      { type: 'reroute', ...getRouteOrigin(state) },
      { secondsSinceRouteRequest: 0, isDepartureDue: true },
    );
  }
  if (state.hasArrived && !tracker.arrivalLocation) {
    return emitEffect(
      state,
      { type: 'arrive' },
      { arrivalLocation: state.location, isDepartureDue: false },
    );
  }
  // The vehicle has driven on since the fix was taken, possibly past the maneuver.
  const distanceM = state.nextStepDistanceM - motion.speedMps * fixAgeS;
  const isStepAhead = !tracker.deviation && distanceM >= -announcement.positionErrorM;
  return !state.hasArrived && (isStepAhead || isUTurnDue)
    ? emitDueInstruction(state, motion, Math.max(0, distanceM))
    : { state, effects: [] };
}

function emitDueInstruction(
  state: NavigationState,
  motion: Motion,
  distanceM: number,
): NavigationUpdate {
  const { tracker, nextStep: step, nextStepIndex: stepIndex, uTurn } = state;
  const { lastAnnouncement } = tracker;
  const phase = getPhase(step, distanceM, motion);
  const spokenPhase = lastAnnouncement?.stepIndex === stepIndex ? lastAnnouncement.phase : null;
  if (phase && phase !== spokenPhase && spokenPhase !== 'now') {
    const thenSteps = phase === 'now' ? listStepsAfterTurn(state, motion) : state.thenSteps;
    return emitEffect(
      state,
      { type: 'announce', phase, step, distanceM, thenSteps },
      { lastAnnouncement: { stepIndex, phase }, isDepartureDue: uTurn.phase === 'due' },
    );
  }
  if (tracker.isDepartureDue && isFollowingRoute(state)) {
    return emitEffect(
      state,
      { type: 'depart', bearingDeg: state.headingDeg, step, distanceM },
      { isDepartureDue: false },
    );
  }
  return { state, effects: [] };
}

function listStepsAfterTurn(state: NavigationState, { speedMps }: Motion): RouteStep[] {
  const { geometry, nextStepIndex, thenSteps, uTurn } = state;
  const [turn, following] = geometry.steps.slice(nextStepIndex, nextStepIndex + 2);
  if (thenSteps.length > 0 || uTurn.phase === 'due' || !turn || !following) return thenSteps;
  const isSoon = following.progressM - turn.endM <= speedMps * announcement.thenLeadTimeS;
  return isSoon ? [following.step] : [];
}

function emitEffect(
  state: NavigationState,
  effect: NavigationEffect,
  record: Partial<Tracker>,
): NavigationUpdate {
  return { state: { ...state, tracker: { ...state.tracker, ...record } }, effects: [effect] };
}

function getPhase(step: RouteStep, distanceM: number, motion: Motion): AnnouncementPhase | null {
  const { speedMps, intervalS, uncertaintyM } = motion;
  const { maxFixIntervalS, minAheadDistanceM, aheadLeadTimeS } = announcement;
  const speechDistanceM = speedMps * announcement.speechDurationS;
  const nextFixDistanceM = speedMps * Math.min(intervalS || maxFixIntervalS, maxFixIntervalS);
  const availableDistanceM = distanceM - announcement.positionErrorM - uncertaintyM;
  // The instruction is due if waiting for one more fix would leave too little time to say it.
  if (availableDistanceM <= nextFixDistanceM + speechDistanceM) {
    return step.maneuver === 'arrive' ? null : 'now';
  }
  const aheadDistanceM = Math.max(minAheadDistanceM, speedMps * aheadLeadTimeS) + uncertaintyM;
  const hasTimeToSpeakTwice = availableDistanceM > 2 * speechDistanceM;
  return distanceM <= aheadDistanceM && hasTimeToSpeakTwice ? 'ahead' : null;
}
