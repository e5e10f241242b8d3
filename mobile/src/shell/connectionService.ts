import { createStore, type StoreApi } from 'zustand';

import { createServiceHook } from '@/core/services/servicesContext';

import { fetchSnapshot } from './fetchSnapshot';
import type { ConnectedServices } from './services';

/** Keeps the other services consistent with the server. */
export interface ConnectionService {
  store: StoreApi<{ hasResyncFailed: boolean }>;
  /** Fetches and applies the server's snapshot, and reports whether that succeeded. */
  resync: () => Promise<boolean>;
  /** Runs `retryPendingWork` with a resync. */
  requestResync: () => void;
  /** Repeats whatever the network or a frozen timer left undone. */
  retryPendingWork: () => Promise<void>;
  reset: () => void;
}

export const useConnection = createServiceHook('connection');

export function createConnectionService(services: ConnectedServices): ConnectionService {
  const { realtime, diagnostics, auth, syncQueue } = services;
  const store = createStore(() => ({ hasResyncFailed: false }));
  let isResyncDue = false;

  function isSignedIn(): boolean {
    return auth.store.getState().status === 'signed_in';
  }

  async function resync(): Promise<boolean> {
    if (!isSignedIn()) return false;
    isResyncDue = false;
    const session = auth.store.getState();
    const [result] = await Promise.allSettled([fetchSnapshot(services)]);
    if (auth.store.getState() !== session) return false;
    const hasResyncFailed = result.status === 'rejected';
    if (hasResyncFailed) isResyncDue = true;
    store.setState({ hasResyncFailed });
    return !hasResyncFailed;
  }

  async function retryPendingWork(): Promise<void> {
    services.bidding.expireAlert();
    if (!isSignedIn()) return;
    services.clock.recordClockChange();
    realtime.reconnectIfLost();
    await Promise.all([syncQueue.flush(), isResyncDue && resync()]);
    if (realtime.store.getState().status !== 'connected') return;
    await Promise.all([services.availability.syncOffline(), diagnostics.uploadReports()]);
  }

  function requestResync(): void {
    isResyncDue = true;
    void retryPendingWork();
  }

  function reset(): void {
    store.setState({ hasResyncFailed: false });
  }

  return { store, resync, requestResync, retryPendingWork, reset };
}
