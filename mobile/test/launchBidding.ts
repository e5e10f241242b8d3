import type { Bid } from '@/core/http/generated/types.gen';

import type { FakeServer } from './FakeServer';
import { flushPromises, launchApp } from './launchApp';
import { buildRequest } from './records';

/** Starts the app with one request ringing. */
export async function launchWithRequest() {
  const app = await launchApp();
  const request = app.server.createRequest(buildRequest());
  return { ...app, request, getState: app.services.bidding.store.getState };
}

/** Starts the app with an open bid of Rs. 350. */
export async function launchWithOpenBid() {
  const app = await launchWithRequest();
  return { ...app, bid: await app.services.bidding.submitBid(app.request.id, 350) };
}

/** Cuts the network, runs `change` and restores the network. */
export async function reconnectAfter(server: FakeServer, change: () => unknown) {
  server.setReachable(false);
  change();
  server.setReachable(true);
  await flushPromises();
}

/** Closes a bid and its request on the server, without an event. */
export function closeBid(server: FakeServer, bid: Bid, result: Partial<Bid>) {
  server.openRequests = server.openRequests.filter(({ id }) => id !== bid.requestId);
  return server.setBidResult(bid.id, result);
}
