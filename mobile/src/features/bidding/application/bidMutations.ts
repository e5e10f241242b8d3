import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isRejection } from '@/core/http/apiError';
import type { Bid } from '@/core/http/generated/types.gen';
import { describeError } from '@/core/i18n/describeError';
import { showToast } from '@/core/toast/toastStore';

import { useBidding } from './biddingService';

/** After any other failure, the bid itself shows that its result is being checked. */
function reportRefusal(error: Error): void {
  if (isRejection(error)) showToast(describeError(error), 'error');
}

/** Takes the fare of a new bid, or the new price of the open one. */
export function useSubmitBid(
  requestId: string,
  onCreate?: () => void,
): UseMutationResult<Bid | null, Error, number> {
  const bidding = useBidding();

  return useMutation({
    mutationFn: (fareLkr: number) => bidding.submitBid(requestId, fareLkr),
    onSuccess: (bid) => bid && onCreate?.(),
    onError: reportRefusal,
  });
}

/** Takes the bid's ID. */
export function useWithdrawBid(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useBidding().withdrawBid, onError: reportRefusal });
}
