import type { Bid, RideRequest, Trip } from '@/core/http/generated/types.gen';

import {
  findActiveBid,
  findById,
  type ActiveBid,
  type BiddingState,
  type BidWrite,
} from './biddingState';
import { getBidOutcome } from './bidOutcome';
import { closeRequest } from './requestReducers';

const MAX_CLOSED_BID_COUNT = 20;

/** Changes the active bid on `request` at its index, or appends one. */
export function updateActiveBid(
  state: BiddingState,
  request: RideRequest,
  changes: Partial<ActiveBid>,
): BiddingState {
  const current = findActiveBid(state, request.id);
  const updated = { request, openBid: null, write: null, ...current, ...changes };
  const activeBids = current
    ? state.activeBids.map((activeBid) => (activeBid === current ? updated : activeBid))
    : [...state.activeBids, updated];
  return { ...state, activeBids };
}

/** Merges a response or an event, in any order. */
export function mergeBid(state: BiddingState, bid: Bid): BiddingState {
  if (findById(state.closedBids, bid.id)) return state;
  const request = findActiveBid(state, bid.requestId)?.request;
  if (bid.status === 'open') {
    return request ? updateActiveBid(state, request, { openBid: bid }) : state;
  }
  // The trip has the passenger's number, which must not be stored beyond the trip's end.
  const closedBid = { ...bid, trip: undefined, dropoffLabel: request?.dropoff.label };
  const closedBids = [closedBid, ...state.closedBids].slice(0, MAX_CLOSED_BID_COUNT);
  const nextState = { ...state, closedBids };
  return bid.status === 'withdrawn' ? nextState : closeRequest(nextState, bid.requestId);
}

/** A trip's cancellation can overtake the snapshot or the response that carries its won bid. */
export function markCancelledWins(state: BiddingState, trips: Trip[]): BiddingState {
  const isOutdated = (bid: Bid): boolean =>
    getBidOutcome(bid) === 'won' &&
    trips.some((trip) => trip.requestId === bid.requestId && trip.state === 'cancelled');
  if (!state.closedBids.some(isOutdated)) return state;
  const closedBids = state.closedBids.map((bid): Bid =>
    isOutdated(bid) ? { ...bid, requestStatus: 'cancelled' } : bid,
  );
  return { ...state, closedBids };
}

function isWriteSettled({ body }: BidWrite, openBid: Bid | null, closedBids: Bid[]): boolean {
  if (!body) return !openBid;
  if (body.id === openBid?.id || findById(closedBids, body.id)) return true;
  // A replacement withdraws the earlier bid, so any other outcome of that bid means that it failed.
  const replacedBid = findById(closedBids, body.replacesBidId);
  return replacedBid !== undefined && replacedBid.status !== 'withdrawn';
}

function settleActiveBid(activeBid: ActiveBid, closedBids: Bid[]): ActiveBid {
  let { openBid, write } = activeBid;
  if (findById(closedBids, openBid?.id)) openBid = null;
  if (write && isWriteSettled(write, openBid, closedBids)) write = null;
  const hasChanged = openBid !== activeBid.openBid || write !== activeBid.write;
  return hasChanged ? { ...activeBid, openBid, write } : activeBid;
}

/** Removes each bid that has closed and each write whose result is known. */
export function settleBids(state: BiddingState): BiddingState {
  const activeBids = state.activeBids
    .map((activeBid) => settleActiveBid(activeBid, state.closedBids))
    .filter(({ openBid, write }) => openBid ?? write);
  const hasChanged = state.activeBids.some((activeBid, index) => activeBid !== activeBids[index]);
  return hasChanged ? { ...state, activeBids } : state;
}
