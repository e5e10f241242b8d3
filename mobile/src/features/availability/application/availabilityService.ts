import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { isRejection } from '@/core/http/apiError';
import type { Location } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';
import type { ResyncTrigger } from '@/core/resync/resyncTrigger';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';
import type { AccountService } from '@/features/account/application/accountService';
import type { AuthService } from '@/features/auth/application/authService';
import type { TrackingService } from '@/features/tracking/application/trackingService';
import type { TripService } from '@/features/trip/application/tripService';

import { AVAILABILITY_RECORD } from '../data/availabilityRecord';
import {
  PHASE_STATUSES,
  type AvailabilityPhase,
  type AvailabilityState,
  type OfflineCause,
} from '../domain/availabilityState';
import { findUnmetRequirement } from '../domain/onlineRequirements';
import { announceSetOffline } from './announceSetOffline';
import { createOutageMonitor, type OutageState } from './outageMonitor';
import { requestPermissions } from './requestPermissions';

export interface AvailabilityService extends SnapshotConsumer {
  store: StoreApi<AvailabilityState>;
  outageStore: StoreApi<OutageState>;
  reset: () => void;
  /** Prompts for permissions, waits for a fix and tells the server. A failure sets offlineCause. */
  goOnline: () => Promise<void>;
  /** Takes effect on the phone at once, and also abandons an attempt to go online. */
  goOffline: () => void;
  /** Call it regularly. It makes the server match the driver's choice, and warns of an outage. */
  syncStatus: () => Promise<void>;
}

export const useAvailability = createServiceHook('availability');

interface OnlineAttempt {
  phase: 'locating' | 'sending';
}

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  records: RecordStorage;
  realtime: RealtimeClient;
  resyncTrigger: ResyncTrigger;
  clock: ServerClock;
  auth: AuthService;
  account: AccountService;
  tracking: TrackingService;
  trip: TripService;
}

