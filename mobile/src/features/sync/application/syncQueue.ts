import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/device/adapters';
import { REQUEST_TIMEOUT_MS } from '@/core/http/apiClient';
import { isPermanentRefusal, type ApiError } from '@/core/http/apiError';
import type { Ping, Trip, TripCommand } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import { createEmitter, type Subscribe } from '@/core/services/createEmitter';
import { hasElapsed } from '@/core/time/hasElapsed';
import { showToast } from '@/core/toast/toastStore';

import { createQueueStorage, type QueueStorage } from '../data/queueStorage';
import type { SendQueueItem } from '../data/queueTransport';
import { appendCommand, appendPing, isCommandOfTrip, type QueueEntry } from '../domain/queueEntry';

export interface CommandRefusal {
  command: TripCommand;
  error: ApiError;
}

/** Pings and trip commands that the server has not acknowledged, in order and on disk. */
export interface SyncQueue {
  store: StoreApi<{ entries: QueueEntry[] }>;
  /** Loads the driver's queue. Does nothing if it is already open. */
  open: (driverId: string) => Promise<void>;
  /** Stops sending. The stored entries stay for the driver's next session. */
  close: () => void;
  clear: () => Promise<void>;
  enqueuePing: (ping: Ping) => Promise<void>;
  enqueueCommand: (command: TripCommand) => Promise<void>;
  /** Sends entries until the queue is empty or one cannot be delivered. */
  flush: () => Promise<void>;
  /** Reports the server's trip just before the acknowledged command leaves the queue. */
  onCommandAccepted: Subscribe<Trip>;
  /** Reports a refusal after the trip's commands have left the queue. */
  onCommandRefused: Subscribe<CommandRefusal>;
}

interface Upload {
  entry: QueueEntry;
  /** Expiry is computed from this, since a timer does not fire in Android's background. */
  startedAt: number;
}

export function createSyncQueue(storage: KeyValueStorage, sendItem: SendQueueItem): SyncQueue {
  const store = createStore<{ entries: QueueEntry[] }>(() => ({ entries: [] }));
  const acceptances = createEmitter<Trip>();
  const refusals = createEmitter<CommandRefusal>();
  let ownerId: string | null = null;
  let queueStorage: QueueStorage | null = null;
  let currentUpload: Upload | null = null;

  async function open(driverId: string): Promise<void> {
    if (queueStorage) return;
    ownerId = driverId;
    const driverStorage = createQueueStorage(storage, driverId);
    const entries = await driverStorage.readEntries();
    if (ownerId !== driverId || queueStorage) return;
    queueStorage = driverStorage;
    store.setState({ entries });
  }

  function close(): void {
    ownerId = null;
    queueStorage = null;
    currentUpload = null;
    store.setState({ entries: [] });
  }

  async function updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
    if (!queueStorage) return;
    const entries = update(store.getState().entries);
    const write = queueStorage.writeEntries(entries);
    store.setState({ entries });
    // The entries stay in memory, and the next update writes them again.
    await write.catch(() => showToast(i18n.t('events.queueNotSaved'), 'error'));
  }

  function removeEntries(isRemoved: (entry: QueueEntry) => boolean): Promise<void> {
    return updateEntries((entries) => entries.filter((entry) => !isRemoved(entry)));
  }

  function acceptEntry(acceptedEntry: QueueEntry, trip: Trip | undefined): Promise<void> {
    if (trip) acceptances.emit(trip);
    return removeEntries((entry) => entry === acceptedEntry);
  }

  async function dropEntry(refusedEntry: QueueEntry, error: ApiError): Promise<void> {
    if (refusedEntry.kind === 'pings') return removeEntries((entry) => entry === refusedEntry);
    const { command } = refusedEntry;
    await removeEntries((entry) => isCommandOfTrip(entry, command.tripId));
    refusals.emit({ command, error });
  }

  /** Uploads the first entry, and reports whether that removed it from the queue. */
  async function uploadFirstEntry(): Promise<boolean> {
    const entry = store.getState().entries[0];
    const isUploading =
      currentUpload !== null && !hasElapsed(currentUpload.startedAt, REQUEST_TIMEOUT_MS);
    if (!entry || isUploading) return false;

    const upload = { entry, startedAt: Date.now() };
    currentUpload = upload;
    const [result] = await Promise.allSettled([sendItem(entry)]);
    if (currentUpload !== upload) return false;
    currentUpload = null;

    if (result.status === 'fulfilled') await acceptEntry(entry, result.value);
    else if (isPermanentRefusal(result.reason)) await dropEntry(entry, result.reason);
    else return false;
    return true;
  }

  async function flush(): Promise<void> {
    if (await uploadFirstEntry()) await flush();
  }

  return {
    store,
    open,
    close,
    clear: () => updateEntries(() => []),
    enqueuePing: (ping) =>
      updateEntries((entries) => appendPing(entries, ping, currentUpload?.entry)),
    enqueueCommand: (command) => updateEntries((entries) => appendCommand(entries, command)),
    flush,
    onCommandAccepted: acceptances.subscribe,
    onCommandRefused: refusals.subscribe,
  };
}
