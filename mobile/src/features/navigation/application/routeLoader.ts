import { createStore, type StoreApi } from 'zustand';

import { fetchRoute } from '@/core/geo/fetchRoute';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type { Location } from '@/core/http/generated/types.gen';
import type { RecordStorage } from '@/core/storage/recordStorage';
import { hasElapsed } from '@/core/time/hasElapsed';

import { ROUTES_RECORD, type StoredRoutes } from '../data/routesRecord';
import type { RouteOrigin } from '../domain/navigationState';
import type { Leg } from './itinerary';

const RETRY_DELAY_STEP_MS = 5_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RouteQuery extends RouteOrigin {
  to: Location;
  /** Identifies the road closures in force. A route fetched under another key is outdated. */
  closureKey: string;
}

interface FetchStatus {
  isFetching: boolean;
  /** Consecutive failures. */
  failureCount: number;
  /** The closures under which the server found no open road to the stop. */
  unreachableClosureKey: string | null;
  updatedAt: number;
}

const IDLE_STATUS = { isFetching: false, failureCount: 0, unreachableClosureKey: null };

/** Fetches and stores the routes of one trip. A failed fetch leaves the stored route in place. */
export interface RouteLoader {
  routeStore: StoreApi<StoredRoutes>;
  statusStore: StoreApi<Partial<Record<Leg, FetchStatus>>>;
  /** Removes the routes of any other trip, and discards their pending responses. */
  selectTrip: (tripId: string | null) => void;
  removeRoute: (leg: Leg) => void;
  /** Resets the leg's failures, for when its stored route has become valid again. */
  clearFailures: (leg: Leg) => void;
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

  function setStatus(leg: Leg, status: Omit<FetchStatus, 'updatedAt'>): void {
    statusStore.setState({ [leg]: { ...status, updatedAt: Date.now() } });
  }

  function removeRoute(leg: Leg): void {
    routeStore.setState({ [leg]: undefined });
  }

  function clearFailures(leg: Leg): void {
    const status = statusStore.getState()[leg];
    if (status?.failureCount && !status.isFetching) setStatus(leg, IDLE_STATUS);
  }

  async function fetchLeg(
    leg: Leg,
    { from, to, headingDeg, closureKey }: RouteQuery,
  ): Promise<void> {
    const status = statusStore.getState()[leg] ?? IDLE_STATUS;
    // At launch the trip loads before the token, and the 401 would sign the driver out.
    if (status.isFetching || !api.hasToken()) return;

    const { tripId } = routeStore.getState();
    setStatus(leg, { ...status, isFetching: true });
    const [result] = await Promise.allSettled([fetchRoute(api, from, to, { headingDeg })]);
    if (tripId !== routeStore.getState().tripId) return;

    if (result.status === 'rejected') {
      // A retry without signal says nothing new about the roads.
      const unreachableClosureKey = hasErrorCode(result.reason, 'no_route')
        ? closureKey
        : status.unreachableClosureKey;
      setStatus(leg, {
        isFetching: false,
        failureCount: status.failureCount + 1,
        unreachableClosureKey,
      });
      return;
    }
    setStatus(leg, IDLE_STATUS);
    routeStore.setState({ [leg]: { route: result.value, closureKey } satisfies StoredRoutes[Leg] });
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

  return {
    routeStore,
    statusStore,
    selectTrip,
    removeRoute,
    clearFailures,
    fetchLeg,
    needsFetch,
    isRetryDue,
  };
}
