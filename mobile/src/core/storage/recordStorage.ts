import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/device/adapters';

import { parseRow, serializeRow, type StoredRecord } from './storedRecord';

/** Records that have one owner, and are loaded and reset together. */
export interface RecordScope {
  /** Returns the record's store. Each update is written while the scope is open. */
  addRecord: <State>(record: StoredRecord<State>) => StoreApi<State>;
  /** Loads every record, unless the scope is open. A bad row is reported and skipped. */
  open: (keyPrefix?: string) => Promise<void>;
  /** Stops writing, so that a later `reset` leaves the rows as they are. */
  close: () => void;
  /** Returns every store to its initial state. */
  reset: () => void;
}

export interface RecordStorage {
  /** Belongs to the phone, whoever is signed in. */
  phone: RecordScope;
  /** Belongs to the driver who is signed in, and is erased when the session ends. */
  session: RecordScope;
  /** Belongs to one driver, and stays until that driver's account is deleted. */
  driver: RecordScope;
}

type ReportError = (error: unknown) => void;

function createRecordScope(storage: KeyValueStorage, reportError: ReportError): RecordScope {
  const stores = new Map<StoredRecord<unknown>, StoreApi<unknown>>();
  let currentKeyPrefix: string | null = null;
  let isOpen = false;

  function addRecord<State>(record: StoredRecord<State>): StoreApi<State> {
    const store = createStore<State>(() => record.schema.parse({}));
    store.subscribe((state) => {
      if (!isOpen) return;
      storage
        .setItem(currentKeyPrefix + record.name, serializeRow(record, state))
        .catch(reportError);
    });
    stores.set(record, store);
    return store;
  }

  async function open(keyPrefix = ''): Promise<void> {
    if (isOpen) return;
    currentKeyPrefix = keyPrefix;
    const results = await Promise.allSettled(
      [...stores].map(async ([record, store]) => {
        const row = await storage.getItem(keyPrefix + record.name);
        return { store, state: row === null ? store.getInitialState() : parseRow(record, row) };
      }),
    );
    if (isOpen || currentKeyPrefix !== keyPrefix) return;

    for (const result of results) {
      if (result.status === 'fulfilled') result.value.store.setState(result.value.state, true);
    }
    isOpen = true;
    // Reports are a record too, so loading would replace any that were made earlier.
    for (const result of results) {
      if (result.status === 'rejected') reportError(result.reason);
    }
  }

  function close(): void {
    currentKeyPrefix = null;
    isOpen = false;
  }

  function reset(): void {
    stores.forEach((store) => store.setState(store.getInitialState(), true));
  }

  return { addRecord, open, close, reset };
}

export function createRecordStorage(
  storage: KeyValueStorage,
  reportError: ReportError,
): RecordStorage {
  return {
    phone: createRecordScope(storage, reportError),
    session: createRecordScope(storage, reportError),
    driver: createRecordScope(storage, reportError),
  };
}

export function getDriverKeyPrefix(driverId: string): string {
  return `drivers/${driverId}/`;
}

/** Removes every row with `driverId` in its key: the driver's records and queue. */
export async function removeDriverRows(storage: KeyValueStorage, driverId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.includes(`/${driverId}/`));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
