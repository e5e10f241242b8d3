import pLimit from 'p-limit';

import type { DeviceAdapters, Unsubscribe } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { LocationFix } from '@/core/geo/locationFix';
import { i18n } from '@/core/i18n/i18n';

/** Switches the phone's two sources of fixes. Each call is idempotent. */
export interface LocationUpdates {
  setForegroundEnabled: (isEnabled: boolean) => void;
  setBackgroundEnabled: (isEnabled: boolean) => void;
}

export function createLocationUpdates(
  { location, appLifecycle }: DeviceAdapters,
  diagnostics: Diagnostics,
  handleForegroundFix: (fix: LocationFix) => void,
): LocationUpdates {
  const runSerially = pLimit(1);
  let stopWatching: Unsubscribe | null = null;
  /** Null at launch, when the service of the previous process may still be registered. */
  let isServiceRunning: boolean | null = null;

  function setForegroundEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      stopWatching ??= location.watchFixes(handleForegroundFix);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  async function startService(): Promise<void> {
    // Android forbids starting a foreground service from the background.
    if (isServiceRunning || !appLifecycle.isForeground()) return;
    await location.startBackgroundUpdates({
      title: i18n.t('events.tracking.title'),
      body: i18n.t('events.tracking.body'),
    });
    isServiceRunning = true;
  }

  async function stopService(): Promise<void> {
    if (isServiceRunning === false) return;
    await location.stopBackgroundUpdates();
    isServiceRunning = false;
  }

  function setBackgroundEnabled(isEnabled: boolean): void {
    runSerially(isEnabled ? startService : stopService).catch(diagnostics.reportError);
  }

  return { setForegroundEnabled, setBackgroundEnabled };
}
