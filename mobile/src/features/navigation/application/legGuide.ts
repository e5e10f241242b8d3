import { createStore, type StoreApi } from 'zustand';

import type { LocationFix } from '@/core/geo/locationFix';
import type { Location, RoadClosure, Route } from '@/core/http/generated/types.gen';
import type { ServerClock } from '@/core/time/serverClock';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import { advanceNavigation, checkGpsSignal, startNavigation } from '../domain/advanceNavigation';
import type { ClosureWarning } from '../domain/closureWarnings';
import {
  advanceClosureWatch,
  getDiversionOrigin,
  INITIAL_CLOSURE_WATCH,
  type Diversion,
} from '../domain/closureWatch';
import type { NavigationUpdate } from '../domain/effects';
import { getRoadlessDistanceM } from '../domain/guidance';
import { estimateHeadingDeg, isDriving, type Pose } from '../domain/motion';
import { getRouteOrigin, type NavigationState, type RouteOrigin } from '../domain/navigationState';
import { THRESHOLDS } from '../domain/thresholds';
import type { Itinerary, Leg } from './itinerary';
import type { SpokenEffect } from './spokenEffects';
import type { VoiceGuidance } from './voiceGuidance';

/** The state of the active leg. */
export interface LegState {
  /** Null until there is an active leg, a route for it and a fix. */
  guidance: NavigationState | null;
  /** The nearest point by road to the current stop, also during the wait at the pickup. */
  roadEnd: Location | null;
  closureWarning: ClosureWarning | null;
  /** A closure lies on the rest of the route. */
  isRouteClosed: boolean;
  diversion: Diversion | null;
  isFetchingRoute: boolean;
  /** The first route failed, or rerouting keeps failing. It stays true during a retry. */
  hasFetchFailed: boolean;
  hasNoWayRound: boolean;
}

/** Feeds the route, the fixes and the closures to the domain's functions, and performs the effects. */
export interface LegGuide {
  store: StoreApi<LegState>;
  setRoute: (itinerary: Itinerary | null, route: Route | null) => void;
  applyFix: (fix: LocationFix) => void;
  checkClosures: () => void;
  /** Returns where a new route should start, or null without a recent fix. */
  getOrigin: () => RouteOrigin | null;
}

interface Dependencies {
  clock: ServerClock;
  tracking: TrackingService;
  voice: VoiceGuidance;
  getClosures: () => RoadClosure[];
  onReroute: (leg: Leg) => void;
}

const GPS_CHECK_INTERVAL_MS = 2_000;

const INITIAL_STATE: LegState = {
  guidance: null,
  roadEnd: null,
  closureWarning: null,
  isRouteClosed: false,
  diversion: null,
  isFetchingRoute: false,
  hasFetchFailed: false,
  hasNoWayRound: false,
};

export function createLegGuide(dependencies: Dependencies): LegGuide {
  const { clock, tracking, voice, getClosures, onReroute } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  let itinerary: Itinerary | null = null;
  let route: Route | null = null;
  let watch = INITIAL_CLOSURE_WATCH;
  let drivingFix: LocationFix | null = null;
  let gpsCheckId: ReturnType<typeof setTimeout> | undefined;

  /** Prefers the fix that guidance accepted, since the latest one may be a spike. */
  function getPose(): Pose | null {
    const { guidance } = store.getState();
    if (guidance) return guidance.tracker.pose;
    const fix = tracking.getRecentFix();
    return fix && { fix, headingDeg: estimateHeadingDeg(fix, drivingFix), track: [] };
  }

  function locateVehicle(): RouteOrigin | null {
    const { guidance } = store.getState();
    if (guidance) return getRouteOrigin(guidance);
    const pose = getPose();
    return pose && { from: pose.fix, headingDeg: pose.headingDeg };
  }

  function applyUpdate({ state, effects }: NavigationUpdate): void {
    const leg = itinerary?.activeLeg;
    if (!itinerary || !leg) return;
    store.setState({ guidance: state });
    clearTimeout(gpsCheckId);
    if (state.gpsSignal !== 'lost') {
      const checkGps = (): void => applyUpdate(checkGpsSignal(state, clock.now()));
      gpsCheckId = setTimeout(checkGps, GPS_CHECK_INTERVAL_MS);
    }

    const distanceM = getRoadlessDistanceM(state, itinerary[leg]);
    const spokenEffects = effects.map((effect): SpokenEffect =>
      effect.type === 'arrive' && distanceM !== null ? { type: 'roadEnd', distanceM } : effect,
    );
    voice.speakEffects(spokenEffects, leg);
  }

  function startPendingRoute(): void {
    const pose = getPose();
    if (route && pose && route !== store.getState().guidance?.route && itinerary?.activeLeg) {
      applyUpdate(startNavigation(route, pose, clock.now()));
    }
  }

  function checkClosures(): void {
    if (!itinerary) return;
    const { activeLeg, pickup, dropoff } = itinerary;
    const update = advanceClosureWatch(watch, {
      closures: getClosures(),
      stops: activeLeg === 'pickup' ? { pickup, dropoff } : { dropoff },
      guidance: store.getState().guidance,
      vehicle: locateVehicle(),
    });
    watch = update.watch;
    const { warning: closureWarning, diversion, stretches } = watch;
    store.setState({ closureWarning, diversion, isRouteClosed: stretches.length > 0 });
    voice.speakEffects(update.effects, activeLeg ?? 'dropoff');
  }

  function setRoute(nextItinerary: Itinerary | null, nextRoute: Route | null): void {
    if (nextItinerary !== itinerary) {
      clearTimeout(gpsCheckId);
      watch = INITIAL_CLOSURE_WATCH;
      store.setState(INITIAL_STATE);
    }
    itinerary = nextItinerary;
    route = nextRoute;
    store.setState({ roadEnd: route?.steps.at(-1) ?? null });
    startPendingRoute();
    checkClosures();
  }

  function applyFix(fix: LocationFix): void {
    if (isDriving(fix)) drivingFix = fix;
    const { guidance } = store.getState();
    const update = guidance && advanceNavigation(guidance, fix, clock.now());
    if (update) applyUpdate(update);
    else startPendingRoute();

    // A late fix would give a closure's distance from where the vehicle no longer is.
    if (clock.now() - fix.at <= THRESHOLDS.gps.maxEffectAgeS * 1000) checkClosures();
    const leg = itinerary?.activeLeg;
    if (leg && update?.effects.some(({ type }) => type === 'reroute')) onReroute(leg);
  }

  return {
    store,
    setRoute,
    applyFix,
    checkClosures,
    getOrigin: () => getDiversionOrigin(watch, clock.now()),
  };
}
