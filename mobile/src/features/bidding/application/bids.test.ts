import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, getToastMessage } from '@test/launchApp';
import {
  closeBid,
  launchWithOpenBid,
  launchWithRequest,
  reconnectAfter,
} from '@test/launchBidding';
import { buildBid, buildRequest, buildTrip } from '@test/records';

import { dismissToast } from '@/core/toast/toastStore';

import { listAvailableRequests } from '../domain/biddingState';
import { getBidOutcome, listBidResults } from '../domain/bidOutcome';

const CREATE_BID = /^POST \/bids$/;

test('a bid goes to the request on screen when a second one arrives during the call', async () => {
  const { services, server, request, getState } = await launchWithRequest();
  const secondRequest = buildRequest();

  const submission = services.bidding.submitBid(request.id, 350);
  server.createRequest(secondRequest);

  expect(await submission).toMatchObject({ requestId: request.id });
  expect(getState().alert.request).toEqual(secondRequest);
});

test('a double tap sends one bid', async () => {
  const { services, server, request } = await launchWithRequest();

  await Promise.all([350, 350].map((fare) => services.bidding.submitBid(request.id, fare)));

  expect(server.listCalls(CREATE_BID)).toHaveLength(1);
});

test('a withdrawn bid returns its request to the list', async () => {
  const { services, request, bid, getState } = await launchWithOpenBid();

  await services.bidding.withdrawBid(bid.id);

  expect(listAvailableRequests(getState())).toEqual([request]);
});

test('a bid that follows a withdrawn one has a new ID', async () => {
  const { services, request, bid } = await launchWithOpenBid();
  await services.bidding.withdrawBid(bid.id);

  const secondBid = await services.bidding.submitBid(request.id, 350);

  expect(secondBid.id).not.toBe(bid.id);
});

test('a response does not reopen a bid whose outcome arrived first', async () => {
  const { services, server, request, getState } = await launchWithRequest();
  server.setHandler(CREATE_BID, ({ body }) => {
    server.sendEvent('bid:update', buildBid({ ...body, status: 'lost' }));
    return replyWith(buildBid(body));
  });

  await services.bidding.submitBid(request.id, 350);

  expect(getState().activeBids).toEqual([]);
});

test.each([
  ['a new bid', launchWithRequest],
  ['a new price', launchWithOpenBid],
])('a snapshot that was already loading does not undo %s', async (_, launch) => {
  const { services, server, request, getState } = await launch();
  const snapshot = server.buildSnapshot();
  const sendSnapshot = server.holdReply(/^GET \/me$/);
  const resync = services.connection.resync();
  await flushPromises();

  const openBid = await services.bidding.submitBid(request.id, 300);
  sendSnapshot(replyWith(snapshot));
  await resync;

  expect(getState().activeBids).toEqual([{ request, openBid, write: null }]);
});

test.each(['alert', 'list'])('a bid from the %s on a closed request names it', async (origin) => {
  const { services, server, request } = await launchWithRequest();
  if (origin === 'list') services.bidding.skipRequest(request.id);
  server.setHandler(CREATE_BID, () => rejectWith(409, 'request_closed'));

  await services.bidding.submitBid(request.id, 350);

  expect(getToastMessage()).toBe('No longer available: Fathima’s hire to Deegala Temple.');
});

describe('a change of price', () => {
  it('replaces the open bid in one call', async () => {
    const { services, server, request, bid } = await launchWithOpenBid();

    await services.bidding.submitBid(request.id, 300);

    expect(server.listCalls(/ \/bids/).slice(1)).toMatchObject([
      { body: { fareLkr: 300, replacesBidId: bid.id } },
    ]);
  });

  it('is not announced or listed as a withdrawal', async () => {
    const { services, request, getState } = await launchWithOpenBid();

    await services.bidding.submitBid(request.id, 300);

    expect(getToastMessage()).toBeUndefined();
    expect(listBidResults(getState(), Date.now())).toEqual([]);
  });

  it('leaves the earlier bid open if it is rejected', async () => {
    const { services, server, request, bid, getState } = await launchWithOpenBid();
    server.setHandler(CREATE_BID, () => rejectWith(429, 'rate_limited'));

    await expect(services.bidding.submitBid(request.id, 300)).rejects.toThrow();

    expect(getState().activeBids).toEqual([{ request, openBid: bid, write: null }]);
  });
});

