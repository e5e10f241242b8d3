import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { describeError } from '@/core/i18n/describeError';
import { showToast } from '@/core/toast/toastStore';

import { useBidding } from './biddingService';

/** Takes the bid's ID, and reports a failure in a toast. */
export function useWithdrawBid(): UseMutationResult<void, Error, string> {
  const bidding = useBidding();

  return useMutation({
    mutationFn: bidding.withdrawBid,
    onError: (error) => showToast(describeError(error), 'error'),
  });
}
