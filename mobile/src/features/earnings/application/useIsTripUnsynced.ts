import { useStore } from 'zustand';

import { useTrip } from '@/features/trip/application/tripService';

/** The server measures a trip, so an unsynced one still has its planned distance and route. */
export function useIsTripUnsynced(tripId: string): boolean {
  return useStore(useTrip().store, (state) => state.unsyncedTripIds.includes(tripId));
}
