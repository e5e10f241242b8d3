import { getDistanceM, toPoint } from '@/core/geo/geometry';
import type { Location, RoadClosure } from '@/core/http/generated/types.gen';

import { containsLocation, type ClosedStretch } from './closures';
import { isFollowingRoute, type NavigationState, type RouteOrigin } from './navigationState';
import { getAngleDeg, getBearingDeg } from './routeGeometry';
import { THRESHOLDS } from './thresholds';

const { approachDistanceM, maxAheadAngleDeg } = THRESHOLDS.closure;

export interface ClosureScene {
  closures: RoadClosure[];
  /** The stops that the driver has yet to reach. */
  stops: { pickup?: Location; dropoff?: Location };
  /** Null without a route. */
  guidance: NavigationState | null;
  /** Null without a fix. */
  vehicle: RouteOrigin | null;
}

export interface ClosureWarning {
  closure: RoadClosure;
  /** `turnBack`: the vehicle is inside, and its route leads onward through the closure. */
  kind: 'turnBack' | 'inside' | 'ahead' | 'pickup' | 'dropoff';
  /** To the closure's edge: 0 from inside, and Infinity if it only covers a stop. */
  distanceM: number;
}

/** Returns a warning for each closure that concerns the driver, the nearest first. */
export function listClosureWarnings(
  scene: ClosureScene,
  stretches: ClosedStretch[],
  avoidedClosureId: string | undefined,
): ClosureWarning[] {
  const warnings = scene.closures.flatMap((closure) => {
    const stretch = stretches.find((candidate) => candidate.closure.id === closure.id);
    const routeWarning = stretch && scene.guidance && getRouteWarning(stretch, scene.guidance);
    const warning = findNearbyWarning(closure, scene, avoidedClosureId) ?? routeWarning;
    const isNear = warning && warning.distanceM <= approachDistanceM;
    return (isNear ? warning : (findStopWarning(closure, scene) ?? warning)) ?? [];
  });
  return warnings.sort((a, b) => a.distanceM - b.distanceM);
}

function getRouteWarning(
  { closure, entryM, exitM }: ClosedStretch,
  { progressM, geometry }: NavigationState,
): ClosureWarning {
  if (progressM < entryM) return { closure, kind: 'ahead', distanceM: entryM - progressM };
  const leadsThrough = entryM > 0 && exitM < geometry.lengthM;
  const isEntryNearer = progressM - entryM < exitM - progressM;
  return { closure, kind: leadsThrough && isEntryNearer ? 'turnBack' : 'inside', distanceM: 0 };
}

/** Judges by straight lines while the route does not say where the vehicle is going. */
function findNearbyWarning(
  closure: RoadClosure,
  { guidance, vehicle }: ClosureScene,
  avoidedClosureId: string | undefined,
): ClosureWarning | null {
  if (!vehicle || (guidance && isFollowingRoute(guidance))) return null;
  const isUTurnDue = guidance?.uTurn.phase === 'due';
  // Before a U-turn, a parked vehicle snaps to a route that it may be short of, and points against it.
  const { from, headingDeg } = isUTurnDue
    ? { from: guidance.tracker.pose.fix, headingDeg: guidance.headingDeg }
    : vehicle;
  const distanceM = getDistanceM(from, closure.location) - closure.radiusM;
  if (distanceM < 0) return { closure, kind: 'inside', distanceM: 0 };

  const bearingDeg = getBearingDeg(toPoint(from), toPoint(closure.location));
  const isApproached =
    distanceM <= approachDistanceM &&
    headingDeg !== null &&
    getAngleDeg(headingDeg, bearingDeg) <= maxAheadAngleDeg;
  const isUTurnCause = isUTurnDue && closure.id === avoidedClosureId;
  return isApproached || isUTurnCause ? { closure, kind: 'ahead', distanceM } : null;
}

function findStopWarning(closure: RoadClosure, { stops }: ClosureScene): ClosureWarning | null {
  const kind = (['pickup', 'dropoff'] as const).find(
    (name) => stops[name] && containsLocation(closure, stops[name]),
  );
  return kind ? { closure, kind, distanceM: Infinity } : null;
}
