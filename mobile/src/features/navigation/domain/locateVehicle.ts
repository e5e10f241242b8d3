import { getDistanceM, ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';

import { isOpposed } from './direction';
import { isAtRouteEnd } from './guidance';
import { matchAhead, matchBehind, matchToRoute, smoothPosition, type MatchQuery } from './matching';
import type { Motion } from './motion';
import type { NavigationState, Tracker } from './navigationState';
import type { RoutePosition } from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { isWithinTurningDistance } from './uTurn';

const { arrival, matching, offRoute } = THRESHOLDS;

/** Places the vehicle on the route or beside it, and decides whether it is off route or has arrived. */
export function locateVehicle(
  state: NavigationState,
  fix: LocationFix,
  motion: Motion,
): NavigationState {
  const { geometry, tracker } = state;
  const reachM = tracker.reachM + motion.maxTravelM;
  const query = { point: toPoint(fix), motion, lastPosition: tracker.position, reachM };
  const position = findPosition(state, query);
  if (position) return applyPosition(state, position, motion);

  const unmatched = applyUnmatchedFix({ ...state, tracker: { ...tracker, reachM } }, fix, motion);
  const earlierPosition = unmatched.isOffRoute ? matchBehind(geometry, query) : null;
  return earlierPosition
    ? applyPosition({ ...state, nextStepIndex: 0 }, earlierPosition, motion)
    : unmatched;
}

function findPosition(state: NavigationState, query: MatchQuery): RoutePosition | null {
  const { geometry, tracker, uTurn } = state;
  // After an app restart the vehicle can be anywhere on the route.
  const position =
    uTurn.phase === 'none'
      ? (matchToRoute(geometry, query) ??
        (tracker.hasJoinedRoute ? null : matchToRoute(geometry, { ...query, reachM: Infinity })))
      : matchTurningVehicle(state, query);
  return position && smoothPosition(geometry, query, position);
}

/** A vehicle that turns round comes back to where it left the route, unless it goes another way. */
function matchTurningVehicle(state: NavigationState, query: MatchQuery): RoutePosition | null {
  const { geometry, tracker, uTurn } = state;
  const { headingDeg, maxTravelM, hasPassedHairpin } = query.motion;
  const isDue = uTurn.phase === 'due';
  if (isDue && hasPassedHairpin) return null;

  // Before the turn, the heading would favour a later part of the route over the vehicle's own road.
  const motion = isDue ? { ...query.motion, headingDeg: null } : query.motion;
  // Without a heading, matchAhead cannot find a vehicle that has joined the route farther on.
  const reachM = headingDeg === null ? query.reachM : maxTravelM;
  const position =
    matchToRoute(geometry, { ...query, motion, reachM }) ??
    (tracker.hasJoinedRoute
      ? null
      : matchToRoute(geometry, { ...query, motion, reachM: THRESHOLDS.uTurn.maxDistanceM }));
  if (!position) return matchAhead(geometry, query);
  return isOpposed(headingDeg, position.bearingDeg) ? null : position;
}

function applyPosition(
  state: NavigationState,
  position: RoutePosition,
  { uncertaintyM }: Motion,
): NavigationState {
  return {
    ...state,
    location: toLocation(position.point),
    isOffRoute: false,
    // An uncertain fix can move progress back, which does not undo an arrival.
    hasArrived: isAtRouteEnd(
      state.geometry,
      position.progressM,
      state.hasArrived ? arrival.areaRadiusM : uncertaintyM,
    ),
    tracker: {
      ...state.tracker,
      position,
      hasJoinedRoute: true,
      isMatched: true,
      reachM: 0,
      deviation: null,
    },
  };
}

function applyUnmatchedFix(
  state: NavigationState,
  fix: LocationFix,
  motion: Motion,
): NavigationState {
  const { geometry, tracker } = state;
  const startDistanceM = ruler.distance(toPoint(fix), geometry.start);
  const isExpected = isExpectedOffRoad(state, fix, motion, startDistanceM);
  const deviation = isExpected ? null : extendDeviation(tracker.deviation, motion);
  return {
    ...state,
    location: { lat: fix.lat, lng: fix.lng },
    isOffRoute:
      deviation !== null &&
      deviation.fixCount >= offRoute.minFixCount &&
      deviation.durationS >= offRoute.minDurationS,
    hasArrived: isExpected && state.hasArrived,
    tracker: {
      ...tracker,
      isMatched: false,
      deviation,
      minStartDistanceM: Math.min(tracker.minStartDistanceM, startDistanceM),
    },
  };
}

function extendDeviation(deviation: Tracker['deviation'], motion: Motion): Tracker['deviation'] {
  if (!deviation) return { fixCount: 1, durationS: 0 };
  return { fixCount: deviation.fixCount + 1, durationS: deviation.durationS + motion.intervalS };
}

/**
 * Trips begin and end in yards and lanes that the map lacks, and a U-turn needs a place to turn. A
 * reroute from any of these would return the same route.
 */
function isExpectedOffRoad(
  { tracker, uTurn }: NavigationState,
  fix: LocationFix,
  motion: Motion,
  startDistanceM: number,
): boolean {
  if (tracker.arrivalLocation) {
    return getDistanceM(tracker.arrivalLocation, fix) <= arrival.areaRadiusM;
  }
  if (uTurn.phase !== 'none') {
    return isWithinTurningDistance(startDistanceM, motion);
  }
  const approachDistanceM = Math.min(tracker.minStartDistanceM, offRoute.maxStartDistanceM);
  return !tracker.hasJoinedRoute && startDistanceM <= approachDistanceM + matching.maxOffsetM;
}
