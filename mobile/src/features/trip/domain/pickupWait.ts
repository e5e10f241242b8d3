import type { Ping, Trip } from '@/core/http/generated/types.gen';
import { isAccurate } from '@/features/tracking/domain/positionRule';

import { getPickupDistanceM, PICKUP_RADIUS_M } from './tripRules';

/**
 * A driver has left once the pings are outside the pickup's radius by this margin, and by their own
 * accuracy, for `MIN_DEPARTURE_MS`. GPS noise is smaller or shorter.
 */
const MIN_DEPARTURE_MARGIN_M = 50;
const MIN_DEPARTURE_MS = 10_000;

/** Starts the no-show wait at the pickup and ends it after a departure, as the server does. */
export function applyPingToWait(trip: Trip, ping: Ping): Trip {
  const { state, timestamps, waitStartedAt, leftPickupAt } = trip;
  const lastChangedAt = leftPickupAt ?? waitStartedAt ?? timestamps.arrived ?? timestamps.accepted;
  const elapsedMs = Date.parse(ping.at) - Date.parse(lastChangedAt);
  if (state !== 'arrived' || !isAccurate(ping) || elapsedMs < 0) return trip;

  const outsideM = getPickupDistanceM(trip, ping) - PICKUP_RADIUS_M;
  if (!waitStartedAt) {
    return outsideM <= 0 ? { ...trip, waitStartedAt: ping.at, leftPickupAt: undefined } : trip;
  }
  if (outsideM <= Math.max(MIN_DEPARTURE_MARGIN_M, ping.accuracyM ?? 0)) {
    return leftPickupAt ? { ...trip, leftPickupAt: undefined } : trip;
  }
  if (!leftPickupAt) return { ...trip, leftPickupAt: ping.at };
  return elapsedMs >= MIN_DEPARTURE_MS ? { ...trip, waitStartedAt: undefined } : trip;
}
