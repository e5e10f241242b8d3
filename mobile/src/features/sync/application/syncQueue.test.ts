import { createFakeStorage } from '@test/fakeDevice';
import { getToastMessage } from '@test/launchApp';

import { REQUEST_TIMEOUT_MS } from '@/core/http/apiClient';
import { ApiError } from '@/core/http/apiError';

import { createSyncQueue } from './syncQueue';

function buildPing(at, tripId?) {
  return { tripId, lat: 7.365, lng: 80.617, at };
}

function buildCommand(tripId, action) {
  return { tripId, action, at: '2027-01-08T04:00:00.000Z' };
}

async function openQueue(driverId = 'driver', storage = createFakeStorage()) {
  const sendItem = jest.fn(async () => undefined);
  const queue = createSyncQueue({ device: { storage, monotonicClock: performance }, sendItem });
  await queue.open(driverId);
  return { queue, sendItem, storage, getEntries: () => queue.store.getState().entries };
}

test('the newest idle ping replaces the earlier ones', async () => {
  const { queue, getEntries } = await openQueue();

  await queue.enqueuePing(buildPing('first'));
  await queue.enqueuePing(buildPing('second'));

  expect(getEntries()).toMatchObject([{ pings: [{ at: 'second' }] }]);
});

test('trip pings are stored in rows of at most 40', async () => {
  const { queue, getEntries } = await openQueue();

  for (let index = 0; index < 100; index++) await queue.enqueuePing(buildPing(`${index}`, 'trip'));

  expect(getEntries().map((entry) => entry.pings.length)).toEqual([40, 40, 20]);
});

test("a permanent error drops that trip's later commands and sends the rest", async () => {
  const { queue, sendItem } = await openQueue();
  sendItem.mockRejectedValueOnce(new ApiError(409, { code: 'invalid_transition', message: '' }));
  await queue.enqueueCommand(buildCommand('rejected', 'start'));
  await queue.enqueueCommand(buildCommand('rejected', 'complete'));
  await queue.enqueueCommand(buildCommand('next', 'arrive'));

  await queue.flush();

  expect(sendItem.mock.calls.map(([item]) => item.command.action)).toEqual(['start', 'arrive']);
});

test.each([0, 401, 429, 500, 503])('an entry stays queued after status %d', async (status) => {
  const { queue, sendItem, getEntries } = await openQueue();
  sendItem.mockRejectedValue(new ApiError(status, { code: 'internal_error', message: '' }));
  await queue.enqueueCommand(buildCommand('trip', 'complete'));

  await queue.flush();

  expect(getEntries()).toHaveLength(1);
});

test('only one upload is in flight', async () => {
  const { queue, sendItem } = await openQueue();
  sendItem.mockReturnValue(new Promise(() => {}));
  await queue.enqueueCommand(buildCommand('trip', 'complete'));

  void queue.flush();
  await queue.flush();

  expect(sendItem).toHaveBeenCalledTimes(1);
});

test('a ping that is queued during an upload does not repeat the uploaded ones', async () => {
  const { queue, sendItem } = await openQueue();
  await queue.enqueuePing(buildPing('first', 'trip'));
  sendItem.mockImplementationOnce(() => queue.enqueuePing(buildPing('second', 'trip')));

  await queue.flush();

  const sentPings = sendItem.mock.calls.flatMap(([item]) => item.pings);
  expect(sentPings.map(({ at }) => at)).toEqual(['first', 'second']);
});

test('an acknowledgement that arrives after the session has ended is ignored', async () => {
  const { queue, sendItem } = await openQueue();
  const handleAccepted = jest.fn();
  queue.events.on('commandAccepted', handleAccepted);
  await queue.enqueueCommand(buildCommand('trip', 'start'));
  sendItem.mockImplementationOnce(async () => {
    queue.reset();
    return { id: 'trip' };
  });

  await queue.flush();

  expect(handleAccepted).not.toHaveBeenCalled();
});

test('an upload that never settles is repeated after its deadline', async () => {
  const { queue, sendItem, getEntries } = await openQueue();
  sendItem.mockReturnValueOnce(new Promise(() => {}));
  await queue.enqueueCommand(buildCommand('trip', 'complete'));
  void queue.flush();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await queue.flush();

  expect(getEntries()).toEqual([]);
});

test("another driver does not get the previous driver's queue", async () => {
  const { queue, storage } = await openQueue('first driver');
  await queue.enqueueCommand(buildCommand('trip', 'complete'));

  const { getEntries } = await openQueue('second driver', storage);

  expect(getEntries()).toEqual([]);
});

test('a failed write is shown to the driver', async () => {
  const { queue, storage } = await openQueue();
  storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await queue.enqueueCommand(buildCommand('trip', 'start'));

  expect(getToastMessage()).toMatch(/Couldn’t save/);
});

test('the next write also stores an entry whose write failed', async () => {
  const { queue, storage } = await openQueue();
  storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await queue.enqueueCommand(buildCommand('trip', 'start'));

  await queue.enqueueCommand(buildCommand('trip', 'complete'));

  const { getEntries } = await openQueue('driver', storage);
  expect(getEntries()).toHaveLength(2);
});

test('entries load in the order of their sequence, whatever the order of the keys', async () => {
  const { queue, storage } = await openQueue();
  await queue.enqueueCommand(buildCommand('trip', 'start'));
  await queue.enqueueCommand(buildCommand('trip', 'complete'));
  storage.getAllKeys.mockResolvedValue((await storage.getAllKeys()).reverse());

  const { getEntries } = await openQueue('driver', storage);

  expect(getEntries().map(({ command }) => command.action)).toEqual(['start', 'complete']);
});
