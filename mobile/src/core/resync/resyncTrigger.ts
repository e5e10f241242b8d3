import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '@/core/device/adapters';
import { createServiceHook } from '@/core/services/servicesContext';

/** Lets a feature ask for a resync, which the shell performs. */
export interface ResyncTrigger {
  /** The result of the latest resync, which the shell sets. */
  store: StoreApi<{ hasResyncFailed: boolean }>;
  /** Asks for a snapshot whose fetch starts after this call. A failed fetch is repeated. */
  requestResync: () => void;
  onRequest: (listener: () => void) => Unsubscribe;
}

export const useResyncTrigger = createServiceHook('resyncTrigger');

export function createResyncTrigger(): ResyncTrigger {
  const events = createNanoEvents<{ request: () => void }>();
  return {
    store: createStore(() => ({ hasResyncFailed: false })),
    requestResync: () => events.emit('request'),
    onRequest: (listener) => events.on('request', listener),
  };
}
