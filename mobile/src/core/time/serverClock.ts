import { z } from 'zod';

import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';

const CLOCK_RECORD = {
  name: 'clock',
  version: 1,
  schema: z.object({ offsetMs: z.number().default(0) }),
};

/** The server's time, which every countdown and timestamp uses because the phone's may be wrong. */
export interface ServerClock {
  /** Milliseconds since the epoch. */
  now: () => number;
  toServerTime: (deviceTime: number) => number;
  /** Takes the `serverTime` of a response that has just arrived. */
  calibrate: (serverTime: string, roundTripMs: number) => void;
}

export const useServerClock = createServiceHook('clock');

export function createServerClock({ records }: { records: RecordStorage }): ServerClock {
  const store = records.phone.addRecord(CLOCK_RECORD);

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

  return { now: () => toServerTime(Date.now()), toServerTime, calibrate };
}
