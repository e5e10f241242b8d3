import type { LocationFix } from '@/core/geo/locationFix';

import { applyDuty, applyTrackingMode } from './applyDuty';
import { scheduleBackgroundRetries } from './backgroundRetries';
import { watchLocationService } from './locationServiceCheck';
import { subscribeToLockScreen } from './lockScreenDisplay';
import type { Services } from './services';
import { openDriverStorage } from './session';
import { splitPreferences } from './splitPreferences';
import {
  subscribeToDevice,
  subscribeToDuty,
  subscribeToServer,
  subscribeToSession,
} from './subscriptions';

export interface RunningServices extends Services {
  /** The location task's callback. In the background it takes the place of every timer. */
  handleBackgroundFixes: (fixes: LocationFix[]) => Promise<void>;
}

/** Needs no token, so that fixes are queued even while secure storage cannot be read. */
async function loadStoredState(services: Services): Promise<void> {
  const { device, diagnostics, records, account } = services;
  await records.phone.open();
  await records.session.open();
  const { driver } = account.store.getState();
  await splitPreferences(device.storage, driver?.id).catch(diagnostics.reportError);
  if (driver) await openDriverStorage(services, driver.id);
}

async function initializeServices(services: Services): Promise<void> {
  const { device, diagnostics } = services;
  await loadStoredState(services).catch(diagnostics.reportError);
  device.alertChannel.register().catch(diagnostics.reportError);
  applyDuty(services);
  subscribeToSession(services);
  subscribeToDuty(services);
  subscribeToLockScreen(services);
  subscribeToServer(services);
  subscribeToDevice(services);
  scheduleBackgroundRetries(services);
}

/** Loads the stored state, connects the services to each other, and restores the session. */
export function startServices(services: Services): RunningServices {
  const initialization = initializeServices(services);
  const sessionRestoration = initialization.then(services.auth.restoreSession);
  const checkLocationService = watchLocationService(services);

  async function handleBackgroundFixes(fixes: LocationFix[]): Promise<void> {
    await initialization;
    await services.tracking.recordFixes(fixes);
    // An unconfirmed bid expires without a change of any store.
    applyTrackingMode(services);
    await sessionRestoration;
    await Promise.all([checkLocationService(), services.connection.retryPendingWork()]);
  }

  return { ...services, handleBackgroundFixes };
}
