import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode, type ApiError } from '@/core/http/apiError';
import type { CancelReason, Trip, TripAction, TripCommand } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';
import type { SyncQueue } from '@/features/sync/application/syncQueue';
import { listTripCommands } from '@/features/sync/domain/queueEntry';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import { TRIPS_RECORD } from '../data/tripsRecord';
import { addImpliedCommands } from '../domain/addImpliedCommands';
import { applyQueue } from '../domain/applyQueue';
import { mergeTrip } from '../domain/mergeTrip';
import {
  checkCommand,
  clampCommandTime,
  isActionAllowed,
  isCancelledAfterStart,
  isTripActive,
  needsPosition,
} from '../domain/tripRules';
import { announceTripChange } from './announceTripChange';

type DriverCommand = Pick<TripCommand, 'action' | 'reason'>;

/** What the driver sees: the confirmed trips with the queued commands applied. */
export interface TripsState {
  /** The latest trips, newest first. */
  trips: Trip[];
  /** The active trip, or the ended one whose summary the driver has not dismissed. */
  currentTrip: Trip | null;
  unsyncedTripIds: string[];
  /** Why the app or the server rejected the current trip's latest command. */
  commandError: ApiError | null;
  /** The command that is waiting for a trusted fix. */
  pendingCommand: DriverCommand | null;
}

export interface TripService extends SnapshotConsumer {
  store: StoreApi<TripsState>;
  reset: () => void;
  getActiveTrip: () => Trip | undefined;
  applyTrip: (trip: Trip) => void;
  /**
   * Queues a command for the active trip, with the current time and the trusted fix. A command that
   * needs a fix waits for one, until the next command replaces it.
   */
  sendCommand: (action: TripAction, reason?: CancelReason) => void;
  dismissEndedTrip: () => void;
}

export const useTrip = createServiceHook('trip');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  records: RecordStorage;
  clock: ServerClock;
  syncQueue: SyncQueue;
  tracking: TrackingService;
}

