import { createStore, useStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { AccountService } from '@/features/account/application/accountService';
import type { PreferencesService } from '@/features/settings/application/preferencesService';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import { advanceNavigation } from '../domain/advanceNavigation';
import type { NavigationEffect } from '../domain/effects';
import { estimateMotion } from '../domain/motion';
import { createNavigationState, type NavigationState } from '../domain/navigationState';
import type { Itinerary, Leg } from './itinerary';
import { createRouteLoader, type RouteQuery } from './routeLoader';
import { createVoiceGuidance } from './voiceGuidance';

/** The state of the active leg. */
export interface LegState {
  /** Null until there is an active leg, a route for it and a fix. */
  guidance: NavigationState | null;
  isFetchingRoute: boolean;
  /** Stays true during a retry. */
  hasFetchFailed: boolean;
}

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
  preferences: PreferencesService;
  account: AccountService;
  tracking: TrackingService;
}

export function createNavigationService(dependencies: Dependencies): NavigationService {
  const { device, api, records, preferences, account, tracking } = dependencies;
  const store = createStore<LegState>(() => ({
    guidance: null,
    isFetchingRoute: false,
    hasFetchFailed: false,
  }));
  const loader = createRouteLoader(records, api);
  const voice = createVoiceGuidance(device.speech, preferences);
  let itinerary: Itinerary | null = null;

  /** Returns null if the leg is over, or has no known origin yet. */
  function createQuery(leg: Leg): RouteQuery | null {
    if (!itinerary) return null;
    const { fix } = tracking.store.getState();
    const closureIds = account.store.getState().roadClosures.map(({ id }) => id);
    const target = { to: itinerary[leg], closureKey: closureIds.sort().join() };
    if (fix && leg === itinerary.activeLeg) {
      return { ...target, from: fix, headingDeg: estimateMotion(fix, fix).headingDeg };
    }
    return leg === 'dropoff' ? { ...target, from: itinerary.pickup, headingDeg: null } : null;
  }

  function fetchNeededRoutes({ isBackoffIgnored = false } = {}): void {
    for (const leg of ['pickup', 'dropoff'] as const) {
      const query = createQuery(leg);
      if (!query || !loader.needsFetch(leg, query.closureKey)) continue;
      if (isBackoffIgnored || loader.isRetryDue(leg)) void loader.fetchLeg(leg, query);
    }
  }

  function retryRoutes(): void {
    fetchNeededRoutes({ isBackoffIgnored: true });
  }

  function performEffect(effect: NavigationEffect, leg: Leg): void {
    void voice.speakEffect(effect, leg);
    if (effect.type !== 'reroute') return;
    const query = createQuery(leg);
    const { from, headingDeg } = effect;
    if (query) void loader.fetchLeg(leg, { ...query, from, headingDeg });
  }

  /** Applies the latest fix to the active leg's route. A new route starts a new state. */
  function updateGuidance(): void {
    const { fix } = tracking.store.getState();
    const leg = itinerary?.activeLeg;
    const route = leg && loader.routeStore.getState()[leg]?.route;
    if (!fix || !route) return store.setState({ guidance: null });

    const { guidance } = store.getState();
    const previousState = guidance?.route === route ? guidance : createNavigationState(route);
    const { state, effects } = advanceNavigation(previousState, fix);
    store.setState({ guidance: state });
    effects.forEach((effect) => performEffect(effect, leg));
  }

  function updateFetchStatus(): void {
    const leg = itinerary?.activeLeg;
    const status = leg && loader.statusStore.getState()[leg];
    store.setState({
      isFetchingRoute: status?.isFetching ?? false,
      hasFetchFailed: (status?.failureCount ?? 0) > 0,
    });
  }

  function setItinerary(nextItinerary: Itinerary | null): void {
    const isSameTrip = nextItinerary?.tripId === loader.routeStore.getState().tripId;
    if (isSameTrip && nextItinerary.activeLeg === itinerary?.activeLeg) return;
    voice.stopSpeaking();
    itinerary = nextItinerary;
    loader.selectTrip(itinerary?.tripId ?? null);
    updateGuidance();
    updateFetchStatus();
    fetchNeededRoutes();
  }

  loader.routeStore.subscribe((routes, previous) => {
    const leg = itinerary?.activeLeg;
    if (leg && routes[leg] !== previous[leg]) updateGuidance();
  });
  loader.statusStore.subscribe(updateFetchStatus);
  tracking.store.subscribe(({ fix }, previous) => {
    if (fix === previous.fix) return;
    updateGuidance();
    fetchNeededRoutes();
  });
  account.store.subscribe(({ roadClosures }, previous) => {
    if (roadClosures !== previous.roadClosures) fetchNeededRoutes();
  });

  return { store, reset: () => setItinerary(null), setItinerary, retryRoutes };
}
