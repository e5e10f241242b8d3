import { createNanoEvents, type Emitter } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import { REQUEST_TIMEOUT_MS } from '@/core/http/apiClient';
import { isPermanentError, type ApiError } from '@/core/http/apiError';
import type { Ping, Trip, TripCommand } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/core/toast/toastStore';

import { createQueueStorage, type QueueStorage } from '../data/queueStorage';
import type { SendQueueItem } from '../data/queueTransport';
import { appendCommand, appendPing, isCommandOfTrip, type QueueEntry } from '../domain/queueEntry';

/** Pings and trip commands that the server has not acknowledged, in order and on disk. */
export interface SyncQueue {
  store: StoreApi<{ entries: QueueEntry[] }>;
  /** Loads the driver's queue. Does nothing if it is already open. */
  open: (driverId: string) => Promise<void>;
  /** Stops sending. The stored entries stay for the driver's next session. */
  reset: () => void;
  clear: () => Promise<void>;
  enqueuePing: (ping: Ping) => Promise<void>;
  enqueueCommand: (command: TripCommand) => Promise<void>;
  /** Removes the trip's commands and appends `commands`. */
  replaceCommands: (tripId: string, commands: TripCommand[]) => Promise<void>;
  /** Sends entries until the queue is empty or one cannot be delivered. */
  flush: () => Promise<void>;
  /** Lets `flush` repeat the upload in flight, whose connection may be dead. */
  abandonUpload: () => void;
  events: Emitter<{
    /** The stored entries have been loaded, and none has been sent yet. */
    opened: () => void;
    /** Carries the server's trip, just before the acknowledged command leaves the queue. */
    commandAccepted: (trip: Trip) => void;
    /** Emitted after the trip's commands have left the queue. */
    commandRejected: (command: TripCommand, error: ApiError) => void;
  }>;
}

interface Upload {
  entry: QueueEntry;
  /** A time of the monotonic clock, since a timer does not fire in Android's background. */
  deadline: number;
}

interface Dependencies {
  device: DeviceAdapters;
  diagnostics: Diagnostics;
  sendItem: SendQueueItem;
}

export function createSyncQueue({ device, diagnostics, sendItem }: Dependencies): SyncQueue {
  const store = createStore<{ entries: QueueEntry[] }>(() => ({ entries: [] }));
  const events: SyncQueue['events'] = createNanoEvents();
  let ownerId: string | null = null;
  let queueStorage: QueueStorage | null = null;
  let currentUpload: Upload | null = null;

  async function open(driverId: string): Promise<void> {
    if (queueStorage) return;
    ownerId = driverId;
    const driverStorage = createQueueStorage(device.storage, driverId, diagnostics);
    const entries = await driverStorage.readEntries();
    if (ownerId !== driverId || queueStorage) return;
    queueStorage = driverStorage;
    store.setState({ entries });
    events.emit('opened');
  }

  function reset(): void {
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

  function replaceCommands(tripId: string, commands: TripCommand[]): Promise<void> {
    return updateEntries((entries) => {
      const otherEntries = entries.filter((entry) => !isCommandOfTrip(entry, tripId));
      return commands.reduce(appendCommand, otherEntries);
    });
  }

  function acceptEntry(acceptedEntry: QueueEntry, trip: Trip | undefined): Promise<void> {
    if (trip) events.emit('commandAccepted', trip);
    return removeEntries((entry) => entry === acceptedEntry);
  }

  async function dropEntry(rejectedEntry: QueueEntry, error: ApiError): Promise<void> {
    if (rejectedEntry.kind === 'pings') return removeEntries((entry) => entry === rejectedEntry);
    const { command } = rejectedEntry;
    await removeEntries((entry) => isCommandOfTrip(entry, command.tripId));
    events.emit('commandRejected', command, error);
  }

  /** Uploads the first entry, and reports whether that removed it from the queue. */
  async function uploadFirstEntry(): Promise<boolean> {
    const entry = store.getState().entries[0];
    const now = device.monotonicClock.now();
    const isUploading = currentUpload !== null && now < currentUpload.deadline;
    if (!entry || isUploading) return false;

    const upload = { entry, deadline: now + REQUEST_TIMEOUT_MS };
    currentUpload = upload;
    const [result] = await Promise.allSettled([sendItem(entry)]);
    if (currentUpload !== upload) return false;
    currentUpload = null;

    if (result.status === 'fulfilled') await acceptEntry(entry, result.value);
    else if (isPermanentError(result.reason)) await dropEntry(entry, result.reason);
    else return false;
    return true;
  }

  function abandonUpload(): void {
    currentUpload = null;
  }

  async function flush(): Promise<void> {
    if (await uploadFirstEntry()) await flush();
  }

  return {
    store,
    open,
    reset,
    clear: () => updateEntries(() => []),
    enqueuePing: (ping) =>
      updateEntries((entries) => appendPing(entries, ping, currentUpload?.entry)),
    enqueueCommand: (command) => updateEntries((entries) => appendCommand(entries, command)),
    replaceCommands,
    flush,
    abandonUpload,
    events,
  };
}
