import type { Location, RouteStep } from '@/core/http/generated/types.gen';

import type { Motion } from './motion';
import type { AnnouncementPhase, NavigationState, Tracker } from './navigationState';

const MIN_REROUTE_INTERVAL_S = 5;
const AHEAD_LEAD_TIME_S = 30;
const MIN_AHEAD_DISTANCE_M = 250;
/** The interval between fixes with the screen off. */
const MAX_FIX_INTERVAL_S = 5;
/** The time that an instruction takes to say. */
const SPEECH_DURATION_S = 3;
/** How far the vehicle can be ahead of its matched position. */
const POSITION_ERROR_M = 20;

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
  thenStep: RouteStep | null;
}

/** Fetch a new route. It repeats while the vehicle is off route, which retries a failed fetch. */
interface RerouteEffect {
  type: 'reroute';
  from: Location;
  headingDeg: number | null;
}

interface ArriveEffect {
  type: 'arrive';
}

export type NavigationEffect = DepartEffect | AnnounceEffect | RerouteEffect | ArriveEffect;

export interface NavigationUpdate {
  state: NavigationState;
  effects: NavigationEffect[];
}

/** Returns the effects that are due, with a state that records them so that none repeats. */
export function emitDueEffects(state: NavigationState, motion: Motion): NavigationUpdate {
  const { tracker, location, nextStep: step, nextStepDistanceM: distanceM } = state;
  if (state.isOffRoute && tracker.secondsSinceRouteRequest >= MIN_REROUTE_INTERVAL_S) {
    return emitEffect(
      state,
      { type: 'reroute', from: location, headingDeg: motion.headingDeg },
      { secondsSinceRouteRequest: 0, isDepartureDue: true },
    );
  }
  if (state.hasArrived && !tracker.arrivalLocation) {
    return emitEffect(
      state,
      { type: 'arrive' },
      { arrivalLocation: location, isDepartureDue: false },
    );
  }
  const phase = findDuePhase(state, motion);
  if (phase) {
    return emitEffect(
      state,
      { type: 'announce', phase, step, distanceM, thenStep: state.thenStep },
      { lastAnnouncement: { stepIndex: state.nextStepIndex, phase }, isDepartureDue: false },
    );
  }
  if (tracker.isDepartureDue && tracker.hasJoinedRoute && tracker.offRouteFixCount === 0) {
    return emitEffect(
      state,
      { type: 'depart', bearingDeg: state.headingDeg, step, distanceM },
      { isDepartureDue: false },
    );
  }
  return { state, effects: [] };
}

function emitEffect(
  state: NavigationState,
  effect: NavigationEffect,
  record: Partial<Tracker>,
): NavigationUpdate {
  return { state: { ...state, tracker: { ...state.tracker, ...record } }, effects: [effect] };
}

function findDuePhase(state: NavigationState, motion: Motion): AnnouncementPhase | null {
  const { lastAnnouncement, offRouteFixCount } = state.tracker;
  if (state.hasArrived || offRouteFixCount > 0) {
    return null;
  }
  const phase = getPhase(state, motion);
  const spokenPhase =
    lastAnnouncement?.stepIndex === state.nextStepIndex ? lastAnnouncement.phase : null;
  return spokenPhase === 'now' || spokenPhase === phase ? null : phase;
}

function getPhase(
  { nextStep, nextStepDistanceM }: NavigationState,
  { speedMps, intervalS }: Motion,
): AnnouncementPhase | null {
  const speechDistanceM = speedMps * SPEECH_DURATION_S;
  const nextFixDistanceM = speedMps * Math.min(intervalS || MAX_FIX_INTERVAL_S, MAX_FIX_INTERVAL_S);
  const availableDistanceM = nextStepDistanceM - POSITION_ERROR_M;
  // The instruction is due if waiting for one more fix would leave too little time to say it.
  if (availableDistanceM <= nextFixDistanceM + speechDistanceM) {
    return nextStep.maneuver === 'arrive' ? null : 'now';
  }
  const aheadDistanceM = Math.max(MIN_AHEAD_DISTANCE_M, speedMps * AHEAD_LEAD_TIME_S);
  const hasTimeToSpeakTwice = availableDistanceM > 2 * speechDistanceM;
  return nextStepDistanceM <= aheadDistanceM && hasTimeToSpeakTwice ? 'ahead' : null;
}
