import type { Bid, ClosedRequest, RideRequest } from '@/core/http/generated/types.gen';

export const MAX_OPEN_BID_COUNT = 3;

export interface RequestAlert {
  request: RideRequest;
  startedAt: number;
  endsAt: number;
  /** False when the driver reopened the request to bid again. */
  shouldRing: boolean;
}

/** Closed requests and bids are kept, so that a late event or response cannot reopen them. */
export interface BiddingState {
  /** The driver is online and has no active trip. */
  isAcceptingRequests: boolean;
  /** The request on screen. */
  alert: RequestAlert | null;
  /** The requests that wait for their alert, oldest first. */
  queuedRequests: RideRequest[];
  requests: Record<string, RideRequest>;
  closedRequests: Record<string, ClosedRequest>;
  bids: Record<string, Bid>;
}

export const INITIAL_BIDDING_STATE: BiddingState = {
  isAcceptingRequests: false,
  alert: null,
  queuedRequests: [],
  requests: {},
  closedRequests: {},
  bids: {},
};

/** Far more than can arrive within the 90 s for which a request is open. */
const MAX_RECORD_COUNT = 200;

/** Returns `records` with `record` under its ID, dropping the oldest beyond the limit. */
export function putRecord<Value extends { id: string }>(
  records: Record<string, Value>,
  record: Value,
): Record<string, Value> {
  const entries = Object.entries({ ...records, [record.id]: record });
  return Object.fromEntries(entries.slice(-MAX_RECORD_COUNT));
}

export function listOpenBids(state: BiddingState): Bid[] {
  return Object.values(state.bids).filter((bid) => bid.status === 'open');
}

export function countOpenBids(state: BiddingState): number {
  return listOpenBids(state).length;
}
