import type { Bid, RideRequest } from '@/core/http/generated/types.gen';

import { findActiveBid, findById, type ActiveBid, type BiddingState } from './biddingState';

const MAX_RESULT_COUNT = 5;
const MAX_RESULT_AGE_MS = 24 * 60 * 60_000;

export type BidOutcome =
  'won' | 'wonThenCancelled' | 'lost' | 'cancelled' | 'expired' | 'withdrawn';

/** What a snapshot or an event showed about a write that has had no response. */
export type WriteResult =
  'delivered' | 'undelivered' | 'unchanged' | 'wonBeforeChange' | 'wonBeforeWithdrawal';

export interface BidChange {
  request: RideRequest;
  kind: BidOutcome | WriteResult;
}

/** Returns null for an open bid. */
export function getBidOutcome({ status, requestStatus, winningFareLkr }: Bid): BidOutcome | null {
  // Cancelling a trip also cancels its request, whoever won it.
  if (requestStatus === 'cancelled') {
    if (status === 'won') return 'wonThenCancelled';
    if (status === 'lost' && winningFareLkr === undefined) return 'cancelled';
  }
  return status === 'open' ? null : status;
}

/** `previous` is an active bid of the state before `state`. */
function detectBidChange(previous: ActiveBid, state: BiddingState): BidChange['kind'] | null {
  const current = findActiveBid(state, previous.request.id);
  const body = previous.write?.body;
  const wasUnconfirmed = previous.write?.isSending === false;
  if (current) {
    if (!wasUnconfirmed || current.write) return null;
    return current.openBid?.id === body?.id ? 'delivered' : 'unchanged';
  }
  const closedBid =
    findById(state.closedBids, body?.id) ??
    findById(state.closedBids, previous.openBid?.id ?? body?.replacesBidId);
  if (!closedBid) return wasUnconfirmed && body ? 'undelivered' : null;
  const outcome = getBidOutcome(closedBid);
  if (outcome !== 'won' || !previous.write || closedBid.id === body?.id) return outcome;
  return body ? 'wonBeforeChange' : 'wonBeforeWithdrawal';
}

/** Returns what the driver must be told about the bids. */
export function listBidChanges(state: BiddingState, previousState: BiddingState): BidChange[] {
  const changes = previousState.activeBids.flatMap((activeBid) => {
    const kind = detectBidChange(activeBid, state);
    return kind ? [{ request: activeBid.request, kind }] : [];
  });
  // A call that timed out can reach the server after a snapshot has reported it as undelivered.
  const lateDeliveries = state.activeBids
    .filter(({ request, openBid }) => openBid && !findActiveBid(previousState, request.id))
    .map(({ request }): BidChange => ({ request, kind: 'delivered' }));
  return [...changes, ...lateDeliveries];
}

/** Returns the last bid on each request that the driver is no longer bidding on, newest first. */
export function listBidResults(state: BiddingState, now: number): Bid[] {
  return state.closedBids
    .filter((bid, _, bids) => bids.find(({ requestId }) => requestId === bid.requestId) === bid)
    .filter(({ requestId }) => !findActiveBid(state, requestId))
    .filter(({ createdAt }) => now - Date.parse(createdAt) < MAX_RESULT_AGE_MS)
    .slice(0, MAX_RESULT_COUNT);
}
