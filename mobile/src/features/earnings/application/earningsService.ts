import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { TripService, TripsState } from '@/features/trip/application/tripService';
import { isTripActive } from '@/features/trip/domain/tripRules';

import { EARNINGS_KEY, invalidateEarnings } from '../data/earningsQueries';
import { TODAY_EARNINGS_RECORD, type TodayEarnings } from '../data/todayEarningsRecord';

/** Refetches the earnings once the server has a trip's end. */
export interface EarningsService {
  todayStore: StoreApi<TodayEarnings>;
  reset: () => void;
  /** Does nothing while the app is not on screen. */
  refetchStaleQueries: () => void;
}

export const useEarningsService = createServiceHook('earnings');

interface Dependencies {
  device: DeviceAdapters;
  queryClient: QueryClient;
  records: RecordStorage;
  trip: TripService;
}

function listSyncedEndedTripIds({ trips, unsyncedTripIds }: TripsState): string[] {
  return trips
    .filter((trip) => !isTripActive(trip) && !unsyncedTripIds.includes(trip.id))
    .map(({ id }) => id);
}

export function createEarningsService(dependencies: Dependencies): EarningsService {
  const { device, queryClient, records, trip } = dependencies;
  const todayStore = records.session.addRecord(TODAY_EARNINGS_RECORD);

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

  return {
    todayStore,
    reset: () => queryClient.removeQueries({ queryKey: EARNINGS_KEY }),
    refetchStaleQueries,
  };
}
