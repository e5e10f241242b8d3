import { createStore, type StoreApi } from 'zustand';

import type { LocationFix } from '@/core/geo/locationFix';
import { createServiceContext } from '@/core/services/createServiceContext';
import { hasElapsed } from '@/core/time/hasElapsed';
import { followEarnings } from '@/features/earnings/application/followEarnings';

import { applyServerEvent } from './applyServerEvent';
import type { ConnectedServices } from './connectedServices';
import { fetchSnapshot } from './fetchSnapshot';
import { followDuty } from './followDuty';
import { followSession } from './followSession';
import { loadStoredState } from './storedState';

const RETRY_INTERVAL_MS = 5_000;
const CLOCK_JUMP_MS = 60_000;

export interface ConnectionService {
  store: StoreApi<{ hasResyncFailed: boolean }>;
  /** Fetches and applies the server's snapshot, and reports whether that succeeded. */
  resync: () => Promise<boolean>;
  /** The location task's callback. In the background it takes the place of every timer. */
  handleBackgroundFixes: (fixes: LocationFix[]) => Promise<void>;
}

export const [ConnectionProvider, useConnection] =
  createServiceContext<ConnectionService>('connection');

/** Loads the stored state, restores the session, and keeps the services in step with the server. */
export function startConnectionService(services: ConnectedServices): ConnectionService {
  const { device, api, realtime, diagnostics, auth, syncQueue, tracking } = services;
  const store = createStore(() => ({ hasResyncFailed: false }));
  let isResyncDue = false;
  let clockCheckedAt = Date.now();

  function isSignedIn(): boolean {
    return auth.store.getState().status === 'signed_in';
  }

  async function resync(): Promise<boolean> {
    if (!isSignedIn()) return false;
    isResyncDue = false;
    const [result] = await Promise.allSettled([fetchSnapshot(services)]);
    const hasResyncFailed = result.status === 'rejected';
    if (hasResyncFailed) isResyncDue = true;
    store.setState({ hasResyncFailed });
    return !hasResyncFailed;
  }

  /** A change of the phone's clock, as by the mobile network, invalidates the server clock's offset. */
  function detectClockJump(): void {
    if (hasElapsed(clockCheckedAt, CLOCK_JUMP_MS)) isResyncDue = true;
    clockCheckedAt = Date.now();
  }

  /** Repeats whatever the network or a frozen timer left undone. */
  async function retryPendingWork(): Promise<void> {
    services.bidding.expireAlert();
    if (!isSignedIn()) return;
    detectClockJump();
    realtime.reconnectIfLost();
    await Promise.all([syncQueue.flush(), isResyncDue && resync()]);
    if (realtime.store.getState().status !== 'connected') return;
    await Promise.all([services.availability.syncOffline(), diagnostics.uploadReports()]);
  }

  function catchUpWithServer(): void {
    isResyncDue = true;
    void retryPendingWork();
  }

  function refreshDeviceStatus(): void {
    tracking.refreshDeviceStatus().catch(diagnostics.reportError);
  }

  function followServer(): void {
    auth.store.subscribe(() => {
      store.setState({ hasResyncFailed: false });
      catchUpWithServer();
    });
    realtime.store.subscribe(({ status }) => {
      if (status === 'connected') catchUpWithServer();
    });
    realtime.onEvent((event) => applyServerEvent(services, event));
    // Each of these refusals shows that the app's state is behind the server's.
    api.onRefusal(({ status }) => {
      if (status === 403 || status === 409) void resync();
    });
    syncQueue.onCommandRefused(catchUpWithServer);
  }

  function followDevice(): void {
    device.alertChannel.onMessage((payload) =>
      applyServerEvent(services, { name: 'request:new', payload }),
    );
    device.network.onChange(realtime.restart);
    device.appLifecycle.onChange(() => {
      refreshDeviceStatus();
      if (device.appLifecycle.isForeground()) catchUpWithServer();
    });
    // Android reports no event when GPS is switched off from the quick settings.
    setInterval(refreshDeviceStatus, RETRY_INTERVAL_MS);
    refreshDeviceStatus();
  }

  async function launch(): Promise<void> {
    await loadStoredState(services).catch(diagnostics.reportError);
    device.alertChannel.register().catch(diagnostics.reportError);
    followSession(services);
    followDuty(services);
    followEarnings(services);
    followServer();
    followDevice();
    setInterval(retryPendingWork, RETRY_INTERVAL_MS);
  }

  const launched = launch();
  const sessionRestored = launched.then(auth.restoreSession);

  async function handleBackgroundFixes(fixes: LocationFix[]): Promise<void> {
    await launched;
    await tracking.recordFixes(fixes);
    await sessionRestored;
    await retryPendingWork();
  }

  return { store, resync, handleBackgroundFixes };
}
