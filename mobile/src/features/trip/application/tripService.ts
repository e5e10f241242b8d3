import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode, type ApiError } from '@/core/http/apiError';
import type {
  CancelReason,
  Snapshot,
  Trip,
  TripAction,
  TripCommand,
} from '@/core/http/generated/types.gen';
import { zTrip } from '@/core/http/generated/zod.gen';
import { i18n } from '@/core/i18n/i18n';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore } from '@/core/storage/createPersistedStore';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';
import type { CommandRefusal, SyncQueue } from '@/features/sync/application/syncQueue';
import { isCommandOfTrip } from '@/features/sync/domain/queueEntry';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import { applyQueue } from '../domain/applyQueue';
import { mergeTrip } from '../domain/mergeTrip';
import { checkCommand, clampCommandTime, isActionAllowed, isTripActive } from '../domain/tripRules';
import { announceTripChange } from './announceTripChange';

interface StoredTrips {
  /** The latest trips as the server confirmed them, newest first. */
  confirmedTrips: Trip[];
  currentTripId: string | null;
}

/** What the driver sees: the confirmed trips with the queued commands applied. */
export interface TripsState {
  /** The latest trips, newest first. */
  trips: Trip[];
  /** The active trip, or the ended one whose summary the driver has not dismissed. */
  currentTrip: Trip | null;
  unsyncedTripIds: string[];
  /** Why the app or the server refused the current trip's latest command. */
  refusal: ApiError | null;
}

export interface TripService {
  store: StoreApi<TripsState>;
  load: () => Promise<void>;
  reset: () => void;
  getActiveTrip: () => Trip | undefined;
  applyTrip: (trip: Trip) => void;
  /** Applies the snapshot's trip, then fetches the outcome of a trip that ended unseen. */
  applySnapshot: (snapshot: Snapshot) => Promise<void>;
  /** Queues a command for the active trip, with the current time and position. */
  sendCommand: (action: TripAction, reason?: CancelReason) => void;
  dismissEndedTrip: () => void;
}

export const [TripProvider, useTrip] = createServiceContext<TripService>('trip');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  clock: ServerClock;
  syncQueue: SyncQueue;
  tracking: TrackingService;
}

export function createTripService(dependencies: Dependencies): TripService {
  const { device, api, clock, syncQueue, tracking } = dependencies;
  const storedTrips = createPersistedStore<StoredTrips>(device.storage, 'trips', {
    confirmedTrips: [],
    currentTripId: null,
  });
  const store = createStore<TripsState>(() => ({
    trips: [],
    currentTrip: null,
    unsyncedTripIds: [],
    refusal: null,
  }));

  function deriveState(): void {
    const { confirmedTrips, currentTripId } = storedTrips.getState();
    const { entries } = syncQueue.store.getState();
    const trips = confirmedTrips.map((trip) => applyQueue(trip, entries));
    const currentTrip =
      trips.find(isTripActive) ?? trips.find(({ id }) => id === currentTripId) ?? null;
    const unsyncedTripIds = trips
      .map(({ id }) => id)
      .filter((id) => entries.some((entry) => isCommandOfTrip(entry, id)));
    // Each ping changes the queue. Unchanged trips keep their identity, so that no screen renders.
    store.setState((state) =>
      replaceEqualDeep(state, { ...state, trips, currentTrip, unsyncedTripIds }),
    );
    if (currentTrip && currentTrip.id !== currentTripId) setCurrentTrip(currentTrip.id);
  }

  function setCurrentTrip(currentTripId: string | null): void {
    store.setState({ refusal: null });
    storedTrips.setState({ currentTripId });
  }

  function findTrip(tripId: string): Trip | undefined {
    return store.getState().trips.find(({ id }) => id === tripId);
  }

  function getActiveTrip(): Trip | undefined {
    return store.getState().trips.find(isTripActive);
  }

  function applyTrip(confirmedTrip: Trip): void {
    const previousTrip = findTrip(confirmedTrip.id);
    storedTrips.setState(({ confirmedTrips }) => ({
      confirmedTrips: mergeTrip(confirmedTrips, confirmedTrip),
    }));
    const trip = findTrip(confirmedTrip.id);
    if (trip) announceTripChange(device, previousTrip, trip);
  }

  async function refetchTrip(tripId: string): Promise<void> {
    try {
      applyTrip(await api.request(zTrip, { url: `/trips/${tripId}` }));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      // A server that was restored from a backup lacks the trip, so no command could ever end it.
      storedTrips.setState(({ confirmedTrips }) => ({
        confirmedTrips: confirmedTrips.filter(({ id }) => id !== tripId),
      }));
      showToast(i18n.t('events.tripNotFound'), 'error');
    }
  }

  async function applySnapshot({ activeTrip }: Snapshot): Promise<void> {
    if (activeTrip) applyTrip(activeTrip);
    const endedTrip = storedTrips
      .getState()
      .confirmedTrips.find((trip) => isTripActive(trip) && trip.id !== activeTrip?.id);
    if (endedTrip) await refetchTrip(endedTrip.id);
  }

  function sendCommand(action: TripAction, reason?: CancelReason): void {
    const trip = getActiveTrip();
    if (!trip || !isActionAllowed(trip, action)) return;
    const { fix } = tracking.store.getState();
    const command: TripCommand = {
      tripId: trip.id,
      action,
      at: new Date(clampCommandTime(trip, clock.now())).toISOString(),
      location: fix ? { lat: fix.lat, lng: fix.lng } : undefined,
      reason,
    };
    const refusal = checkCommand(trip, command);
    store.setState({ refusal });
    if (!refusal) void syncQueue.enqueueCommand(command).then(syncQueue.flush);
  }

  /** Shows the reason on the active trip, or else the way in which the refused trip really ended. */
  function showRefusal({ command, error }: CommandRefusal): void {
    const activeTrip = getActiveTrip();
    if (!activeTrip) setCurrentTrip(command.tripId);
    else if (activeTrip.id === command.tripId) store.setState({ refusal: error });
    else showToast(i18n.t('events.previousTripRefused'), 'error');
  }

  storedTrips.subscribe(deriveState);
  syncQueue.store.subscribe(deriveState);
  syncQueue.onCommandAccepted(applyTrip);
  syncQueue.onCommandRefused(showRefusal);

  return {
    store,
    load: storedTrips.load,
    reset: storedTrips.reset,
    getActiveTrip,
    applyTrip,
    applySnapshot,
    sendCommand,
    dismissEndedTrip: () => setCurrentTrip(null),
  };
}
