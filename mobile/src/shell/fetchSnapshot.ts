import type { ConnectedServices } from './services';
import { openDriverStorage } from './session';

/**
 * Returns a function that fetches GET /me and applies it, which makes up for every event that the
 * socket missed. Fetches may overlap, since one on a dead connection hangs until its timeout.
 */
export function createSnapshotFetcher(services: ConnectedServices): () => Promise<void> {
  const { device, api, auth, clock, resyncTrigger, syncQueue } = services;
  // A consumer may read the state that the earlier ones have applied.
  const consumers = [
    services.account,
    services.trip,
    services.bidding,
    services.availability,
    services.earnings,
    services.sos,
  ];
  let startedSequence = 0;
  let appliedSequence = 0;

  return async function fetchSnapshot() {
    const session = auth.store.getState();
    const sequence = ++startedSequence;
    const appliedSequenceBeforeFetch = appliedSequence;
    const appliers = consumers.map((consumer) => consumer.prepareForSnapshot());
    const startedAt = device.monotonicClock.now();

    const { data: snapshot } = await api.getMe();
    clock.calibrate(snapshot.serverTime, device.monotonicClock.now() - startedAt);
    if (auth.store.getState() !== session) return;
    if (snapshot.driver) await openDriverStorage(services, snapshot.driver.id);
    if (auth.store.getState() !== session || sequence < appliedSequence) return;

    const hasOverlapped = appliedSequence !== appliedSequenceBeforeFetch;
    appliedSequence = sequence;
    await Promise.all(appliers.map((applySnapshot) => applySnapshot(snapshot)));
    // After a sign-in, the snapshot's driver ID is what opens the queue.
    void syncQueue.flush();
    // This snapshot could not replace the records that an earlier one changed during its fetch.
    if (hasOverlapped && sequence === startedSequence) resyncTrigger.requestResync();
  };
}
