import type { Trip } from '@/core/http/generated/types.gen';

/** Ended trips are kept so that a late response for one of them cannot reopen it. */
const MAX_TRIP_COUNT = 5;

function getAcceptedTime(trip: Trip): number {
  return Date.parse(trip.timestamps.accepted);
}

/**
 * Returns the trips, newest first, with the highest known version of `trip` among them. A known
 * trip that is still one of `tripsBeforeFetch` is replaced whatever its version.
 */
export function mergeTrip(trips: Trip[], trip: Trip, tripsBeforeFetch: Trip[]): Trip[] {
  const knownTrip = trips.find(({ id }) => id === trip.id);
  if (knownTrip && knownTrip.version >= trip.version && !tripsBeforeFetch.includes(knownTrip)) {
    return trips;
  }
  return [trip, ...trips.filter(({ id }) => id !== trip.id)]
    .sort((first, second) => getAcceptedTime(second) - getAcceptedTime(first))
    .slice(0, MAX_TRIP_COUNT);
}
