import { isTripActive } from '@/features/trip/domain/tripRules';

import type { Services } from './services';

/** Longer than any trip. */
const ACTIVE_TRIP_DURATION_MS = 24 * 60 * 60_000;
/** Enough to read the fare to collect, or who cancelled. */
const ENDED_TRIP_DURATION_MS = 2 * 60_000;

function getDurationMs({ trip }: Services): number {
  const { currentTrip } = trip.store.getState();
  // The driver's own cancellation leads straight to Home.
  if (!currentTrip || currentTrip.cancelledBy === 'driver') return 0;
  return isTripActive(currentTrip) ? ACTIVE_TRIP_DURATION_MS : ENDED_TRIP_DURATION_MS;
}

/** Shows a trip's screens over the lock screen, so that a win can open there and stay open. */
export function subscribeToLockScreen(services: Services): void {
  let appliedDurationMs = 0;

  function applyDuration(): void {
    const durationMs = getDurationMs(services);
    if (durationMs === appliedDurationMs) return;
    appliedDurationMs = durationMs;
    void services.device.alertChannel.setLockScreenDisplay(durationMs);
  }

  applyDuration();
  services.trip.store.subscribe(applyDuration);
}
