import { notifyDriver } from '@/core/device/notifyDriver';
import { i18n } from '@/core/i18n/i18n';
import { getDriverKeyPrefix, removeDriverRows } from '@/core/storage/recordStorage';
import type { SignOutNotice } from '@/features/auth/domain/signOutNotice';

import type { ConnectedServices, Services } from './services';

/** Runs at a launch with a stored token, and after a sign-in. */
export function startSession({ api, realtime, connection }: Services, token: string): void {
  api.setToken(token);
  realtime.connect(token);
  connection.requestResync();
}

/** Runs once the driver's ID is known: from storage, the first snapshot or the registration. */
export async function openDriverStorage(
  { records, syncQueue }: ConnectedServices,
  driverId: string,
): Promise<void> {
  await Promise.all([records.driver.open(getDriverKeyPrefix(driverId)), syncQueue.open(driverId)]);
}

/** Runs after a sign-out, a deletion or a rejected token, and at a launch without a token. */
export function endSession(services: Services): void {
  const { api, realtime, records, queryClient, auth, availability, trip, sos } = services;
  const session = auth.store.getState();
  const reason = session.status === 'signed_out' ? session.reason : undefined;
  const wasOnDuty = availability.store.getState().status !== 'offline' || !!trip.getActiveTrip();
  const isDeleted = reason === 'account_deleted';
  const hasUnsentTrip = !isDeleted && trip.store.getState().unsyncedTripIds.length > 0;
  const hasUnsentSosAlert = sos.store.getState().pendingAlert !== null;
  api.setToken(null);
  realtime.disconnect();
  if (isDeleted) finishDeletion(services);
  records.session.reset();
  records.driver.close();
  records.driver.reset();
  resetServices(services);
  queryClient.clear();
  if (reason) reportSignOut(services, { reason, hasUnsentTrip, hasUnsentSosAlert }, wasOnDuty);
}

/** Stores the notice for the sign-in screen, and alerts a driver who relies on the session. */
function reportSignOut(
  { device, auth }: Services,
  notice: SignOutNotice,
  wasOnDuty: boolean,
): void {
  const { reason, hasUnsentTrip } = notice;
  auth.signOutStore.setState({ notice });
  if (reason === 'requested' || reason === 'account_deleted') return;
  if (!wasOnDuty && !hasUnsentTrip) return;
  const title = i18n.t(hasUnsentTrip ? 'signedOut.unsentTrip.title' : 'signedOut.title');
  notifyDriver(device, 'offline', { title, body: i18n.t(`signedOut.${reason}`) });
}

function finishDeletion({ device, diagnostics, account, syncQueue }: Services): void {
  const { driver } = account.store.getState();
  if (driver) {
    // Clearing waits for the queue's pending writes, which would otherwise restore their rows.
    syncQueue
      .clear()
      .then(() => removeDriverRows(device.storage, driver.id))
      .catch(diagnostics.reportError);
  }
}

/** A service that is not exempted by name here is reset, and does not compile without `reset`. */
function resetServices(services: Services): void {
  const { device, api, queryClient, records, realtime, clock, diagnostics, ...features } = services;
  const { resyncTrigger, preferences, auth, account, ...sessionServices } = features;
  Object.values(sessionServices).forEach((service) => service.reset());
}
