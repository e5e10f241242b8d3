import { toLocation } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';
import type { Location, Route, RouteStep } from '@/core/http/generated/types.gen';

import type { RoutePosition } from './matching';
import {
  getBearingDeg,
  getPointOnSegment,
  measureRoute,
  type MeasuredStep,
  type RouteGeometry,
} from './routeGeometry';

const ARRIVAL_DISTANCE_M = 30;
/** A step that follows another within this distance is shown and spoken with it. */
const THEN_DISTANCE_M = 100;
/** A maneuver stays the next step until it is this far behind, since progress can run ahead. */
const STEP_PASSED_DISTANCE_M = 5;

/** What follows from the vehicle's progress along the route. */
export interface Guidance {
  progressM: number;
  /** The coming maneuver. It is never `depart`, and stays `arrive` at the end. */
  nextStep: RouteStep;
  nextStepIndex: number;
  nextStepDistanceM: number;
  /** The maneuver after `nextStep`, if it follows closely. */
  thenStep: RouteStep | null;
  remainingDistanceM: number;
  remainingDurationMin: number;
}

export type AnnouncementPhase = 'ahead' | 'now';

/** What advanceNavigation remembers between fixes. Screens have no use for it. */
export interface Tracker {
  position: RoutePosition;
  hasJoinedRoute: boolean;
  /** How far the vehicle can have driven since it was at `position`. */
  reachM: number;
  lastFix: LocationFix | null;
  /** The latest fix, if it moved implausibly far, and how many in a row have done so. */
  jump: { fix: LocationFix; count: number } | null;
  /** The nearest that the vehicle has been to the route's start. */
  minStartDistanceM: number;
  offRouteFixCount: number;
  secondsSinceRouteRequest: number;
  /** Nothing has been spoken since the route began or the vehicle left it. */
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
  /** The latest fix was too inaccurate to use. */
  isGpsWeak: boolean;
  isOffRoute: boolean;
  hasArrived: boolean;
  geometry: RouteGeometry;
  tracker: Tracker;
}

/** Returns the state for a new, rerouted or restored route, positioned at its start. */
export function createNavigationState(route: Route): NavigationState {
  const geometry = measureRoute(route);
  const bearingDeg = geometry.segments[0]?.bearingDeg ?? 0;
  return {
    ...computeGuidance({ route, geometry, nextStepIndex: 1 }, 0),
    route,
    location: toLocation(geometry.start),
    headingDeg: bearingDeg,
    isGpsWeak: false,
    isOffRoute: false,
    hasArrived: isAtRouteEnd(geometry, 0),
    geometry,
    tracker: {
      position: { point: geometry.start, segmentIndex: 0, progressM: 0, bearingDeg },
      hasJoinedRoute: false,
      reachM: 0,
      lastFix: null,
      jump: null,
      minStartDistanceM: Infinity,
      offRouteFixCount: 0,
      secondsSinceRouteRequest: 0,
      isDepartureDue: true,
      lastAnnouncement: null,
      arrivalLocation: null,
    },
  };
}

/** Returns the bearing from the vehicle to the point `distanceM` farther along the route. */
export function getBearingAheadDeg(
  { geometry, tracker }: NavigationState,
  distanceM: number,
): number {
  const { point, progressM, segmentIndex, bearingDeg } = tracker.position;
  const targetM = progressM + distanceM;
  let index = segmentIndex;
  while ((geometry.segments[index + 1]?.startM ?? Infinity) < targetM) {
    index++;
  }
  const segment = geometry.segments[index];
  return segment ? getBearingDeg(point, getPointOnSegment(segment, targetM)) : bearingDeg;
}

export function isAtRouteEnd(geometry: RouteGeometry, progressM: number): boolean {
  return geometry.lengthM - progressM <= ARRIVAL_DISTANCE_M;
}

export function computeGuidance(
  state: Pick<NavigationState, 'route' | 'geometry' | 'nextStepIndex'>,
  progressM: number,
): Guidance {
  const { route, geometry } = state;
  const next = findNextStep(geometry, state.nextStepIndex, progressM);
  const remainingDistanceM = geometry.lengthM - progressM;
  const remainingFraction = geometry.lengthM > 0 ? remainingDistanceM / geometry.lengthM : 0;
  return {
    progressM,
    nextStep: next.step,
    nextStepIndex: next.index,
    nextStepDistanceM: Math.max(0, next.progressM - progressM),
    thenStep: findThenStep(geometry, next.index),
    remainingDistanceM,
    remainingDurationMin: route.durationMin * remainingFraction,
  };
}

function findNextStep(geometry: RouteGeometry, minIndex: number, progressM: number): MeasuredStep {
  let index = minIndex;
  while ((geometry.steps[index]?.progressM ?? Infinity) + STEP_PASSED_DISTANCE_M < progressM) {
    index++;
  }
  return geometry.steps[index] ?? geometry.arrival;
}

function findThenStep(geometry: RouteGeometry, stepIndex: number): RouteStep | null {
  const [first, second] = geometry.steps.slice(stepIndex, stepIndex + 2);
  const isClose = first && second && second.progressM - first.progressM <= THEN_DISTANCE_M;
  return isClose ? second.step : null;
}
