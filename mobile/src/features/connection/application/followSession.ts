import type { ConnectedServices } from './connectedServices';
import { clearDriverState } from './storedState';

/** Opens the socket and the queue for a session, and closes them when it ends. */
export function followSession(services: ConnectedServices): void {
  const { api, realtime, preferences, auth, account, syncQueue } = services;

  auth.store.subscribe((session) => {
    if (session.status === 'signed_in') realtime.connect(session.token);
    if (session.status === 'signed_out') {
      realtime.disconnect();
      clearDriverState(services);
    }
  });

  // A driver who registers gets an ID without a new snapshot.
  account.store.subscribe(({ driver }) => {
    if (driver) void syncQueue.open(driver.id);
  });

  account.onDeleted(() => {
    void syncQueue.clear();
    preferences.update({ emergencyContact: null });
  });

  realtime.onUnauthorized(auth.expireSession);
  api.onRefusal(({ status }) => {
    if (status === 401) auth.expireSession();
  });
}
