import type { KeyValueStorage } from '@/core/device/adapters';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore } from '@/core/storage/createPersistedStore';

/** The server's time, which every countdown and timestamp uses because the phone's may be wrong. */
export interface ServerClock {
  load: () => Promise<void>;
  /** Milliseconds since the epoch. */
  now: () => number;
  toServerTime: (deviceTime: number) => number;
  /** Takes the `serverTime` of a response that has just arrived. */
  calibrate: (serverTime: string, roundTripMs: number) => void;
}

export const [ServerClockProvider, useServerClock] = createServiceContext<ServerClock>('clock');

export function createServerClock(storage: KeyValueStorage): ServerClock {
  const store = createPersistedStore(storage, 'clock', { offsetMs: 0 });

  function toServerTime(deviceTime: number): number {
    return Math.round(deviceTime + store.getState().offsetMs);
  }

  function calibrate(serverTime: string, roundTripMs: number): void {
    const uncertaintyMs = roundTripMs / 2;
    const offsetMs = Date.parse(serverTime) + uncertaintyMs - Date.now();
    // A slow response must not displace an offset that it cannot prove wrong.
    if (Math.abs(offsetMs - store.getState().offsetMs) > uncertaintyMs) {
      store.setState({ offsetMs });
    }
  }

  return { load: store.load, now: () => toServerTime(Date.now()), toServerTime, calibrate };
}
