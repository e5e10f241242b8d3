import type { Bid } from '@/core/http/generated/types.gen';

import type { BiddingState } from './biddingState';

function canReplaceBid(state: BiddingState, { status, requestId }: Bid, now: number): boolean {
  const request = state.requests[requestId];
  if (status !== 'withdrawn' || !state.isAcceptingRequests || !request) return false;
  return !(requestId in state.closedRequests) && now < Date.parse(request.expiresAt);
}

/**
 * Returns each request's latest bid if it is open or can be replaced. A replacement keeps the
 * index of the request's first bid.
 */
export function listVisibleBids(state: BiddingState, now: number): Bid[] {
  const latestBids = new Map(Object.values(state.bids).map((bid) => [bid.requestId, bid]));
  return [...latestBids.values()].filter(
    (bid) => bid.status === 'open' || canReplaceBid(state, bid, now),
  );
}
