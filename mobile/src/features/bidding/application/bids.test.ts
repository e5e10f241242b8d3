import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, getToastMessage, launchApp } from '@test/launchApp';
import { buildBid, buildRequest, buildTrip } from '@test/records';

import { listOpenBids } from '../domain/biddingState';

const CREATE_BID = /^POST \/bids$/;

async function launchWithOpenBid() {
  const request = buildRequest();
  const bid = buildBid({ requestId: request.id });
  const app = await launchApp({ serverState: { openBids: [bid], bidRequests: [request] } });
  return { ...app, request, bid };
}

test('a bid goes to the request on screen when a second one arrives during the call', async () => {
  const { services, server } = await launchApp();
  const [firstRequest, secondRequest] = [buildRequest(), buildRequest()];
  server.sendEvent('request:new', firstRequest);

  const submission = services.bidding.submitBid(firstRequest.id, 350);
  server.sendEvent('request:new', secondRequest);

  expect(await submission).toMatchObject({ requestId: firstRequest.id });
  expect(services.bidding.store.getState().alert.request).toEqual(secondRequest);
});

test('a retry sends the same bid ID', async () => {
  const { services, server } = await launchApp();
  const request = buildRequest();
  server.setHandler(CREATE_BID, () => Promise.reject(new Error('timeout')));

  await expect(services.bidding.submitBid(request.id, 350)).rejects.toThrow();
  await expect(services.bidding.submitBid(request.id, 350)).rejects.toThrow();

  const [firstCall, secondCall] = server.listCalls(CREATE_BID);
  expect(secondCall.body.id).toBe(firstCall.body.id);
});

test('a bid that replaces a withdrawn one has a new ID', async () => {
  const { services } = await launchApp();
  const request = buildRequest();
  const firstBid = await services.bidding.submitBid(request.id, 350);
  services.bidding.applyBid({ ...firstBid, status: 'withdrawn' });

  const secondBid = await services.bidding.submitBid(request.id, 350);

  expect(secondBid.id).not.toBe(firstBid.id);
});

test('a response does not reopen a bid whose outcome arrived first', async () => {
  const { services, server } = await launchApp();
  server.setHandler(CREATE_BID, ({ body }) => {
    server.sendEvent('bid:update', buildBid({ ...body, status: 'lost' }));
    return replyWith(buildBid(body));
  });

  await services.bidding.submitBid(buildRequest().id, 350);

  expect(listOpenBids(services.bidding.store.getState())).toEqual([]);
});

test('a bid that is created while the snapshot loads survives it', async () => {
  const { services, server } = await launchApp();
  const sendSnapshot = server.holdReply(/^GET \/me$/);
  const resync = services.connection.resync();

  const bid = await services.bidding.submitBid(buildRequest().id, 350);
  sendSnapshot(replyWith(server.buildSnapshot()));
  await resync;

  expect(listOpenBids(services.bidding.store.getState())).toEqual([bid]);
});

test('a bid on a closed request says that it is no longer available', async () => {
  const { services, server } = await launchApp();
  server.setHandler(CREATE_BID, () => rejectWith(409, 'request_closed'));

  await services.bidding.submitBid(buildRequest().id, 350);

  expect(getToastMessage()).toBe('No longer available');
});

test.each([
  ['lost', 'Fathima chose another driver.'],
  ['expired', 'Fathima didn’t answer in time.'],
])('a %s bid shows its toast', async (status, expected) => {
  const { server, bid } = await launchWithOpenBid();

  server.sendEvent('bid:update', { ...bid, status });

  expect(getToastMessage()).toBe(expected);
});

test('a bid on a cancelled request names the cancellation', async () => {
  const { server, request, bid } = await launchWithOpenBid();

  server.sendEvent('request:closed', { id: request.id, status: 'cancelled' });
  server.sendEvent('bid:update', { ...bid, status: 'lost' });

  expect(getToastMessage()).toBe('Fathima cancelled the request.');
});

test('a bid that closed while disconnected is removed on reconnect', async () => {
  const { services, server } = await launchWithOpenBid();
  server.setReachable(false);
  server.openBids = [];

  server.setReachable(true);
  await flushPromises();

  expect(listOpenBids(services.bidding.store.getState())).toEqual([]);
});

test('a withdrawal that loses the race opens the trip and says why', async () => {
  const { services, server, request, bid } = await launchWithOpenBid();
  Object.assign(server, { openBids: [], trip: buildTrip({ requestId: request.id }) });
  server.setHandler(/^DELETE \/bids/, () => rejectWith(409, 'bid_already_won'));

  await services.bidding.withdrawBid(bid.id);
  await flushPromises();

  expect(services.trip.getActiveTrip()).toEqual(server.trip);
  expect(getToastMessage()).toMatch(/accepted your bid just before/);
});
