import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, getToastMessage } from '@test/launchApp';
import {
  closeBid,
  launchWithOpenBid,
  launchWithRequest,
  reconnectAfter,
} from '@test/launchBidding';

import { dismissToast } from '@/core/toast/toastStore';

import { canBidWin } from '../domain/biddingState';

const submitBid = ({ services, request }) => services.bidding.submitBid(request.id, 300);
const withdrawBid = ({ services, bid }) => services.bidding.withdrawBid(bid.id);

const WRITES = {
  bid: [launchWithRequest, submitBid],
  'price change': [launchWithOpenBid, submitBid],
  withdrawal: [launchWithOpenBid, withdrawBid],
};

/** Leaves the fault in place, so that no resync settles the write. */
async function failWrite(name: string, lostPart: string) {
  const [launch, sendWrite] = WRITES[name];
  const app = await launch();
  if (lostPart === 'response') app.server.isLosingReplies = true;
  else app.server.setReachable(false);
  await expect(sendWrite(app)).rejects.toThrow();
  await flushPromises();
  return app;
}

function restoreSignal({ server }) {
  return reconnectAfter(server, () => (server.isLosingReplies = false));
}

describe.each([
  ['bid', 'response', [300], 'Your bid of Rs.\u00a0300 reached Fathima.'],
  ['bid', 'request', [], 'Your bid didn’t reach Fathima.'],
  ['price change', 'response', [300], 'Your bid of Rs.\u00a0300 reached Fathima.'],
  [
    'price change',
    'request',
    [350],
    'That didn’t go through. Fathima still sees your bid of Rs.\u00a0350.',
  ],
  ['withdrawal', 'response', [], 'Your bid to Fathima was withdrawn.'],
  [
    'withdrawal',
    'request',
    [350],
    'That didn’t go through. Fathima still sees your bid of Rs.\u00a0350.',
  ],
])('a %s whose %s was lost', (name, lostPart, expectedFares, expectedMessage) => {
  it('stays unconfirmed, also after a restart', async () => {
    const { services } = await (await failWrite(name, lostPart)).restart();

    expect(services.bidding.store.getState().activeBids).toMatchObject([
      { write: { isSending: false } },
    ]);
    expect(getToastMessage()).toBeUndefined();
  });

  it('is settled by the next snapshot', async () => {
    const app = await failWrite(name, lostPart);

    await restoreSignal(app);

    expect(app.getState().activeBids).toMatchObject(
      expectedFares.map((fareLkr) => ({ openBid: { fareLkr }, write: null })),
    );
    expect(getToastMessage()).toBe(expectedMessage);
  });
});

test('a bid that the app was sending when it was killed is settled after the restart', async () => {
  const app = await launchWithRequest();
  app.server.holdReply(/^POST \/bids/);
  void submitBid(app);
  await flushPromises();

  await app.restart();

  expect(getToastMessage()).toBe('Your bid didn’t reach Fathima.');
});

test('a snapshot does not settle a bid that is still being sent', async () => {
  const app = await launchWithRequest();
  app.server.holdReply(/^POST \/bids/);
  void submitBid(app);

  await app.services.connection.resync();

  expect(app.getState().activeBids).toMatchObject([{ write: { isSending: true } }]);
});

test('a snapshot from before the failure does not settle a bid', async () => {
  const app = await launchWithRequest();
  const sendReply = app.server.holdReply(/^POST \/bids/);
  const submission = submitBid(app);
  const applySnapshot = app.services.bidding.prepareForSnapshot();
  app.server.holdReply(/^GET \/me/);
  sendReply(rejectWith(503, 'service_unavailable'));
  await expect(submission).rejects.toThrow();

  applySnapshot(app.server.buildSnapshot());

  expect(app.getState().activeBids).toHaveLength(1);
});

test('an unconfirmed bid that has closed is announced by its outcome', async () => {
  const app = await failWrite('bid', 'response');
  closeBid(app.server, app.server.openBids[0], { status: 'lost', requestStatus: 'cancelled' });

  await restoreSignal(app);

  expect(getToastMessage()).toBe('Fathima cancelled the request.');
});

test.each([
  ['price change', 'just before you changed it'],
  ['withdrawal', 'just before you withdrew it'],
])('a win in spite of a %s that never arrived is explained', async (name, expectedText) => {
  const app = await failWrite(name, 'request');
  closeBid(app.server, app.bid, { status: 'won' });

  await restoreSignal(app);

  expect(getToastMessage()).toMatch(expectedText);
});

test('a new bid removes the message that the previous one did not arrive', async () => {
  const app = await failWrite('bid', 'request');
  await restoreSignal(app);

  await submitBid(app);

  expect(getToastMessage()).toBeUndefined();
});

test('a retry sends the same bid ID', async () => {
  const app = await failWrite('bid', 'response');

  await expect(submitBid(app)).rejects.toThrow();

  const [firstCall, secondCall] = app.server.listCalls(/^POST \/bids/);
  expect(secondCall.body.id).toBe(firstCall.body.id);
});

test('a retry with another fare changes the price of the bid that arrived', async () => {
  const { services, server, request } = await failWrite('bid', 'response');
  server.isLosingReplies = false;

  await services.bidding.submitBid(request.id, 420);

  expect(server.openBids).toMatchObject([{ fareLkr: 420 }]);
});

test('a rejected retry leaves the first attempt unconfirmed', async () => {
  const app = await failWrite('bid', 'response');
  app.server.isLosingReplies = false;
  app.server.setHandler(/./, () => rejectWith(429, 'rate_limited'));

  await expect(submitBid(app)).rejects.toThrow();

  expect(app.getState().activeBids).toMatchObject([{ write: { isSending: false } }]);
});

test('a retry that finds its bid won fetches the trip', async () => {
  const app = await failWrite('bid', 'response');
  const { server } = app;
  server.isLosingReplies = false;
  server.setHandler(/^POST \/bids/, () => replyWith({ ...server.openBids[0], status: 'won' }));
  const snapshotCount = server.listCalls(/^GET \/me/).length;

  await submitBid(app);
  await flushPromises();

  expect(server.listCalls(/^GET \/me/)).toHaveLength(snapshotCount + 1);
});

test('a bid that timed out may still win until its request expires', async () => {
  const app = await failWrite('bid', 'request');

  await restoreSignal(app);

  const expiresAt = Date.parse(app.request.expiresAt);
  expect(canBidWin(app.getState(), expiresAt - 1)).toBe(true);
  expect(canBidWin(app.getState(), expiresAt)).toBe(false);
});

test('a bid that reaches the server after the snapshot that settled it is announced', async () => {
  const app = await failWrite('bid', 'request');
  const { body } = app.getState().activeBids[0].write;
  await restoreSignal(app);
  dismissToast();

  await app.server.handleCall({ route: 'POST /bids', body, transport: 'http' });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getToastMessage()).toBe('Your bid of Rs.\u00a0300 reached Fathima.');
});
