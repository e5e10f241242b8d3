import { toLocation } from '@/core/geo/geometry';
import type { RoadClosure } from '@/core/http/generated/types.gen';

import { findClosedStretches, type ClosedStretch } from './closures';
import { listClosureWarnings, type ClosureScene, type ClosureWarning } from './closureWarnings';
import { isFollowingRoute, type RouteOrigin } from './navigationState';
import { movePosition } from './routeGeometry';
import { THRESHOLDS } from './thresholds';

/** The current route avoids a closure that lay ahead on the previous one. */
export interface Diversion {
  closure: RoadClosure;
  addedMin: number;
}

export type ClosureEffect =
  ({ type: 'closure' } & ClosureWarning) | ({ type: 'diversion' } & Diversion);

/** Compares the closures with the route on the phone, so it needs neither signal nor a diversion. */
export interface ClosureWatch {
  /** The most urgent warning. */
  warning: ClosureWarning | null;
  diversion: Diversion | null;
  /** The stretches of the route that are closed and not yet behind the vehicle. */
  stretches: ClosedStretch[];
  scene: ClosureScene | null;
  /** The most urgent stage that was spoken, by closure ID. */
  spokenStages: Record<string, number>;
}

export const INITIAL_CLOSURE_WATCH: ClosureWatch = {
  warning: null,
  diversion: null,
  stretches: [],
  scene: null,
  spokenStages: {},
};

/** A closure is spoken once in each stage. */
const STAGES = { unspoken: 0, known: 1, near: 2, entered: 3 };

/** Runs after each change of the scene. The caller speaks the returned effects. */
export function advanceClosureWatch(
  watch: ClosureWatch,
  scene: ClosureScene,
): { watch: ClosureWatch; effects: ClosureEffect[] } {
  const stretches = listRemainingStretches(watch, scene);
  const isNewRoute = scene.guidance?.route !== watch.scene?.guidance?.route;
  const diversion = isNewRoute ? findDiversion(watch, scene, stretches) : watch.diversion;
  const warnings = listClosureWarnings(scene, stretches, diversion?.closure.id);

  const effects: ClosureEffect[] = [];
  const spokenStages = { ...watch.spokenStages };
  for (const warning of warnings) {
    if (getStage(warning) > (spokenStages[warning.closure.id] ?? STAGES.unspoken)) {
      spokenStages[warning.closure.id] = getStage(warning);
      effects.push({ type: 'closure', ...warning });
    }
  }
  if (isNewRoute && diversion) effects.push({ type: 'diversion', ...diversion });
  return {
    watch: { warning: warnings[0] ?? null, diversion, stretches, scene, spokenStages },
    effects,
  };
}

/**
 * Returns where the next route should start, or null until a fresh fix tells. It is short of a
 * closure that the vehicle has only just entered: GPS error may have put it inside, beyond a
 * junction that it never reached.
 */
export function getDiversionOrigin(
  { scene, warning, stretches }: ClosureWatch,
  now: number,
): RouteOrigin | null {
  if (!scene?.guidance) return scene?.vehicle ?? null;
  const { geometry, tracker, progressM } = scene.guidance;
  const { fix, headingDeg } = tracker.pose;
  const fixAgeS = (now - fix.at) / 1000;
  if (fixAgeS > THRESHOLDS.gps.maxEffectAgeS) return null;
  if (!isFollowingRoute(scene.guidance) || warning?.kind === 'inside') return scene.vehicle;

  const { entryMarginM, responseTimeS } = THRESHOLDS.closure;
  const entryM = stretches[0]?.entryM ?? Infinity;
  const originM = Math.min(
    progressM + fix.speedMps * (fixAgeS + responseTimeS),
    entryM - entryMarginM,
  );
  const { point, bearingDeg } = movePosition(geometry.segments, tracker.position, originM);
  return { from: toLocation(point), headingDeg: headingDeg === null ? null : bearingDeg };
}

/** Walks the whole route only when it or the closures have changed. */
function listRemainingStretches(
  { scene: previous, stretches: knownStretches }: ClosureWatch,
  { guidance, closures }: ClosureScene,
): ClosedStretch[] {
  if (!guidance) return [];
  const isUnchanged =
    guidance.route === previous?.guidance?.route &&
    closures.length === previous.closures.length &&
    closures.every((closure) => previous.closures.includes(closure));
  const stretches = isUnchanged
    ? knownStretches
    : findClosedStretches(guidance.geometry.segments, closures);
  return stretches.filter(({ exitM }) => exitM > guidance.progressM);
}

function findDiversion(
  watch: ClosureWatch,
  { guidance, closures }: ClosureScene,
  stretches: ClosedStretch[],
): Diversion | null {
  // A stretch at the very start of a route leads out of its closure.
  const entersClosure = (candidates: ClosedStretch[], { id }: RoadClosure): boolean =>
    candidates.some(({ closure, entryM }) => closure.id === id && entryM > 0);
  const closure = closures.find(
    (candidate) =>
      entersClosure(watch.stretches, candidate) && !entersClosure(stretches, candidate),
  );
  const previousGuidance = watch.scene?.guidance;
  if (!closure || !guidance || !previousGuidance) return null;
  const addedMin = guidance.remainingDurationMin - previousGuidance.remainingDurationMin;
  return { closure, addedMin: Math.max(0, Math.round(addedMin)) };
}

function getStage({ distanceM }: ClosureWarning): number {
  if (distanceM === 0) return STAGES.entered;
  return distanceM <= THRESHOLDS.closure.approachDistanceM ? STAGES.near : STAGES.known;
}
