import type { ServerClock } from '@/core/time/serverClock';

/** The longest delay with which a phone delivers a new fix. */
const MAX_DELIVERY_DELAY_MS = 15_000;
/** The GPS week number has 10 bits, and an old receiver misses its overflow. */
const WEEK_ROLLOVER_MS = 1024 * 7 * 24 * 3_600_000;

/**
 * Returns the server's time of a fix. Android times a fix by the phone's clock or by the
 * satellites', which needs no offset but can be one week rollover early.
 */
export function correctFixTime(reportedTime: number, clock: ServerClock): number {
  const now = clock.now();
  const getErrorMs = (time: number): number => Math.abs(now - time);
  const serverTime = clock.toServerTime(reportedTime);
  const rolloverTime = reportedTime + WEEK_ROLLOVER_MS;
  if (getErrorMs(rolloverTime) < getErrorMs(serverTime)) return Math.min(rolloverTime, now);

  const isSatelliteTime =
    getErrorMs(reportedTime) <= MAX_DELIVERY_DELAY_MS &&
    getErrorMs(serverTime) > MAX_DELIVERY_DELAY_MS;
  return Math.min(isSatelliteTime ? reportedTime : serverTime, now);
}
