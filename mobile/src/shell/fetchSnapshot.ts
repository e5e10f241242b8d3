import type { ConnectedServices } from './services';
import { openDriverStorage } from './session';

/** Fetches GET /me and applies it, which makes up for every event that the socket missed. */
export async function fetchSnapshot(services: ConnectedServices): Promise<void> {
  const { device, api, auth, clock, account, syncQueue, trip, bidding } = services;
  const session = auth.store.getState();
  const appliers = [account, bidding, trip].map((consumer) => consumer.prepareForSnapshot());
  const startedAt = device.monotonicClock.now();

  const { data: snapshot } = await api.getMe();
  clock.calibrate(snapshot.serverTime, device.monotonicClock.now() - startedAt);
  if (auth.store.getState() !== session) return;
  if (snapshot.driver) await openDriverStorage(services, snapshot.driver.id);
  if (auth.store.getState() !== session) return;

  await Promise.all(appliers.map((applySnapshot) => applySnapshot(snapshot)));
  // After a sign-in, the snapshot's driver ID is what opens the queue.
  void syncQueue.flush();
}
