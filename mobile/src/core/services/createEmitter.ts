import type { Unsubscribe } from '@/core/device/adapters';

export type Subscribe<Payload = void> = (listener: (payload: Payload) => void) => Unsubscribe;

export interface Emitter<Payload> {
  subscribe: Subscribe<Payload>;
  emit: (payload: Payload) => void;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}
