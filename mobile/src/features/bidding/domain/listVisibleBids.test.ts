import { buildBid, buildRequest } from '@test/records';

import type { Bid } from '@/core/http/generated/types.gen';

import { closeRequest, mergeBid, setAcceptingRequests } from './biddingReducers';
import { INITIAL_BIDDING_STATE, type BiddingState } from './biddingState';
import { listVisibleBids } from './listVisibleBids';

const request = buildRequest();
const withdrawnBid = buildBid({ requestId: request.id, status: 'withdrawn' });
const openBid = buildBid({ requestId: request.id });

function buildState(bids: Bid[]) {
  const requests = { [request.id]: request };
  const state: BiddingState = { ...INITIAL_BIDDING_STATE, isAcceptingRequests: true, requests };
  return bids.reduce(mergeBid, state);
}

test('a withdrawn bid is listed while its request is open', () => {
  expect(listVisibleBids(buildState([withdrawnBid]), Date.now())).toEqual([withdrawnBid]);
});

test('a withdrawn bid is not listed after its request expires', () => {
  expect(listVisibleBids(buildState([withdrawnBid]), Date.parse(request.expiresAt))).toEqual([]);
});

test('a withdrawn bid is not listed after its request is assigned', () => {
  const state = closeRequest(buildState([withdrawnBid]), { id: request.id, status: 'assigned' });

  expect(listVisibleBids(state, Date.now())).toEqual([]);
});

test('a withdrawn bid is not listed while the driver is offline', () => {
  const state = setAcceptingRequests(buildState([withdrawnBid]), false);

  expect(listVisibleBids(state, Date.now())).toEqual([]);
});

test('a replacement takes the index of the withdrawn bid', () => {
  const otherBid = buildBid();

  const actual = listVisibleBids(buildState([withdrawnBid, otherBid, openBid]), Date.now());

  expect(actual).toEqual([openBid, otherBid]);
});
