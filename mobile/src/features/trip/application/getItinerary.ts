import type { Trip } from '@/core/http/generated/types.gen';
import type { Itinerary, Leg } from '@/features/navigation/application/itinerary';

function getActiveLeg({ state, waitStartedAt }: Trip): Leg | null {
  if (state === 'in_progress') return 'dropoff';
  // A driver who reported the arrival from afar still needs directions to the pickup.
  return waitStartedAt ? null : 'pickup';
}

/** Returns the itinerary of an active trip. */
export function getItinerary(trip: Trip): Itinerary {
  const { id: tripId, pickup, dropoff } = trip;
  return { tripId, pickup, dropoff, activeLeg: getActiveLeg(trip) };
}
