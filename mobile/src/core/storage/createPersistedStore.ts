import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/core/device/adapters';

/** Raise this, and give `persist` a tested `migrate`, when a stored field changes its meaning. */
const FORMAT_VERSION = 1;

export interface PersistedStore<State> extends StoreApi<State> {
  /** Loads the stored state. Await it before the first update, which overwrites the stored state. */
  load: () => Promise<void>;
  reset: () => void;
}

/** Creates a store that writes each update under `key`. A field that is not stored keeps its default. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  return {
    ...store,
    load: async () => store.persist.rehydrate(),
    reset: () => void store.setState(initialState, true),
  };
}
