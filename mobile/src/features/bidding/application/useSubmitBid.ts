import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Bid, RideRequest } from '@/core/http/generated/types.gen';
import { showToast } from '@/core/toast/toastStore';
import { useTrip } from '@/features/trip/application/tripService';

import { useBidding } from './biddingService';

/** Bids a fare on `request`, then opens the Bids tab unless the driver already has a trip. */
export function useSubmitBid(request: RideRequest): UseMutationResult<Bid | null, Error, number> {
  const { t } = useTranslation();
  const bidding = useBidding();
  const trip = useTrip();

  function handleSuccess(bid: Bid | null): void {
    if (!bid || trip.getActiveTrip()) return;
    // The alert may have covered the previous trip's summary, or a screen above the tabs.
    trip.dismissEndedTrip();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/bids');
  }

  function handleError(): void {
    const isAlertOpen = bidding.store.getState().alert?.request.id === request.id;
    if (isAlertOpen) return;
    showToast(t('alert.unconfirmed', { name: request.passengerFirstName }), 'error');
  }

  return useMutation({
    mutationFn: (fareLkr: number) => bidding.submitBid(request.id, fareLkr),
    onSuccess: handleSuccess,
    onError: handleError,
  });
}