export function createAvailabilityService(dependencies: Dependencies): AvailabilityService {
  const { device, api, records, resyncTrigger, auth, account, tracking, trip } = dependencies;
  const store = createStore<AvailabilityState>(() => ({
    status: 'offline',
    phase: 'offline',
    offlineCause: null,
  }));
  const choice = records.session.addRecord(AVAILABILITY_RECORD);
  const outages = createOutageMonitor({ ...dependencies, isWaitingForRequests, getPhase });
  // Keeps POST /online and POST /offline in the order in which the driver chose them.
  const runSerially = pLimit(1);
  let currentAttempt: OnlineAttempt | null = null;
  /** What the driver is shown if a snapshot finds that POST /online did not arrive. */
  let undeliveredCause: OfflineCause = { kind: 'unexplained' };

  function isWaitingForRequests(): boolean {
    return store.getState().status === 'online' && !trip.getActiveTrip();
  }

  function getPhase(): AvailabilityPhase {
    const { driver } = account.store.getState();
    if (currentAttempt) return currentAttempt.phase;
    if (choice.getState().isOnlineUnconfirmed) return 'checking';
    if (choice.getState().hasChosenOffline) return driver?.online ? 'going_offline' : 'offline';
    if (driver?.online)
      return outages.store.getState().outage?.isAnnounced ? 'no_signal' : 'online';
    const canResume = driver?.offlineReason === 'connection_lost' && outages.canResume();
    return canResume ? 'resuming' : 'offline';
  }

  function deriveState(): void {
    const previousState = store.getState();
    const phase = getPhase();
    if (phase === previousState.phase) return;
    const status = PHASE_STATUSES[phase];
    store.setState(
      status === 'offline' ? { status, phase } : { status, phase, offlineCause: null },
    );
    if (previousState.status === 'online' && phase === 'offline') reportSetOffline();
  }

  /** Tells a driver who has just gone offline why, unless that was the driver's own choice. */
  function reportSetOffline(): void {
    const { driver } = account.store.getState();
    if (!driver || choice.getState().hasChosenOffline || auth.isRevokingSession()) return;
    const reason = driver.offlineReason ?? 'unexplained';
    if (reason !== 'blocked') store.setState({ offlineCause: { kind: reason } });
    announceSetOffline(device, reason);
  }

  function endAttempt(offlineCause: OfflineCause | null): void {
    currentAttempt = null;
    store.setState({ offlineCause });
    choice.setState({ isOnlineUnconfirmed: false });
  }

  async function postOnline({ lat, lng }: Location): Promise<void> {
    const body = { location: { lat, lng }, integrity: await device.checkIntegrity() };
    await account.applyDriverResponse(api.goOnline({ body }));
  }

  async function attemptOnline(attempt: OnlineAttempt): Promise<OfflineCause | null> {
    const requirement = await requestPermissions(device.deviceSettings, tracking);
    if (requirement) return { kind: 'requirement_unmet', requirement };
    if (attempt !== currentAttempt) return null;
    const fix = await tracking.getCurrentFix().catch(() => null);
    if (!fix) return { kind: 'no_fix' };
    if (attempt !== currentAttempt) return null;
    attempt.phase = 'sending';
    choice.setState({ hasChosenOffline: false, isOnlineUnconfirmed: true });
    await runSerially(async () => {
      if (attempt === currentAttempt) await postOnline(fix);
    });
    return null;
  }

  async function goOnline(): Promise<void> {
    if (store.getState().status !== 'offline') return;
    const attempt: OnlineAttempt = { phase: 'locating' };
    currentAttempt = attempt;
    deriveState();
    try {
      const offlineCause = await attemptOnline(attempt);
      if (attempt === currentAttempt) endAttempt(offlineCause);
    } catch (error) {
      if (attempt !== currentAttempt) return;
      const mayHaveArrived = attempt.phase === 'sending' && !isRejection(error);
      undeliveredCause = { kind: 'call_failed', error };
      if (!mayHaveArrived) return endAttempt(undeliveredCause);
      currentAttempt = null;
      deriveState();
      resyncTrigger.requestResync();
    }
  }

  /** A bid that won first keeps the driver online until its trip's last command has synced. */
  async function postOffline(): Promise<void> {
    if (trip.getActiveTrip() || trip.store.getState().unsyncedTripIds.length > 0) return;
    // After a failure the phase stays, so the next `syncStatus` repeats the call.
    await Promise.allSettled([account.applyDriverResponse(api.goOffline())]);
  }

  async function resumeOnline(): Promise<void> {
    const location =
      tracking.store.getState().accurateFix ?? account.store.getState().driver?.lastLocation;
    try {
      if (location) await postOnline(location);
    } catch (error) {
      if (isRejection(error)) outages.store.setState({ outage: null });
    }
  }

  async function sendPendingCall(): Promise<void> {
    const { phase } = store.getState();
    if (phase === 'going_offline') await postOffline();
    if (phase === 'resuming') await resumeOnline();
  }

  async function syncStatus(): Promise<void> {
    deriveState();
    outages.checkOutage();
    explainWonTrip();
    if (runSerially.pendingCount === 0) await runSerially(sendPendingCall);
  }

  function goOffline(): void {
    if (trip.getActiveTrip()) return;
    currentAttempt = null;
    choice.setState({ hasChosenOffline: true, isOnlineUnconfirmed: false });
    void syncStatus();
  }

  function explainWonTrip(): void {
    const tripId = trip.getActiveTrip()?.id;
    const { hasChosenOffline, explainedTripId } = choice.getState();
    if (!hasChosenOffline || !tripId || tripId === explainedTripId) return;
    if (!device.appLifecycle.isForeground()) return;
    choice.setState({ explainedTripId: tripId });
    showToast(i18n.t('events.wonBeforeOffline'));
  }

  /** Runs after the account service has applied the same snapshot. */
  function prepareForSnapshot(): ApplySnapshot {
    const checkedChoice = getPhase() === 'checking' ? choice.getState() : null;
    return function applySnapshot() {
      const { driver } = account.store.getState();
      outages.recordContact();
      if (driver?.online) outages.endOutage();
      if (checkedChoice === choice.getState()) {
        endAttempt(undeliveredCause);
        if (!driver?.online) announceSetOffline(device, 'unexplained');
      }
      if (getPhase() === 'resuming') void syncStatus();
    };
  }

  /** The driver's event can arrive before the response to POST /online, or in its place. */
  function handleGoneOnline(): void {
    outages.endOutage();
    if (currentAttempt?.phase !== 'locating') endAttempt(null);
  }

  /** Goes offline when a permission is revoked, and clears the guidance once it is restored. */
  function enforceRequirements(): void {
    const requirement = findUnmetRequirement(tracking.store.getState().deviceStatus);
    const { offlineCause } = store.getState();
    if (offlineCause?.kind === 'requirement_unmet' && offlineCause.requirement !== requirement) {
      store.setState({ offlineCause: null });
    }
    if (!requirement || !isWaitingForRequests()) return;
    goOffline();
    store.setState({ offlineCause: { kind: 'requirement_unmet', requirement } });
    announceSetOffline(device, 'requirement_unmet');
  }

  function reset(): void {
    currentAttempt = null;
    store.setState(store.getInitialState());
  }

  choice.subscribe(deriveState);
  outages.store.subscribe(deriveState);
  account.store.subscribe(({ driver, settings }, previousState) => {
    if (driver?.online && previousState.driver?.online === false) handleGoneOnline();
    if (driver?.offlineReason === 'connection_lost' && previousState.driver?.online) {
      outages.recordPresenceTimeout();
    }
    // A new status or minimum version outdates the reason for which the last call failed.
    if (
      driver?.status !== previousState.driver?.status ||
      settings?.minimumAppVersion !== previousState.settings?.minimumAppVersion
    ) {
      store.setState({ offlineCause: null });
    }
    deriveState();
  });
  tracking.store.subscribe(enforceRequirements);
  trip.store.subscribe(() => {
    enforceRequirements();
    // Tracking stops with the trip, so no later location callback would send the call.
    if (getPhase() === 'going_offline' && api.hasToken()) void syncStatus();
  });

  return {
    store,
    outageStore: outages.store,
    reset,
    goOnline,
    goOffline,
    syncStatus,
    prepareForSnapshot,
  };
}
