import type { LocationFix } from '@/core/geo/locationFix';
import type { Ping } from '@/core/http/generated/types.gen';

export type TrackingMode =
  /** No screen shows a map. */
  | { kind: 'stopped' }
  /** The position is shown on the map and never leaves the phone. */
  | { kind: 'off_duty' }
  /** `isAwaitingServer` means that a bid is open or the connection is lost. */
  | { kind: 'idle'; isAwaitingServer: boolean }
  | { kind: 'trip'; tripId: string };

export type BackgroundProfile = 'off' | 'idle' | 'fast';

const TRIP_PING_INTERVAL_MS = 5_000;
const IDLE_PING_INTERVAL_MS = 30_000;
/** A fix that is requested every 5 s can come slightly early, and must not be skipped. */
const INTERVAL_TOLERANCE_MS = 500;

/** In the background the app may run only for a fix, so waiting for the server needs fast ones. */
export function getBackgroundProfile(mode: TrackingMode): BackgroundProfile {
  if (mode.kind === 'idle') return mode.isAwaitingServer ? 'fast' : 'idle';
  return mode.kind === 'trip' ? 'fast' : 'off';
}

function isSendingPings(mode: TrackingMode): boolean {
  return mode.kind === 'idle' || mode.kind === 'trip';
}

export function isPingDue(mode: TrackingMode, fix: LocationFix, lastPingAt: number): boolean {
  const intervalMs = mode.kind === 'trip' ? TRIP_PING_INTERVAL_MS : IDLE_PING_INTERVAL_MS;
  // A correction of the clock offset can leave lastPingAt in the future.
  const elapsedMs = Math.abs(fix.at - lastPingAt);
  return isSendingPings(mode) && elapsedMs >= intervalMs - INTERVAL_TOLERANCE_MS;
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Omits default values and the digits below the GPS's precision, which would only cost mobile data. */
export function createPing(mode: TrackingMode, fix: LocationFix): Ping {
  return {
    tripId: mode.kind === 'trip' ? mode.tripId : undefined,
    lat: roundToDecimals(fix.lat, 6),
    lng: roundToDecimals(fix.lng, 6),
    speed: roundToDecimals(fix.speedMps, 1),
    accuracyM: Math.round(fix.accuracyM),
    isMocked: fix.isMocked || undefined,
    at: new Date(fix.at).toISOString(),
  };
}
