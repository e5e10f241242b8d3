import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import type { ApiClient } from '@/core/http/apiClient';
import { isPermanentRefusal } from '@/core/http/apiError';
import type { Location } from '@/core/http/generated/types.gen';
import { zDriver } from '@/core/http/generated/zod.gen';
import { i18n } from '@/core/i18n/i18n';
import { createSerialRunner } from '@/core/services/createSerialRunner';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore } from '@/core/storage/createPersistedStore';
import type { AccountService } from '@/features/account/application/accountService';
import type { TrackingService } from '@/features/tracking/application/trackingService';
import type { TripService } from '@/features/trip/application/tripService';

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
  load: () => Promise<void>;
  reset: () => void;
  /** Prompts for permissions, waits for a fix and tells the server. A failure sets offlineCause. */
  goOnline: () => Promise<void>;
  /** Takes effect on the phone at once, and also abandons an attempt to go online. */
  goOffline: () => void;
  /** Tells the server of a `goOffline` that it has not acknowledged. */
  syncOffline: () => Promise<void>;
}

export const [AvailabilityProvider, useAvailability] =
  createServiceContext<AvailabilityService>('availability');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  account: AccountService;
  tracking: TrackingService;
  trip: TripService;
}

export function createAvailabilityService(dependencies: Dependencies): AvailabilityService {
  const { device, api, account, tracking, trip } = dependencies;
  const store = createStore<AvailabilityState>(() => ({ status: 'offline', offlineCause: null }));
  const intent = createPersistedStore(device.storage, 'availability', { isOfflineUnsynced: false });
  // Keeps POST /online and POST /offline in the order in which the driver chose them.
  const runSerially = createSerialRunner();
  let onlineAttempt: AbortController | null = null;

  function deriveStatus(): void {
    const isOnline =
      account.store.getState().driver?.online && !intent.getState().isOfflineUnsynced;
    if (isOnline) store.setState({ status: 'online', offlineCause: null });
    else store.setState({ status: onlineAttempt ? 'going_online' : 'offline' });
  }

  async function postOnline({ lat, lng }: Location, signal: AbortSignal): Promise<void> {
    const data = { location: { lat, lng }, integrity: await device.checkIntegrity() };
    account.applyDriver(await api.request(zDriver, { method: 'POST', url: '/online', data }));
    if (!signal.aborted) intent.reset();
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
    // Until the trip's last command has synced, the server would refuse the call.
    const hasUnsyncedTrip = trip.store.getState().unsyncedTripIds.length > 0;
    if (!intent.getState().isOfflineUnsynced || hasUnsyncedTrip) return;
    try {
      account.applyDriver(await api.request(zDriver, { method: 'POST', url: '/offline' }));
      intent.reset();
    } catch (error) {
      // A refusal means that a bid won first, so the driver stays online for that trip.
      if (isPermanentRefusal(error)) intent.reset();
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
    store.setState({ offlineCause: null });
    intent.reset();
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

  return { store, load: intent.load, reset, goOnline, goOffline, syncOffline };
}
