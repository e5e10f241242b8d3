import { getDistanceM } from '@/core/geo/geometry';
import type { Location, Route, RouteStep } from '@/core/http/generated/types.gen';

import { getErrorM } from './motion';
import type { MeasuredStep, RouteGeometry } from './routeGeometry';
import { THRESHOLDS } from './thresholds';
import { createUTurnStep, startsWithUTurn, type UTurn } from './uTurn';

const { announcement, arrival } = THRESHOLDS;

/** What follows from the vehicle's progress along the route. */
export interface Guidance {
  progressM: number;
  /** The coming maneuver. It is never `depart`, and stays `arrive` at the end. */
  nextStep: RouteStep;
  /** 0 for the U-turn that leads onto the route. */
  nextStepIndex: number;
  nextStepDistanceM: number;
  /** The maneuvers that closely follow `nextStep`. */
  thenSteps: RouteStep[];
  remainingDistanceM: number;
  remainingDurationMin: number;
}

interface GuidanceInput {
  route: Route;
  geometry: RouteGeometry;
  uTurn: UTurn;
  /** No earlier step becomes the next one again. */
  nextStepIndex: number;
}

export function computeGuidance(
  { route, geometry, uTurn, nextStepIndex }: GuidanceInput,
  progressM: number,
  uncertaintyM: number,
): Guidance {
  const routeSteps = listComingSteps(geometry, nextStepIndex, progressM);
  const [next = geometry.arrival, ...laterSteps] =
    uTurn.phase === 'due' ? [createUTurnStep(geometry), ...routeSteps] : routeSteps;
  const thenDistanceM = announcement.thenDistanceM + getErrorM({ uncertaintyM });
  const remainingDistanceM = geometry.lengthM - progressM;
  const remainingFraction = geometry.lengthM > 0 ? remainingDistanceM / geometry.lengthM : 0;
  return {
    progressM,
    nextStep: next.step,
    nextStepIndex: next.index,
    nextStepDistanceM: Math.max(0, next.progressM - progressM),
    thenSteps: laterSteps
      .slice(0, announcement.maxThenStepCount)
      .filter((later) => later.progressM - next.endM <= thenDistanceM)
      .map(({ step }) => step),
    remainingDistanceM,
    remainingDurationMin: route.durationMin * remainingFraction,
  };
}

export function isAtRouteEnd(
  { lengthM }: RouteGeometry,
  progressM: number,
  uncertaintyM: number,
): boolean {
  return lengthM - progressM <= arrival.distanceM + uncertaintyM;
}

/** Returns the vehicle's distance from a stop that the route does not reach, and otherwise null. */
export function getRoadlessDistanceM(
  { geometry, location }: { geometry: RouteGeometry; location: Location },
  stop: Location,
): number | null {
  const distanceM = getDistanceM(location, stop);
  const nearestM = Math.min(distanceM, getDistanceM(geometry.arrival.step, stop));
  return nearestM > arrival.maxRoadDistanceM ? distanceM : null;
}

/** Omits the departure and the initial U-turn, which depends on heading and not on progress. */
function listComingSteps(
  geometry: RouteGeometry,
  minIndex: number,
  progressM: number,
): MeasuredStep[] {
  let index = Math.max(minIndex, startsWithUTurn(geometry) ? 2 : 1);
  while ((geometry.steps[index]?.endM ?? Infinity) + announcement.passedDistanceM < progressM) {
    index++;
  }
  return geometry.steps.slice(index, index + 1 + announcement.maxThenStepCount);
}
