import { z } from 'zod';

import type { DeviceAdapters } from '@/core/device/adapters';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';

/** A smaller change of the phone's clock is not worth a write. */
const MIN_CLOCK_CHANGE_MS = 1000;

const CLOCK_RECORD = {
  name: 'clock',
  version: 1,
  schema: z.object({
    /** The server's time minus the phone's. It is used only after the monotonic clock restarts. */
    offsetMs: z.number().default(0),
    /** The server's time minus that of the monotonic clock with `originId`. */
    monotonicOffsetMs: z.number().default(0),
    originId: z.string().nullable().default(null),
  }),
};

/**
 * The server's time, which every countdown and timestamp uses. It runs on the monotonic clock,
 * because the phone's clock may be wrong and may be changed at any time.
 */
export interface ServerClock {
  /** Milliseconds since the epoch. */
  now: () => number;
  /** Converts a recent time of the phone's clock. */
  toServerTime: (deviceTime: number) => number;
  /** Takes the `serverTime` of a response that has just arrived. */
  calibrate: (serverTime: string, roundTripMs: number) => void;
  /** Stores a change of the phone's clock, so that the time is also right after a reboot. */
  recordClockChange: () => void;
}

export const useServerClock = createServiceHook('clock');

interface Dependencies {
  device: DeviceAdapters;
  records: RecordStorage;
}

export function createServerClock({ device, records }: Dependencies): ServerClock {
  const { monotonicClock } = device;
  const store = records.phone.addRecord(CLOCK_RECORD);
  const launchSkewMs = Date.now() - monotonicClock.now();

  function isOriginCurrent(): boolean {
    return store.getState().originId === monotonicClock.originId;
  }

  function now(): number {
    const { offsetMs, monotonicOffsetMs } = store.getState();
    return Math.round(
      monotonicClock.now() + (isOriginCurrent() ? monotonicOffsetMs : launchSkewMs + offsetMs),
    );
  }

  function setTime(serverTime: number): void {
    store.setState({
      offsetMs: serverTime - Date.now(),
      monotonicOffsetMs: serverTime - monotonicClock.now(),
      originId: monotonicClock.originId,
    });
  }

  function calibrate(serverTime: string, roundTripMs: number): void {
    const uncertaintyMs = roundTripMs / 2;
    const estimatedTime = Date.parse(serverTime) + uncertaintyMs;
    // A slow response must not displace a time that it cannot prove wrong.
    if (Math.abs(estimatedTime - now()) > uncertaintyMs) setTime(estimatedTime);
  }

  function recordClockChange(): void {
    const changeMs = now() - Date.now() - store.getState().offsetMs;
    if (!isOriginCurrent() || Math.abs(changeMs) >= MIN_CLOCK_CHANGE_MS) setTime(now());
  }

  function toServerTime(deviceTime: number): number {
    return Math.round(deviceTime + now() - Date.now());
  }

  return { now, toServerTime, calibrate, recordClockChange };
}
