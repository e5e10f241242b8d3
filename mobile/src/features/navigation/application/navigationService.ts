import { useStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import type { RoadClosure } from '@/core/http/generated/types.gen';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import type { AccountService } from '@/features/account/application/accountService';
import type { PreferencesService } from '@/features/settings/application/preferencesService';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import { listActiveClosures } from '../domain/closures';
import type { Itinerary, Leg } from './itinerary';
import { createLegGuide, type LegState } from './legGuide';
import { createRouteLoader, type RouteQuery } from './routeLoader';
import { createVoiceGuidance } from './voiceGuidance';

/** One failed reroute is retried without giving up the guidance. */
const MIN_REROUTE_FAILURE_COUNT = 2;

/** Guides along the active leg. Fixes drive it, not timers, so it also runs with the screen off. */
export interface NavigationService {
  store: StoreApi<LegState>;
  reset: () => void;
  /** Null ends navigation and removes the stored routes. */
  setItinerary: (itinerary: Itinerary | null) => void;
  /** Fetches missing and outdated routes without waiting for the backoff. */
  retryRoutes: () => void;
}

export const useNavigationService = createServiceHook('navigation');

export function useLegState<Selection>(selector: (state: LegState) => Selection): Selection {
  return useStore(useNavigationService().store, selector);
}

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  records: RecordStorage;
  clock: ServerClock;
  preferences: PreferencesService;
  account: AccountService;
  tracking: TrackingService;
}

export function createNavigationService(dependencies: Dependencies): NavigationService {
  const { device, api, records, clock, preferences, account, tracking } = dependencies;
  const loader = createRouteLoader(records, api);
  const voice = createVoiceGuidance(device.speech, preferences);
  const guide = createLegGuide({ clock, tracking, voice, getClosures, onReroute: fetchLeg });
  const { store } = guide;
  let itinerary: Itinerary | null = null;

  function getClosures(): RoadClosure[] {
    return listActiveClosures(account.store.getState().roadClosures, clock.now());
  }

  function getClosureKey(): string {
    const closureIds = getClosures().map(({ id }) => id);
    return closureIds.sort().join();
  }

  /** Returns null if the leg is over, or has no known origin yet. */
  function createQuery(leg: Leg): RouteQuery | null {
    if (!itinerary) return null;
    const target = { to: itinerary[leg], closureKey: getClosureKey() };
    const origin = leg === itinerary.activeLeg ? guide.getOrigin() : null;
    if (origin) return { ...target, ...origin };
    const isUnderWay = leg === itinerary.activeLeg && loader.routeStore.getState()[leg];
    return leg === 'dropoff' && !isUnderWay
      ? { ...target, from: itinerary.pickup, headingDeg: null }
      : null;
  }

  function fetchLeg(leg: Leg): void {
    const query = createQuery(leg);
    if (query) void loader.fetchLeg(leg, query);
  }

  function fetchNeededRoutes({ isBackoffIgnored = false } = {}): void {
    for (const leg of ['pickup', 'dropoff'] as const) {
      const query = createQuery(leg);
      if (!query) continue;
      if (loader.needsFetch(leg, query.closureKey)) {
        if (isBackoffIgnored || loader.isRetryDue(leg)) void loader.fetchLeg(leg, query);
      } else if (!store.getState().guidance?.isOffRoute) {
        loader.clearFailures(leg);
      }
    }
  }

  function retryRoutes(): void {
    fetchNeededRoutes({ isBackoffIgnored: true });
  }

  function updateRoute(): void {
    const route = loader.routeStore.getState()[itinerary?.activeLeg ?? 'pickup']?.route;
    guide.setRoute(itinerary, route ?? null);
  }

  function updateFetchStatus(): void {
    const leg = itinerary?.activeLeg;
    const status = leg && loader.statusStore.getState()[leg];
    const { guidance, isRouteClosed, hasNoWayRound: hadNoWayRound } = store.getState();
    const isRouteUsable = guidance && !guidance.isOffRoute && !isRouteClosed;
    const hasNoWayRound =
      status?.unreachableClosureKey === getClosureKey() &&
      !isRouteUsable &&
      getClosures().length > 0;
    store.setState({
      isFetchingRoute: status?.isFetching ?? false,
      hasFetchFailed: (status?.failureCount ?? 0) >= (guidance ? MIN_REROUTE_FAILURE_COUNT : 1),
      hasNoWayRound,
    });
    if (leg && hasNoWayRound && !hadNoWayRound) voice.speakEffects([{ type: 'noWayRound' }], leg);
  }

  function setItinerary(nextItinerary: Itinerary | null): void {
    const isSameTrip = nextItinerary?.tripId === loader.routeStore.getState().tripId;
    if (isSameTrip && nextItinerary.activeLeg === itinerary?.activeLeg) return;
    // A driver who has left the pickup needs the way back, not the way that led there.
    if (itinerary?.activeLeg === null && nextItinerary?.activeLeg === 'pickup') {
      loader.removeRoute('pickup');
    }
    voice.stopSpeaking();
    itinerary = nextItinerary;
    loader.selectTrip(itinerary?.tripId ?? null);
    updateRoute();
    updateFetchStatus();
    fetchNeededRoutes();
  }

  loader.routeStore.subscribe(updateRoute);
  loader.statusStore.subscribe(updateFetchStatus);
  tracking.store.subscribe(({ fix }, previous) => {
    if (!fix || fix === previous.fix) return;
    guide.applyFix(fix);
    updateFetchStatus();
    fetchNeededRoutes();
  });
  account.store.subscribe(({ roadClosures }, previous) => {
    if (roadClosures === previous.roadClosures) return;
    guide.checkClosures();
    updateFetchStatus();
    fetchNeededRoutes();
  });

  return { store, reset: () => setItinerary(null), setItinerary, retryRoutes };
}
