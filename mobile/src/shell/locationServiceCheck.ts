import pLimit from 'p-limit';

import { notifyDriver } from '@/core/device/notifyDriver';
import { i18n } from '@/core/i18n/i18n';

import type { Services } from './services';

/** The time that a launching app has to reach the foreground, and a starting service to run. */
export const SERVICE_START_TIMEOUT_MS = 3_000;
/** Android destroys a revived app after its last task, which would cut the notice's sound off. */
const NOTICE_DURATION_MS = 8_000;

/**
 * Without the location service, the system soon suspends an app in the background. That happens
 * when the system has killed the app and revives it for a fix, or when the driver leaves the app
 * before the service has started. This tells the driver, and returns the function that checks again.
 */
export function watchLocationService(services: Services): () => Promise<void> {
  const { device, diagnostics, availability, trip } = services;
  const runSerially = pLimit(1);
  let notifiedTripId: string | null = null;

  async function isServiceMissing(): Promise<boolean> {
    if (device.appLifecycle.isForeground()) return false;
    if (await device.location.isServiceRunning()) return false;
    const activeTrip = trip.getActiveTrip();
    if (activeTrip) return activeTrip.id !== notifiedTripId;
    return availability.store.getState().status === 'online';
  }

  async function handleMissingService(): Promise<void> {
    if (!(await isServiceMissing())) return;
    await device.startNativeTimer(SERVICE_START_TIMEOUT_MS);
    if (!(await isServiceMissing())) return;

    const activeTrip = trip.getActiveTrip();
    if (activeTrip) notifiedTripId = activeTrip.id;
    else availability.goOffline();
    notifyDriver(device, 'offline', {
      title: i18n.t('phoneCheck.stopped.title'),
      body: i18n.t(activeTrip ? 'phoneCheck.stopped.onTrip' : 'phoneCheck.stopped.offline'),
    });
    await device.startNativeTimer(NOTICE_DURATION_MS);
  }

  function checkLocationService(): Promise<void> {
    return runSerially(handleMissingService).catch(diagnostics.reportError);
  }

  availability.store.subscribe(checkLocationService);
  device.appLifecycle.onChange(checkLocationService);
  return checkLocationService;
}
