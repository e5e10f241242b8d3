import { ZodError } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { notifyDriver } from '@/core/device/notifyDriver';
import { i18n } from '@/core/i18n/i18n';
import { createServiceHook } from '@/core/services/servicesContext';

import type { Services } from './services';

/** `outdated` is below the operator's minimum version; `unreadable` cannot parse GET /me. */
export type UpdateReason = 'outdated' | 'unreadable';

/** Takes a release that can no longer work with the server off duty, once its trip has ended. */
export interface AppUpdateService {
  store: StoreApi<{ reason: UpdateReason | null }>;
  recordResyncResult: (result: PromiseSettledResult<unknown>) => void;
  reset: () => void;
}

export const useAppUpdate = createServiceHook('appUpdate');

type Dependencies = Pick<
  Services,
  'device' | 'diagnostics' | 'resyncTrigger' | 'account' | 'availability' | 'trip'
>;

function isVersionBelow(version: string, minimumVersion: string): boolean {
  const parts = version.split('.');
  const difference = minimumVersion
    .split('.')
    .map((minimumPart, index) => parseInt(parts[index] ?? '0', 10) - Number(minimumPart))
    .find((partDifference) => partDifference !== 0);
  return difference !== undefined && difference < 0;
}

/** An object without `serverTime` is no snapshot: it comes from a carrier or a captive portal. */
function isUnreadableSnapshotError(error: unknown): boolean {
  return error instanceof ZodError && error.issues.every(({ path }) => path[0] !== 'serverTime');
}

export function createAppUpdateService(dependencies: Dependencies): AppUpdateService {
  const { device, diagnostics, resyncTrigger, account, availability, trip } = dependencies;
  const store = createStore<{ reason: UpdateReason | null }>(() => ({ reason: null }));
  let isSnapshotUnreadable = false;

  function getReason(): UpdateReason | null {
    if (isSnapshotUnreadable) return 'unreadable';
    const minimumVersion = account.store.getState().settings?.minimumAppVersion;
    const { appVersion } = device.configuration;
    return minimumVersion && isVersionBelow(appVersion, minimumVersion) ? 'outdated' : null;
  }

  function enforceUpdate(): void {
    const reason = getReason();
    store.setState({ reason });
    const isOffline = availability.store.getState().status === 'offline';
    if (!reason || isOffline || trip.getActiveTrip()) return;
    availability.goOffline();
    notifyDriver(device, 'offline', {
      title: i18n.t('events.setOffline.title'),
      body: i18n.t(`update.${reason}.message`),
    });
  }

  function recordResyncResult(result: PromiseSettledResult<unknown>): void {
    if (result.status === 'fulfilled') {
      isSnapshotUnreadable = false;
    } else if (isUnreadableSnapshotError(result.reason) && !isSnapshotUnreadable) {
      isSnapshotUnreadable = true;
      diagnostics.reportError(result.reason);
    }
    enforceUpdate();
  }

  function reset(): void {
    isSnapshotUnreadable = false;
    store.setState({ reason: null });
  }

  // A snapshot applies its settings before its trip, so a new minimum is enforced after a resync.
  account.store.subscribe(() => {
    if (getReason() !== store.getState().reason) resyncTrigger.requestResync();
  });
  trip.store.subscribe(enforceUpdate);

  return { store, recordResyncResult, reset };
}
