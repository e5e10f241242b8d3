import pLimit from 'p-limit';

import type { DeviceAdapters, Unsubscribe } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { LocationFix } from '@/core/geo/locationFix';
import { i18n } from '@/core/i18n/i18n';

import type { BackgroundProfile } from '../domain/pingSchedule';

/** Switches the phone's two sources of fixes. Each call is idempotent. */
export interface LocationUpdates {
  setForegroundEnabled: (isEnabled: boolean) => void;
  setBackgroundProfile: (profile: BackgroundProfile) => void;
}

export function createLocationUpdates(
  { location, appLifecycle }: DeviceAdapters,
  diagnostics: Diagnostics,
  handleForegroundFix: (fix: LocationFix) => void,
): LocationUpdates {
  const runSerially = pLimit(1);
  let stopWatching: Unsubscribe | null = null;
  /** Both are null at launch, when the updates of the previous process may still be registered. */
  let isServiceRunning: boolean | null = null;
  let isFast: boolean | null = null;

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
    isFast = null;
  }

  async function applyProfile(profile: BackgroundProfile): Promise<void> {
    if (profile === 'off') return stopService();
    await startService();
    const shouldBeFast = profile === 'fast';
    if (isFast !== shouldBeFast) await location.setFastUpdatesEnabled(shouldBeFast);
    isFast = shouldBeFast;
  }

  function setBackgroundProfile(profile: BackgroundProfile): void {
    runSerially(applyProfile, profile).catch(diagnostics.reportError);
  }

  return { setForegroundEnabled, setBackgroundProfile };
}
