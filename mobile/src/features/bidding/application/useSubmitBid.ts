import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/http/apiError';
import type { Bid, RideRequest } from '@/core/http/generated/types.gen';
import { describeError } from '@/core/i18n/describeError';
import { showToast } from '@/core/toast/toastStore';
import { useTrip } from '@/features/trip/application/tripService';

import { useBidding } from './biddingService';

/** Bids a fare on `request`, then opens the Bids tab unless the driver already has a trip. */
export function useSubmitBid(request: RideRequest): UseMutationResult<Bid | null, Error, number> {
  const { t } = useTranslation();
  const bidding = useBidding();
  const trip = useTrip();

  function openBidsTab(): void {
    if (trip.getActiveTrip()) return;
    // The alert may have covered the previous trip's summary, or a screen above the tabs.
    trip.dismissEndedTrip();
    // As a single action, `dismissTo` lets a form with unsaved changes prevent it and ask first.
    if (router.canDismiss()) router.dismissTo('/bids');
    else router.navigate('/bids');
  }

  function handleSuccess(bid: Bid | null): void {
    if (bid) openBidsTab();
  }

  function handleError(error: Error): void {
    const isAlertOpen = bidding.store.getState().alert?.request.id === request.id;
    if (hasErrorCode(error, 'bid_exists')) {
      // An earlier attempt with another fare succeeded, although its response was lost.
      showToast(describeError(error));
      openBidsTab();
    } else if (!isAlertOpen) {
      showToast(t('alert.unconfirmed', { name: request.passengerFirstName }), 'error');
    }
  }

  return useMutation({
    mutationFn: (fareLkr: number) => bidding.submitBid(request.id, fareLkr),
    onSuccess: handleSuccess,
    onError: handleError,
  });
}