test.each([
  ['withdrew', ({ services, bid }) => services.bidding.withdrawBid(bid.id)],
  ['changed', ({ services, request }) => services.bidding.submitBid(request.id, 300)],
])('an acceptance just before the driver %s the bid opens the trip', async (verb, sendWrite) => {
  const app = await launchWithOpenBid();
  closeBid(app.server, app.bid, { status: 'won' });
  app.server.trip = buildTrip({ requestId: app.request.id });
  app.server.setHandler(/ \/bids/, () => rejectWith(409, 'bid_already_won'));

  await sendWrite(app);
  await flushPromises();

  expect(app.services.trip.getActiveTrip()).toEqual(app.server.trip);
  expect(getToastMessage()).toMatch(`just before you ${verb} it`);
});

describe('an outcome', () => {
  const LOSS = { status: 'lost', requestStatus: 'assigned', winningFareLkr: 300 } as const;

  it.each([
    [LOSS, 'Fathima chose another driver.'],
    [{ ...LOSS, requestStatus: 'cancelled' }, 'Fathima chose another driver.'],
    [{ status: 'lost', requestStatus: 'cancelled' }, 'Fathima cancelled the request.'],
    [{ status: 'expired', requestStatus: 'expired' }, 'Fathima didn’t answer in time.'],
    [{ status: 'withdrawn', requestStatus: 'open' }, 'Your bid to Fathima was withdrawn.'],
    [
      { status: 'won', requestStatus: 'cancelled' },
      'Fathima accepted your bid, but the hire was then cancelled.',
    ],
  ] as const)('of %j without signal reads "%s"', async (result, expected) => {
    const { server, bid } = await launchWithOpenBid();

    await reconnectAfter(server, () => closeBid(server, bid, result));

    expect(getToastMessage()).toBe(expected);
  });

  it('does not hide another that arrives with it', async () => {
    const { services, server, bid } = await launchWithOpenBid();
    const { id } = server.createRequest(buildRequest({ passengerFirstName: 'Nimal' }));
    const bids = [bid, await services.bidding.submitBid(id, 350)];

    await reconnectAfter(server, () => bids.forEach((openBid) => closeBid(server, openBid, LOSS)));

    expect(getToastMessage()).toBe('Fathima chose another driver.\nNimal chose another driver.');
  });

  it('is announced after a restart if the app was closed at the time', async () => {
    const { server, bid, restart } = await launchWithOpenBid();
    closeBid(server, bid, LOSS);

    await restart();

    expect(getToastMessage()).toBe('Fathima chose another driver.');
  });

  it('is not repeated by a snapshot or a restart', async () => {
    const { services, server, bid, restart } = await launchWithOpenBid();
    server.sendEvent('bid:update', closeBid(server, bid, LOSS));
    expect(getToastMessage()).toBe('Fathima chose another driver.');
    dismissToast();

    await services.connection.resync();
    await restart();

    expect(getToastMessage()).toBeUndefined();
  });

  it('is not guessed for a bid that the server no longer has', async () => {
    const { server, getState } = await launchWithOpenBid();

    await reconnectAfter(server, () => (server.openBids = []));

    expect(getState().activeBids).toEqual([]);
    expect(getToastMessage()).toBeUndefined();
  });
});

describe('a missed win whose cancellation overtakes its snapshot', () => {
  async function cancelDuringResync() {
    const app = await launchWithOpenBid();
    const { services, server, request, bid } = app;
    closeBid(server, bid, { status: 'won', requestStatus: 'assigned' });
    server.trip = buildTrip({ requestId: request.id });
    const snapshot = server.buildSnapshot();
    const sendSnapshot = server.holdReply(/^GET \/me$/);
    const resync = services.connection.resync();
    const trip = server.updateTrip({ state: 'cancelled', cancelledBy: 'passenger' });
    server.sendEvent('trip:update', trip);
    sendSnapshot(replyWith(snapshot));
    await resync;
    return app;
  }

  it('is announced', async () => {
    await cancelDuringResync();

    expect(getToastMessage()).toBe('Fathima accepted your bid, but the hire was then cancelled.');
  });

  it('is listed as cancelled', async () => {
    const { getState } = await cancelDuringResync();

    expect(listBidResults(getState(), Date.now()).map(getBidOutcome)).toEqual(['wonThenCancelled']);
  });
});

test('an open bid survives a restart without signal', async () => {
  const { server, request, bid, restart } = await launchWithOpenBid();
  server.setReachable(false);

  const { services } = await restart();

  expect(services.bidding.store.getState().activeBids).toEqual([
    { request, openBid: bid, write: null },
  ]);
});

test('the end of the session erases the stored bids without an announcement', async () => {
  const { services, server, bid, storedRows } = await launchWithOpenBid();
  server.isTokenValid = false;

  await services.connection.resync();
  await flushPromises();

  expect(storedRows.get('bidding')).not.toContain(bid.requestId);
  expect(getToastMessage() ?? '').not.toContain('Fathima');
});
