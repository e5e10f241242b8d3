import polyline from '@mapbox/polyline';

import { ruler, toLocation, toPoint, TOWN_CENTER, type Point } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';
import type { Maneuver, RoadClosure, Route } from '@/core/http/generated/types.gen';

import { advanceNavigation, startNavigation } from '../advanceNavigation';
import type { NavigationEffect } from '../effects';
import type { NavigationState } from '../navigationState';
import { getBearingDeg } from '../routeGeometry';

/** Metres east and north of the town centre, and the maneuver there, if any. */
export type Waypoint = [eastM: number, northM: number, maneuver?: Maneuver];

export interface DriveResult {
  state: NavigationState;
  effects: (NavigationEffect & { timeS: number })[];
}

export const SPEED_MPS = 8;

export function locateWaypoint([eastM, northM]: Waypoint): Point {
  return ruler.offset(toPoint(TOWN_CENTER), eastM, northM);
}

/** Returns a route that takes 10 minutes. */
export function createRoute(...waypoints: Waypoint[]): Route {
  const points = waypoints.map(locateWaypoint);
  const steps = waypoints.flatMap((waypoint, polylineIndex) => {
    const [, , maneuver] = waypoint;
    const location = toLocation(locateWaypoint(waypoint));
    return maneuver
      ? { ...location, maneuver, polylineIndex, text: '', roadName: '', distanceM: 0 }
      : [];
  });
  return {
    polyline: polyline.encode(points.map(([lng, lat]) => [lat, lng])),
    distanceKm: ruler.lineDistance(points) / 1000,
    durationMin: 10,
    steps,
  };
}

export function createClosure(center: Waypoint, radiusM: number): RoadClosure {
  return {
    id: `closure at ${center.join()}`,
    location: toLocation(locateWaypoint(center)),
    radiusM,
    label: 'Flood at the bridge',
    expiresAt: '2100-01-01T00:00:00Z',
  };
}

export function createParkedFix(waypoint: Waypoint, timeS: number): LocationFix {
  const location = toLocation(locateWaypoint(waypoint));
  return {
    ...location,
    at: timeS * 1000,
    accuracyM: 10,
    speedMps: 0,
    headingDeg: null,
    isMocked: false,
  };
}

/** Returns exact fixes of a vehicle that drives through the waypoints from time 0. */
export function createFixes(intervalS: number, ...waypoints: Waypoint[]): LocationFix[] {
  const line = waypoints.map(locateWaypoint);
  const fixCount = Math.ceil((ruler.lineDistance(line) - 1) / SPEED_MPS / intervalS) + 1;
  return Array.from({ length: fixCount }, (_, index) => {
    const distanceM = Math.min(index * intervalS * SPEED_MPS, ruler.lineDistance(line));
    return {
      ...createParkedFix([0, 0], index * intervalS),
      ...toLocation(ruler.along(line, distanceM)),
      speedMps: SPEED_MPS,
      headingDeg: getBearingDeg(ruler.along(line, distanceM - 1), ruler.along(line, distanceM + 1)),
    };
  });
}

export function offsetFix(fix: LocationFix, eastM: number, northM: number): LocationFix {
  return { ...fix, ...toLocation(ruler.offset(toPoint(fix), eastM, northM)) };
}

export function removeVelocity(fix: LocationFix): LocationFix {
  return { ...fix, speedMps: 0, headingDeg: null };
}

/** Starts navigation at the first fix, and applies each fix at the time that it was taken. */
export function driveRoute(
  route: Route,
  [firstFix, ...laterFixes]: LocationFix[],
  headingDeg: number | null = null,
): DriveResult {
  if (!firstFix) throw new Error('driveRoute needs at least one fix');
  let update = startNavigation(route, { fix: firstFix, headingDeg, track: [] }, firstFix.at);
  const effects = update.effects.map((effect) => ({ ...effect, timeS: firstFix.at / 1000 }));
  for (const fix of laterFixes) {
    update = advanceNavigation(update.state, fix, fix.at);
    effects.push(...update.effects.map((effect) => ({ ...effect, timeS: fix.at / 1000 })));
  }
  return { state: update.state, effects };
}

/** Returns texts such as "now left then right" and "reroute". */
export function describeEffects({ effects }: DriveResult): string[] {
  return effects.map((effect) => {
    if (effect.type !== 'announce') {
      return effect.type;
    }
    const maneuvers = [effect.step, ...effect.thenSteps].map(({ maneuver }) => maneuver);
    return `${effect.phase} ${maneuvers.join(' then ')}`;
  });
}

export function listRerouteTimesS({ effects }: DriveResult): number[] {
  return effects.filter(({ type }) => type === 'reroute').map(({ timeS }) => timeS);
}

/** 1.8 km: north, a right turn, east, a left turn, north. */
export const TWO_TURN_WAYPOINTS: Waypoint[] = [
  [0, 0, 'depart'],
  [0, 600, 'right'],
  [600, 600, 'left'],
  [600, 1200, 'arrive'],
];
export const TWO_TURN_ROUTE = createRoute(...TWO_TURN_WAYPOINTS);
