import { isRejection } from '@/core/http/apiError';
import type { Bid } from '@/core/http/generated/types.gen';
import { useExclusiveMutation, type ExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { describeError } from '@/core/i18n/describeError';
import { showToast } from '@/core/toast/toastStore';

import { useBidding } from './biddingService';

/** After any other failure, the bid itself shows that its result is being checked. */
function reportRejection(error: Error): void {
  if (isRejection(error)) showToast(describeError(error), 'error');
}

/** Takes the fare of a new bid, or the new price of the open one. */
export function useSubmitBid(
  requestId: string,
  onCreate?: () => void,
): ExclusiveMutation<Bid | null, number> {
  const bidding = useBidding();

  return useExclusiveMutation({
    mutationFn: (fareLkr: number) => bidding.submitBid(requestId, fareLkr),
    onSuccess: (bid) => bid && onCreate?.(),
    onError: reportRejection,
  });
}

/** Takes the bid's ID. */
export function useWithdrawBid(): ExclusiveMutation<void, string> {
  return useExclusiveMutation({ mutationFn: useBidding().withdrawBid, onError: reportRejection });
}
