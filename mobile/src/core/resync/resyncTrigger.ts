import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '@/core/device/adapters';

/** Lets a feature ask for a resync, which the shell performs. */
export interface ResyncTrigger {
  /** Asks for a snapshot whose fetch starts after this call. A failed fetch is repeated. */
  requestResync: () => void;
  onRequest: (listener: () => void) => Unsubscribe;
}

export function createResyncTrigger(): ResyncTrigger {
  const events = createNanoEvents<{ request: () => void }>();
  return {
    requestResync: () => events.emit('request'),
    onRequest: (listener) => events.on('request', listener),
  };
}
