import { getDistanceM, ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';

import { emitDueEffects, type NavigationUpdate } from './effects';
import { matchToRoute, OFF_ROUTE_DISTANCE_M, type RoutePosition } from './matching';
import { estimateMotion, isJump, type Motion } from './motion';
import {
  computeGuidance,
  isAtRouteEnd,
  type NavigationState,
  type Tracker,
} from './navigationState';

const MAX_ACCURACY_M = 30;
const OFF_ROUTE_FIX_COUNT = 3;
const MAX_SPIKE_COUNT = 2;
/** A fix older than the last by more than this means that the clock was set back. */
const MAX_FIX_DELAY_MS = 60_000;
/** The server starts a route at a road up to this far from the vehicle. */
const MAX_START_DISTANCE_M = 500;
/** After arriving, the driver may move this far to park or find the passenger without a reroute. */
const ARRIVAL_AREA_RADIUS_M = 200;

/** Applies one fix. The caller performs the returned effects. */
export function advanceNavigation(state: NavigationState, fix: LocationFix): NavigationUpdate {
  const { tracker } = state;
  if (isOutOfOrder(tracker, fix)) {
    return { state, effects: [] };
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return { state: { ...state, isGpsWeak: true }, effects: [] };
  }
  const previousFix = tracker.lastFix ?? fix;
  const jump = isJump(previousFix, fix) ? { fix, count: (tracker.jump?.count ?? 0) + 1 } : null;
  if (jump && !confirmsJump(tracker.jump, fix)) {
    return { state: { ...state, tracker: { ...tracker, jump } }, effects: [] };
  }

  const motion = estimateMotion(previousFix, fix);
  const accepted: NavigationState = {
    ...state,
    isGpsWeak: false,
    tracker: {
      ...tracker,
      lastFix: fix,
      jump,
      reachM: tracker.reachM + motion.maxTravelM,
      secondsSinceRouteRequest: tracker.secondsSinceRouteRequest + motion.intervalS,
    },
  };
  const position = findPosition(accepted, fix, motion);
  const moved = position
    ? applyPosition(accepted, position)
    : applyUnmatchedFix(accepted, fix, motion);
  return emitDueEffects(moved, motion);
}

/** The foreground and background providers both deliver fixes, so some repeat or come late. */
function isOutOfOrder({ lastFix }: Tracker, fix: LocationFix): boolean {
  return lastFix !== null && fix.at <= lastFix.at && lastFix.at - fix.at < MAX_FIX_DELAY_MS;
}

/**
 * One jump is a GPS spike. The vehicle really moved if the next fix agrees with it, or if the jumps
 * continue, as they do when the provider reports no speed.
 */
function confirmsJump(jump: Tracker['jump'], fix: LocationFix): boolean {
  return jump !== null && (jump.count >= MAX_SPIKE_COUNT || !isJump(jump.fix, fix));
}

function findPosition(
  { geometry, tracker }: NavigationState,
  fix: LocationFix,
  motion: Motion,
): RoutePosition | null {
  const query = {
    point: toPoint(fix),
    motion,
    lastPosition: tracker.position,
    reachM: tracker.reachM,
  };
  const position = matchToRoute(geometry, query);
  if (position || tracker.hasJoinedRoute) {
    return position;
  }
  // After an app restart the vehicle can be anywhere on the route.
  return matchToRoute(geometry, { ...query, reachM: Infinity });
}

function applyPosition(state: NavigationState, position: RoutePosition): NavigationState {
  return {
    ...state,
    ...computeGuidance(state, position.progressM),
    location: toLocation(position.point),
    headingDeg: position.bearingDeg,
    isOffRoute: false,
    hasArrived: isAtRouteEnd(state.geometry, position.progressM),
    tracker: { ...state.tracker, position, hasJoinedRoute: true, reachM: 0, offRouteFixCount: 0 },
  };
}

function applyUnmatchedFix(
  state: NavigationState,
  fix: LocationFix,
  motion: Motion,
): NavigationState {
  const { geometry, tracker } = state;
  const startDistanceM = ruler.distance(toPoint(fix), geometry.start);
  const isExpected = isExpectedOffRoad(tracker, fix, startDistanceM);
  const offRouteFixCount = isExpected ? 0 : tracker.offRouteFixCount + 1;
  return {
    ...state,
    location: { lat: fix.lat, lng: fix.lng },
    headingDeg: motion.headingDeg ?? state.headingDeg,
    isOffRoute: offRouteFixCount >= OFF_ROUTE_FIX_COUNT,
    hasArrived: isExpected && isAtRouteEnd(geometry, tracker.position.progressM),
    tracker: {
      ...tracker,
      offRouteFixCount,
      minStartDistanceM: Math.min(tracker.minStartDistanceM, startDistanceM),
    },
  };
}

/**
 * Trips begin and end in yards and lanes that the map lacks. A reroute from there would return the
 * same route, so the vehicle is not off route while it nears the start or stays near its arrival.
 */
function isExpectedOffRoad(tracker: Tracker, fix: LocationFix, startDistanceM: number): boolean {
  if (tracker.arrivalLocation) {
    return getDistanceM(tracker.arrivalLocation, fix) <= ARRIVAL_AREA_RADIUS_M;
  }
  const approachDistanceM = Math.min(tracker.minStartDistanceM, MAX_START_DISTANCE_M);
  return !tracker.hasJoinedRoute && startDistanceM <= approachDistanceM + OFF_ROUTE_DISTANCE_M;
}
