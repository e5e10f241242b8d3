import { router } from 'expo-router';
import { useCallback } from 'react';

import { useTrip } from '@/features/trip/application/tripService';

/** Returns a function that opens the Bids tab from any screen except an active trip. */
export function useOpenBidsTab(): () => void {
  const trip = useTrip();

  return useCallback(() => {
    if (trip.getActiveTrip()) return;
    trip.dismissEndedTrip();
    if (router.canDismiss()) router.dismissTo('/bids');
    else router.navigate('/bids');
  }, [trip]);
}
