import type { Trip } from '@/core/http/generated/types.gen';

/** Ended trips are kept so that a late response for one of them cannot reopen it. */
const MAX_TRIP_COUNT = 5;

function getAcceptedTime(trip: Trip): number {
  return Date.parse(trip.timestamps.accepted);
}

/** Returns the trips, newest first, with the highest known version of `trip` among them. */
export function mergeTrip(trips: Trip[], trip: Trip): Trip[] {
  if (trips.some(({ id, version }) => id === trip.id && version >= trip.version)) return trips;
  return [trip, ...trips.filter(({ id }) => id !== trip.id)]
    .sort((first, second) => getAcceptedTime(second) - getAcceptedTime(first))
    .slice(0, MAX_TRIP_COUNT);
}
