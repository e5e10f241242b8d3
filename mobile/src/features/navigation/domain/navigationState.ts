import { toLocation } from '@/core/geo/geometry';
import type { Location, Route } from '@/core/http/generated/types.gen';

import { computeGuidance, isAtRouteEnd, type Guidance } from './guidance';
import type { Pose } from './motion';
import {
  getStartPosition,
  measureRoute,
  type RouteGeometry,
  type RoutePosition,
} from './routeGeometry';
import { createUTurn, type UTurn } from './uTurn';

export type AnnouncementPhase = 'ahead' | 'now';

/** What advanceNavigation remembers between fixes. Screens have no use for it. */
export interface Tracker {
  position: RoutePosition;
  hasJoinedRoute: boolean;
  /** Whether the latest accepted fix gave `position`. */
  isMatched: boolean;
  /** How far the vehicle can have driven since it was at `position`. */
  reachM: number;
  /** The smoothed rate of progress while fixes report no movement. Noise can make it negative. */
  inferredSpeedMps: number;
  /** At the latest accepted fix. */
  pose: Pose;
  /** The time of the first of the latest fixes that all moved implausibly far. */
  jumpStartedAt: number | null;
  /** The nearest that the vehicle has been to the route's start. */
  minStartDistanceM: number;
  /** The latest fixes that were all unexpectedly away from the route. */
  deviation: { fixCount: number; durationS: number } | null;
  secondsSinceRouteRequest: number;
  /** The way to go has not been spoken since the route began or the vehicle left it. */
  isDepartureDue: boolean;
  lastAnnouncement: { stepIndex: number; phase: AnnouncementPhase } | null;
  arrivalLocation: Location | null;
}

/** Store the route, not this state: a new state finds its position from the first fix. */
export interface NavigationState extends Guidance {
  route: Route;
  /** Snapped to the route while the vehicle is on it, otherwise the fix itself. */
  location: Location;
  headingDeg: number;
  gpsSignal: 'good' | 'weak' | 'lost';
  uTurn: UTurn;
  isOffRoute: boolean;
  hasArrived: boolean;
  geometry: RouteGeometry;
  tracker: Tracker;
}

/** Returns the state for a new, rerouted or restored route, positioned at its start. */
export function createNavigationState(route: Route, pose: Pose): NavigationState {
  const geometry = measureRoute(route);
  const position = getStartPosition(geometry);
  const uTurn = createUTurn(geometry, pose);
  return {
    ...computeGuidance({ route, geometry, uTurn, nextStepIndex: 0 }, 0, 0),
    route,
    location: toLocation(position.point),
    headingDeg: uTurn.phase === 'due' ? (position.bearingDeg + 180) % 360 : position.bearingDeg,
    gpsSignal: 'good',
    uTurn,
    isOffRoute: false,
    hasArrived: isAtRouteEnd(geometry, 0, 0),
    geometry,
    tracker: {
      position,
      hasJoinedRoute: false,
      isMatched: false,
      reachM: 0,
      inferredSpeedMps: 0,
      pose,
      jumpStartedAt: null,
      minStartDistanceM: Infinity,
      deviation: null,
      secondsSinceRouteRequest: 0,
      isDepartureDue: true,
      lastAnnouncement: null,
      arrivalLocation: null,
    },
  };
}

/** Reports whether the vehicle is on the route and not known to point against it. */
export function isFollowingRoute({
  tracker,
  uTurn,
}: Pick<NavigationState, 'tracker' | 'uTurn'>): boolean {
  return tracker.isMatched && uTurn.phase !== 'due' && uTurn.opposedFixCount === 0;
}

export interface RouteOrigin {
  from: Location;
  headingDeg: number | null;
}

/** Returns where a new route should start. A matched position is free of the fix's sideways error. */
export function getRouteOrigin({ location, headingDeg, tracker }: NavigationState): RouteOrigin {
  return { from: location, headingDeg: tracker.pose.headingDeg === null ? null : headingDeg };
}
