import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Trip } from '@/core/http/generated/types.gen';
import { useTrip } from '@/features/trip/application/tripService';

import { useTripQuery } from '../data/earningsQueries';

interface TripDetail {
  trip: Trip | undefined;
  isUnsynced: boolean;
  query: UseQueryResult<Trip>;
}

/**
 * The phone's copy opens without signal, and is ahead of the server's until it syncs. Afterwards the
 * server's may be ahead, because the operator can complete a cancelled trip.
 */
export function useTripDetail(tripId: string): TripDetail {
  const { trips, unsyncedTripIds } = useStore(useTrip().store);
  const localTrip = trips.find(({ id }) => id === tripId);
  const isUnsynced = unsyncedTripIds.includes(tripId);
  const query = useTripQuery(tripId, !isUnsynced);
  const isServerCurrent =
    !isUnsynced && query.data !== undefined && query.data.version >= (localTrip?.version ?? 0);
  return { trip: isServerCurrent ? query.data : localTrip, isUnsynced, query };
}
