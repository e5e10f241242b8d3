import { createFakeStorage } from '@test/fakeDevice';
import { flushPromises } from '@test/launchApp';
import fc from 'fast-check';

import { REQUEST_TIMEOUT_MS } from '@/core/http/apiClient';
import { createNetworkError } from '@/core/http/apiError';

import { createSyncQueue } from './syncQueue';

/** Drives a queue against a server that, like the real one, stores each `at` once. */
async function createSimulation() {
  const enqueuedIds = [];
  const storedIds = new Set();
  let rows = new Map();
  let uploads = [];
  let queue;

  function createId() {
    enqueuedIds.push(`${enqueuedIds.length}`);
    return enqueuedIds.at(-1);
  }

  function storeItem(item) {
    (item.pings ?? [item.command]).forEach(({ at }) => storedIds.add(at));
  }

  function settleUpload({ isReceived, isAcknowledged }) {
    const upload = uploads.shift();
    if (!upload) return;
    if (isReceived) storeItem(upload.item);
    if (isAcknowledged) upload.resolve();
    else upload.reject(createNetworkError('The connection was lost.'));
  }

  const operations = {
    enqueuePing: () => queue.enqueuePing({ tripId: 'trip', lat: 7, lng: 80, at: createId() }),
    enqueueCommand: () => queue.enqueueCommand({ tripId: 'trip', action: 'start', at: createId() }),
    flushQueue: () => void queue.flush(),
    deliverUpload: () => settleUpload({ isReceived: true, isAcknowledged: true }),
    loseRequest: () => settleUpload({ isReceived: false, isAcknowledged: false }),
    loseAcknowledgement: () => settleUpload({ isReceived: true, isAcknowledged: false }),
    passDeadline: () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS),
    restartApp: () => {
      rows = new Map(rows);
      uploads = [];
      const sendItem = (item) =>
        new Promise((resolve, reject) => uploads.push({ item, resolve, reject }));
      queue = createSyncQueue({
        device: { storage: createFakeStorage(rows), monotonicClock: performance },
        sendItem,
      });
      return queue.open('driver');
    },
  };

  async function runOperations(names) {
    for (const name of names) {
      await operations[name]();
      await flushPromises();
    }
  }

  async function drainQueue() {
    while (rows.size > 0) await runOperations(['flushQueue', 'deliverUpload']);
  }

  await operations.restartApp();
  return {
    operationNames: Object.keys(operations),
    runOperations,
    drainQueue,
    enqueuedIds,
    storedIds,
  };
}

test('lost requests, lost acknowledgements and restarts lose, repeat and reorder nothing', async () => {
  const { operationNames } = await createSimulation();
  const scripts = fc.array(fc.constantFrom(...operationNames), { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(scripts, async (script) => {
      const { runOperations, drainQueue, enqueuedIds, storedIds } = await createSimulation();

      await runOperations(script);
      await drainQueue();

      expect([...storedIds]).toEqual(enqueuedIds);
    }),
    { seed: 1, numRuns: 100 },
  );
});