export function createTripService(dependencies: Dependencies): TripService {
  const { device, api, records, clock, syncQueue, tracking } = dependencies;
  const storedTrips = records.session.addRecord(TRIPS_RECORD);
  const store = createStore<TripsState>(() => ({
    trips: [],
    currentTrip: null,
    unsyncedTripIds: [],
    commandError: null,
    pendingCommand: null,
  }));
  let checkedBalanceVersion: number | undefined;

  function deriveState(): void {
    const { confirmedTrips, currentTripId } = storedTrips.getState();
    const { entries } = syncQueue.store.getState();
    const trips = confirmedTrips.map((trip) => applyQueue(trip, entries));
    const currentTrip =
      trips.find(isTripActive) ?? trips.find(({ id }) => id === currentTripId) ?? null;
    const unsyncedTripIds = trips
      .map(({ id }) => id)
      .filter((id) => listTripCommands(entries, id).length > 0);
    // Each ping changes the queue. Unchanged trips keep their identity, so that no screen renders.
    store.setState((state) =>
      replaceEqualDeep(state, { ...state, trips, currentTrip, unsyncedTripIds }),
    );
  }

  function clearCommandState(): void {
    store.setState({ commandError: null, pendingCommand: null });
  }

  function setCurrentTrip(currentTripId: string | null): void {
    if (currentTripId === storedTrips.getState().currentTripId) return;
    clearCommandState();
    storedTrips.setState({ currentTripId });
  }

  function findTrip(tripId: string): Trip | undefined {
    return store.getState().trips.find(({ id }) => id === tripId);
  }

  function getActiveTrip(): Trip | undefined {
    return store.getState().trips.find(isTripActive);
  }

  function applyTrip(confirmedTrip: Trip, tripsBeforeFetch: Trip[] = []): void {
    const previousTrip = findTrip(confirmedTrip.id);
    storedTrips.setState(({ confirmedTrips }) => ({
      confirmedTrips: mergeTrip(confirmedTrips, confirmedTrip, tripsBeforeFetch),
    }));
    const activeTrip = getActiveTrip();
    if (activeTrip) setCurrentTrip(activeTrip.id);
    const trip = findTrip(confirmedTrip.id);
    if (trip) announceTripChange(device, previousTrip, trip);
  }

  async function refetchTrip(tripId: string): Promise<void> {
    const tripsBeforeFetch = storedTrips.getState().confirmedTrips;
    try {
      applyTrip((await api.getTrip({ path: { id: tripId } })).data, tripsBeforeFetch);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      // A server that was restored from a backup lacks the trip, so no command could ever end it.
      storedTrips.setState(({ confirmedTrips }) => ({
        confirmedTrips: confirmedTrips.filter(({ id }) => id !== tripId),
      }));
      showToast(i18n.t('events.tripNotFound'), 'error');
    }
  }

  /** Applies the snapshot's trip, then fetches each trip that may have changed unseen. */
  function prepareForSnapshot(): ApplySnapshot {
    const tripsBeforeFetch = storedTrips.getState().confirmedTrips;
    return async function applySnapshot({ activeTrip, balanceVersion }) {
      if (activeTrip) applyTrip(activeTrip, tripsBeforeFetch);
      const hasBalanceChanged = balanceVersion !== checkedBalanceVersion;
      for (const trip of storedTrips.getState().confirmedTrips) {
        const hasEnded = isTripActive(trip) && trip.id !== activeTrip?.id;
        const mayBeCompleted = hasBalanceChanged && isCancelledAfterStart(trip);
        if (hasEnded || mayBeCompleted) await refetchTrip(trip.id);
      }
      checkedBalanceVersion = balanceVersion;
    };
  }

  function queueCommand({ action, reason }: DriverCommand): void {
    store.setState({ pendingCommand: null });
    const trip = getActiveTrip();
    if (!trip || !isActionAllowed(trip, action)) return;
    const fix = tracking.getTrustedFix();
    const command: TripCommand = {
      tripId: trip.id,
      action,
      at: new Date(clampCommandTime(trip, clock.now())).toISOString(),
      location: fix ? { lat: fix.lat, lng: fix.lng } : undefined,
      reason,
    };
    const commandError = checkCommand(trip, command);
    store.setState({ commandError });
    if (!commandError) void syncQueue.enqueueCommand(command).then(syncQueue.flush);
  }

  async function queueAfterLocating(command: DriverCommand): Promise<void> {
    store.setState({ commandError: null, pendingCommand: command });
    // queueCommand reports a fix that is still missing.
    await tracking.getCurrentFix().catch(() => null);
    if (store.getState().pendingCommand === command) queueCommand(command);
  }

  function sendCommand(action: TripAction, reason?: CancelReason): void {
    const command = { action, reason };
    if (needsPosition(command) && !tracking.getTrustedFix()) void queueAfterLocating(command);
    else queueCommand(command);
  }

  /** Shows the reason on the active trip, or else the way in which the rejected trip really ended. */
  function showCommandError({ tripId }: TripCommand, error: ApiError): void {
    const activeTrip = getActiveTrip();
    if (activeTrip && activeTrip.id !== tripId) {
      return showToast(i18n.t('events.previousTripRejected'), 'error');
    }
    setCurrentTrip(tripId);
    if (activeTrip) store.setState({ commandError: error });
  }

  /** Without the command of an unreadable row, the server would reject the trip's later ones. */
  function restoreSkippedCommands(): void {
    const trip = storedTrips.getState().confirmedTrips.find(isTripActive);
    if (!trip) return;
    const commands = listTripCommands(syncQueue.store.getState().entries, trip.id);
    const allCommands = addImpliedCommands(trip, commands);
    if (allCommands.length > commands.length) void syncQueue.replaceCommands(trip.id, allCommands);
  }

  storedTrips.subscribe(deriveState);
  syncQueue.store.subscribe(deriveState);
  syncQueue.events.on('opened', restoreSkippedCommands);
  syncQueue.events.on('commandAccepted', applyTrip);
  syncQueue.events.on('commandRejected', showCommandError);

  return {
    store,
    reset: clearCommandState,
    getActiveTrip,
    applyTrip,
    prepareForSnapshot,
    sendCommand,
    dismissEndedTrip: () => setCurrentTrip(null),
  };
}
