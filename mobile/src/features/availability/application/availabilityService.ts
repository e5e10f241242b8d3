import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import type { ApiClient } from '@/core/http/apiClient';
import { isPermanentError } from '@/core/http/apiError';
import type { Location } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { AccountService } from '@/features/account/application/accountService';
import type { TrackingService } from '@/features/tracking/application/trackingService';
import type { TripService } from '@/features/trip/application/tripService';

import { AVAILABILITY_RECORD } from '../data/availabilityRecord';
import { findUnmetRequirement, type OnlineRequirement } from '../domain/onlineRequirements';
import { requestPermissions } from './requestPermissions';

/** Why the driver is offline without having chosen it. */
export type OfflineCause =
  | { kind: 'requirement_unmet'; requirement: OnlineRequirement }
  | { kind: 'no_fix' }
  | { kind: 'call_failed'; error: unknown }
  | { kind: 'connection_lost' };

export interface AvailabilityState {
  status: 'offline' | 'going_online' | 'online';
  offlineCause: OfflineCause | null;
}

export interface AvailabilityService {
  store: StoreApi<AvailabilityState>;
  reset: () => void;
  /** Prompts for permissions, waits for a fix and tells the server. A failure sets offlineCause. */
  goOnline: () => Promise<void>;
  /** Takes effect on the phone at once, and also abandons an attempt to go online. */
  goOffline: () => void;
  /** Tells the server of a `goOffline` that it has not acknowledged. */
  syncOffline: () => Promise<void>;
}

export const useAvailability = createServiceHook('availability');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  records: RecordStorage;
  account: AccountService;
  tracking: TrackingService;
  trip: TripService;
}

export function createAvailabilityService(dependencies: Dependencies): AvailabilityService {
  const { device, api, records, account, tracking, trip } = dependencies;
  const store = createStore<AvailabilityState>(() => ({ status: 'offline', offlineCause: null }));
  const intent = records.session.addRecord(AVAILABILITY_RECORD);
  // Keeps POST /online and POST /offline in the order in which the driver chose them.
  const runSerially = pLimit(1);
  let onlineAttempt: AbortController | null = null;

  function deriveStatus(): void {
    const isOnline =
      account.store.getState().driver?.online && !intent.getState().isOfflineUnsynced;
    if (isOnline) store.setState({ status: 'online', offlineCause: null });
    else store.setState({ status: onlineAttempt ? 'going_online' : 'offline' });
  }

  async function postOnline({ lat, lng }: Location, signal: AbortSignal): Promise<void> {
    const body = { location: { lat, lng }, integrity: await device.checkIntegrity() };
    account.applyDriver((await api.goOnline({ body })).data);
    if (!signal.aborted) intent.setState({ isOfflineUnsynced: false });
  }

  async function attemptOnline(signal: AbortSignal): Promise<OfflineCause | null> {
    const requirement = await requestPermissions(device.deviceSettings, tracking);
    if (requirement) return { kind: 'requirement_unmet', requirement };
    if (signal.aborted) return null;
    const fix = await tracking.getCurrentFix().catch(() => null);
    if (!fix) return { kind: 'no_fix' };
    if (!signal.aborted) await runSerially(() => postOnline(fix, signal));
    return null;
  }

  async function goOnline(): Promise<void> {
    if (store.getState().status !== 'offline') return;
    onlineAttempt = new AbortController();
    const { signal } = onlineAttempt;
    store.setState({ status: 'going_online', offlineCause: null });
    const offlineCause = await attemptOnline(signal).catch((error: unknown): OfflineCause => ({
      kind: 'call_failed',
      error,
    }));
    if (signal.aborted) return;
    onlineAttempt = null;
    store.setState({ offlineCause });
    deriveStatus();
  }

  async function postOffline(): Promise<void> {
    // Until the trip's last command has synced, the server would reject the call.
    const hasUnsyncedTrip = trip.store.getState().unsyncedTripIds.length > 0;
    if (!intent.getState().isOfflineUnsynced || hasUnsyncedTrip) return;
    try {
      account.applyDriver((await api.goOffline()).data);
      intent.setState({ isOfflineUnsynced: false });
    } catch (error) {
      // A rejection means that a bid won first, so the driver stays online for that trip.
      if (isPermanentError(error)) intent.setState({ isOfflineUnsynced: false });
    }
  }

  function syncOffline(): Promise<void> {
    return runSerially(postOffline);
  }

  function abortOnlineAttempt(): void {
    onlineAttempt?.abort();
    onlineAttempt = null;
  }

  function goOffline(): void {
    if (trip.getActiveTrip()) return;
    abortOnlineAttempt();
    intent.setState({ isOfflineUnsynced: true });
    void syncOffline();
  }

  function reset(): void {
    abortOnlineAttempt();
    store.setState(store.getInitialState());
  }

  function notifySetOffline(body: string): void {
    notifyDriver(device, 'offline', { title: i18n.t('events.setOffline.title'), body });
  }

  function handleAccountChange(): void {
    const { driver } = account.store.getState();
    const wasSetOffline = driver?.online === false && store.getState().status === 'online';
    if (wasSetOffline && driver.offlineReason === 'connection_lost') {
      store.setState({ offlineCause: { kind: 'connection_lost' } });
      notifySetOffline(i18n.t('events.setOffline.connectionLost'));
    }
    if (wasSetOffline && driver.offlineReason === 'blocked') {
      notifySetOffline(i18n.t('home.block.notice'));
    }
    deriveStatus();
  }

  /** Goes offline when a permission is revoked, and clears the guidance once it is restored. */
  function enforceRequirements(): void {
    const requirement = findUnmetRequirement(tracking.store.getState().deviceStatus);
    const { status, offlineCause } = store.getState();
    if (offlineCause?.kind === 'requirement_unmet' && offlineCause.requirement !== requirement) {
      store.setState({ offlineCause: null });
    }
    if (!requirement || status !== 'online' || trip.getActiveTrip()) return;
    goOffline();
    store.setState({ offlineCause: { kind: 'requirement_unmet', requirement } });
    notifySetOffline(i18n.t('events.setOffline.requirementUnmet'));
  }

  intent.subscribe(deriveStatus);
  account.store.subscribe(handleAccountChange);
  tracking.store.subscribe(enforceRequirements);
  trip.store.subscribe(enforceRequirements);

  return { store, reset, goOnline, goOffline, syncOffline };
}
