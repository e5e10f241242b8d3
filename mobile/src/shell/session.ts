import { i18n } from '@/core/i18n/i18n';
import { getDriverKeyPrefix, removeDriverRows } from '@/core/storage/recordStorage';
import { showToast } from '@/core/toast/toastStore';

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
  const { api, realtime, account, records, queryClient } = services;
  api.setToken(null);
  realtime.disconnect();
  if (account.isPresumedDeleted()) finishDeletion(services);
  records.session.reset();
  records.driver.close();
  records.driver.reset();
  resetServices(services);
  queryClient.clear();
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
  showToast(i18n.t('account.deletion.done'));
}

/** A service that is not exempted by name here is reset, and does not compile without `reset`. */
function resetServices(services: Services): void {
  const { device, api, queryClient, records, realtime, clock, diagnostics, ...features } = services;
  const { resyncTrigger, preferences, auth, ...sessionServices } = features;
  Object.values(sessionServices).forEach((service) => service.reset());
}
