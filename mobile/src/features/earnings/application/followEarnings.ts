import type { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';
import type { TripService, TripsState } from '@/features/trip/application/tripService';
import { isTripActive } from '@/features/trip/domain/tripRules';

import { EARNINGS_KEY, invalidateEarnings } from '../data/earningsQueries';

interface Dependencies {
  device: DeviceAdapters;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  trip: TripService;
}

function listSyncedEndedTripIds({ trips, unsyncedTripIds }: TripsState): string[] {
  return trips
    .filter((trip) => !isTripActive(trip) && !unsyncedTripIds.includes(trip.id))
    .map(({ id }) => id);
}

/** Refetches earnings once the server has a trip's end, and stale ones when they can be seen. */
export function followEarnings({ device, queryClient, realtime, trip }: Dependencies): void {
  function refetchStaleQueries(): void {
    if (!device.appLifecycle.isForeground()) return;
    void queryClient.refetchQueries(
      { queryKey: EARNINGS_KEY, type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }

  trip.store.subscribe((state, previousState) => {
    const previousIds = listSyncedEndedTripIds(previousState);
    const hasTripEnded = listSyncedEndedTripIds(state).some((id) => !previousIds.includes(id));
    if (hasTripEnded) void invalidateEarnings(queryClient);
  });
  realtime.store.subscribe(({ status }) => {
    if (status === 'connected') refetchStaleQueries();
  });
  device.appLifecycle.onChange(refetchStaleQueries);
}
