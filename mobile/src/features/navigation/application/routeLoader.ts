import { createStore, type StoreApi } from 'zustand';

import { fetchRoute } from '@/core/geo/fetchRoute';
import type { ApiClient } from '@/core/http/apiClient';
import type { Location } from '@/core/http/generated/types.gen';
import type { RecordStorage } from '@/core/storage/recordStorage';
import { hasElapsed } from '@/core/time/hasElapsed';

import { ROUTES_RECORD, type StoredRoutes } from '../data/routesRecord';
import type { Leg } from './itinerary';

const RETRY_DELAY_STEP_MS = 5_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RouteQuery {
  from: Location;
  to: Location;
  headingDeg: number | null;
  /** Identifies the road closures in force. A route fetched under another key is outdated. */
  closureKey: string;
}

interface FetchStatus {
  isFetching: boolean;
  /** Consecutive failures. */
  failureCount: number;
  updatedAt: number;
}

/** Fetches and stores the routes of one trip. A failed fetch leaves the stored route in place. */
export interface RouteLoader {
  routeStore: StoreApi<StoredRoutes>;
  statusStore: StoreApi<Partial<Record<Leg, FetchStatus>>>;
  /** Removes the routes of any other trip, and discards their pending responses. */
  selectTrip: (tripId: string | null) => void;
  /** Fetches the leg's route, unless a fetch is pending. */
  fetchLeg: (leg: Leg, query: RouteQuery) => Promise<void>;
  /** Reports whether the leg's route is missing or outdated. */
  needsFetch: (leg: Leg, closureKey: string) => boolean;
  /** Reports whether the backoff after the leg's last failure has passed. */
  isRetryDue: (leg: Leg) => boolean;
}

export function createRouteLoader(records: RecordStorage, api: ApiClient): RouteLoader {
  const routeStore = records.session.addRecord(ROUTES_RECORD);
  const statusStore: RouteLoader['statusStore'] = createStore(() => ({}));

  function selectTrip(tripId: string | null): void {
    if (tripId === routeStore.getState().tripId) return;
    routeStore.setState({ tripId }, true);
    statusStore.setState({}, true);
  }

  function setStatus(leg: Leg, isFetching: boolean, failureCount: number): void {
    statusStore.setState({ [leg]: { isFetching, failureCount, updatedAt: Date.now() } });
  }

  async function fetchLeg(
    leg: Leg,
    { from, to, headingDeg, closureKey }: RouteQuery,
  ): Promise<void> {
    const { isFetching = false, failureCount = 0 } = statusStore.getState()[leg] ?? {};
    // At launch the trip loads before the token, and the 401 would sign the driver out.
    if (isFetching || !api.hasToken()) return;

    const { tripId } = routeStore.getState();
    setStatus(leg, true, failureCount);
    const route = await fetchRoute(api, from, to, headingDeg).catch(() => null);
    if (tripId !== routeStore.getState().tripId) return;

    if (route) routeStore.setState({ [leg]: { route, closureKey } satisfies StoredRoutes[Leg] });
    setStatus(leg, false, route ? 0 : failureCount + 1);
  }

  function needsFetch(leg: Leg, closureKey: string): boolean {
    return routeStore.getState()[leg]?.closureKey !== closureKey;
  }

  function isRetryDue(leg: Leg): boolean {
    const status = statusStore.getState()[leg];
    if (!status) return true;
    const delayMs = Math.min(status.failureCount * RETRY_DELAY_STEP_MS, MAX_RETRY_DELAY_MS);
    return hasElapsed(status.updatedAt, delayMs);
  }

  return { routeStore, statusStore, selectTrip, fetchLeg, needsFetch, isRetryDue };
}
