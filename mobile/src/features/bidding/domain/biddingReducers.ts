import type {
  Bid,
  BidStatus,
  ClosedRequest,
  RideRequest,
  Snapshot,
} from '@/core/http/generated/types.gen';

import { putRecord, type BiddingState, type RequestAlert } from './biddingState';

export const ALERT_DURATION_MS = 30_000;

function createAlert(request: RideRequest, now: number): RequestAlert {
  const endsAt = Math.min(now + ALERT_DURATION_MS, Date.parse(request.expiresAt));
  return { request, startedAt: now, endsAt, shouldRing: true };
}

/** Ends an alert that is past its deadline, and opens the next queued request if none is open. */
export function advanceAlerts(state: BiddingState, now: number): BiddingState {
  if (state.alert && now < state.alert.endsAt) return state;
  const [request, ...queuedRequests] = state.queuedRequests.filter(
    ({ expiresAt }) => now < Date.parse(expiresAt),
  );
  return { ...state, alert: request ? createAlert(request, now) : null, queuedRequests };
}

export function queueRequest(state: BiddingState, request: RideRequest): BiddingState {
  if (!state.isAcceptingRequests) return state;
  if (request.id in state.requests || request.id in state.closedRequests) return state;
  return {
    ...state,
    requests: putRecord(state.requests, request),
    queuedRequests: [...state.queuedRequests, request],
  };
}

export function reopenRequest(
  state: BiddingState,
  request: RideRequest,
  now: number,
): BiddingState {
  if (!state.isAcceptingRequests || state.alert || request.id in state.closedRequests) return state;
  return { ...state, alert: { ...createAlert(request, now), shouldRing: false } };
}

export function removeAlert(state: BiddingState, requestId: string): BiddingState {
  return {
    ...state,
    alert: state.alert?.request.id === requestId ? null : state.alert,
    queuedRequests: state.queuedRequests.filter(({ id }) => id !== requestId),
  };
}

export function setAcceptingRequests(
  state: BiddingState,
  isAcceptingRequests: boolean,
): BiddingState {
  if (isAcceptingRequests) return { ...state, isAcceptingRequests };
  return { ...state, isAcceptingRequests, alert: null, queuedRequests: [] };
}

export function closeRequest(state: BiddingState, closedRequest: ClosedRequest): BiddingState {
  const closedRequests = putRecord(state.closedRequests, closedRequest);
  return removeAlert({ ...state, closedRequests }, closedRequest.id);
}

export function mergeBid(state: BiddingState, bid: Bid): BiddingState {
  const knownBid = state.bids[bid.id];
  if (knownBid && knownBid.status !== 'open') return state;
  return removeAlert({ ...state, bids: putRecord(state.bids, bid) }, bid.requestId);
}

/** Infers how a bid closed while the socket was down. */
function inferOutcome(state: BiddingState, bid: Bid, snapshot: Snapshot): BidStatus {
  const { activeTrip, driver, serverTime } = snapshot;
  if (activeTrip?.requestId === bid.requestId) return 'won';
  if (activeTrip || !driver?.online) return 'withdrawn';
  const expiresAt = state.requests[bid.requestId]?.expiresAt ?? serverTime;
  return Date.parse(expiresAt) <= Date.parse(serverTime) ? 'expired' : 'lost';
}

/**
 * Merges a snapshot. Only `bidsBeforeFetch` can be closed by their absence from it: a bid that was
 * created while the snapshot loaded is absent although it is open.
 */
export function mergeSnapshot(
  state: BiddingState,
  snapshot: Snapshot,
  bidsBeforeFetch: Bid[],
): BiddingState {
  const closedBids = bidsBeforeFetch
    .filter((bid) => !snapshot.openBids.some(({ id }) => id === bid.id))
    .map((bid) => ({ ...bid, status: inferOutcome(state, bid, snapshot) }));
  const requests = snapshot.bidRequests.reduce(putRecord, state.requests);
  return [...snapshot.openBids, ...closedBids].reduce(mergeBid, { ...state, requests });
}
