import type { Bid, CreateBidBody, RideRequest } from '@/core/http/generated/types.gen';

export const MAX_OPEN_BID_COUNT = 3;

export interface RequestAlert {
  request: RideRequest;
  startedAt: number;
  endsAt: number;
  /** False when the driver opened the request from the list. */
  shouldRing: boolean;
}

/** A call that the server has not confirmed. */
export interface BidWrite {
  /** The new bid, or null for a withdrawal. */
  body: CreateBidBody | null;
  /** False once the response is lost. The next snapshot then shows whether the call took effect. */
  isSending: boolean;
}

/** The driver's bid on one request. At least one of `openBid` and `write` is set. */
export interface ActiveBid {
  request: RideRequest;
  openBid: Bid | null;
  write: BidWrite | null;
}

/** What the driver has been told of a request. A request only moves forward through these. */
export type RequestStage = 'listed' | 'alerted' | 'closed';

export interface StoredBiddingState {
  /** The requests that the server lets the driver bid on, with or without a bid. */
  openRequests: RideRequest[];
  requestStages: Record<string, RequestStage>;
  activeBids: ActiveBid[];
  /** Newest first. They also stop a late response from reopening a bid. */
  closedBids: Bid[];
}

export interface BiddingState extends StoredBiddingState {
  /** The driver is online and has no active trip. */
  isAcceptingRequests: boolean;
  /** The request on screen. */
  alert: RequestAlert | null;
  /** The requests that wait for their alert, oldest first. */
  queuedRequests: RideRequest[];
  /** A notice of missed requests has sounded, and the screen has not offered their list yet. */
  hasPendingNotice: boolean;
  /** Until this time, a call that timed out could still reach the server and take effect. */
  lateWriteDeadline: number;
}

export const INITIAL_BIDDING_STATE: BiddingState = {
  openRequests: [],
  requestStages: {},
  activeBids: [],
  closedBids: [],
  isAcceptingRequests: false,
  alert: null,
  queuedRequests: [],
  hasPendingNotice: false,
  lateWriteDeadline: 0,
};

export function findById<Value extends { id: string }>(
  records: Value[],
  id: string | undefined,
): Value | undefined {
  return records.find((record) => record.id === id);
}

export function findActiveBid(state: BiddingState, requestId: string): ActiveBid | undefined {
  return state.activeBids.find(({ request }) => request.id === requestId);
}

/** Returns the last fare that the server confirmed, or else the one that was sent. */
export function getActiveFareLkr({ openBid, write }: ActiveBid): number {
  return (openBid ?? write?.body)?.fareLkr ?? 0;
}

/** Counts the bids that can win, including those that the server has not confirmed. */
export function countOpenBids(state: BiddingState): number {
  return state.activeBids.length;
}

/** Reports whether the server may hold an open bid, whose outcome the app must not miss. */
export function canBidWin(state: BiddingState, now: number): boolean {
  return countOpenBids(state) > 0 || now < state.lateWriteDeadline;
}

export function isAtBidLimit(state: BiddingState): boolean {
  return countOpenBids(state) >= MAX_OPEN_BID_COUNT;
}

/** Returns the open requests on which the driver has no bid. */
export function listAvailableRequests(state: BiddingState): RideRequest[] {
  if (!state.isAcceptingRequests) return [];
  return state.openRequests.filter(({ id }) => !findActiveBid(state, id));
}

export function countAvailableRequests(state: BiddingState): number {
  return listAvailableRequests(state).length;
}
