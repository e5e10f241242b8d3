import { getDistanceM, ruler, toPoint } from '@/core/geo/geometry';
import type { Location, RoadClosure } from '@/core/http/generated/types.gen';

import { getBearingDeg, measurePath, type Segment } from './routeGeometry';

/** A stretch of a path that lies inside a closure, in metres along the path. */
export interface ClosedStretch {
  closure: RoadClosure;
  entryM: number;
  exitM: number;
}

/** A closure that affects a trip, and the part of the trip that it covers. */
export interface TripClosure {
  closure: RoadClosure;
  part: 'pickup' | 'route' | 'dropoff';
}

/** The stored list can outlive its closures while there is no signal. */
export function listActiveClosures(closures: RoadClosure[], now: number): RoadClosure[] {
  return closures.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
}

export function containsLocation(closure: RoadClosure, location: Location): boolean {
  return getDistanceM(closure.location, location) < closure.radiusM;
}

/** Returns the closures that contain either stop or cross `path`, each once, in driving order. */
export function findTripClosures(
  closures: RoadClosure[],
  trip: { pickup: Location; dropoff: Location; path: Location[] },
): TripClosure[] {
  const findAtStop = (part: 'pickup' | 'dropoff'): TripClosure[] =>
    closures
      .filter((closure) => containsLocation(closure, trip[part]))
      .map((closure) => ({ closure, part }));
  const [atPickup, atDropoff] = [findAtStop('pickup'), findAtStop('dropoff')];
  const stretches = findClosedStretches(measurePath(trip.path).segments, closures);
  const onRoute = stretches
    .filter(({ closure }) => !containsLocation(closure, trip.dropoff))
    .map(({ closure }): TripClosure => ({ closure, part: 'route' }));
  return [...atPickup, ...onRoute, ...atDropoff].filter(
    ({ closure }, index, all) => all.findIndex((other) => other.closure === closure) === index,
  );
}

/** Returns the stretches in driving order. A winding road can enter one closure several times. */
export function findClosedStretches(segments: Segment[], closures: RoadClosure[]): ClosedStretch[] {
  const stretches: ClosedStretch[] = [];
  for (const closure of closures) {
    for (const segment of segments) {
      const stretch = intersectSegment(segment, closure);
      if (!stretch) continue;
      const previous = stretches.at(-1);
      if (previous?.closure === closure && previous.exitM >= stretch.entryM) {
        previous.exitM = stretch.exitM;
      } else {
        stretches.push(stretch);
      }
    }
  }
  return stretches.sort((a, b) => a.entryM - b.entryM);
}

function intersectSegment(segment: Segment, closure: RoadClosure): ClosedStretch | null {
  const center = toPoint(closure.location);
  const centerDistanceM = ruler.distance(segment.start, center);
  const angle = ((getBearingDeg(segment.start, center) - segment.bearingDeg) * Math.PI) / 180;
  const offsetM = Math.abs(centerDistanceM * Math.sin(angle));
  if (offsetM >= closure.radiusM) return null;

  const chordMiddleM = segment.startM + centerDistanceM * Math.cos(angle);
  const halfChordM = Math.sqrt(closure.radiusM ** 2 - offsetM ** 2);
  const entryM = Math.max(chordMiddleM - halfChordM, segment.startM);
  const exitM = Math.min(chordMiddleM + halfChordM, segment.startM + segment.lengthM);
  return entryM < exitM ? { closure, entryM, exitM } : null;
}
