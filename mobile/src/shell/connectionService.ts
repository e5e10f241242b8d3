import { createServiceHook } from '@/core/services/servicesContext';
import { canBidWin } from '@/features/bidding/domain/biddingState';

import { createSnapshotFetcher } from './fetchSnapshot';
import type { ConnectedServices } from './services';

/** How often `retryPendingWork` runs, from a timer or from fast location updates. */
export const RETRY_INTERVAL_MS = 5_000;
/** A run can come this much early, and must not be skipped. */
const INTERVAL_TOLERANCE_MS = 1_000;
const DISCONNECTED_RESYNC_INTERVAL_MS = 10_000;

/** Keeps the other services consistent with the server. */
export interface ConnectionService {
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
  const { device, realtime, clock, diagnostics, auth, syncQueue, bidding, availability } = services;
  const { store } = services.resyncTrigger;
  const fetchSnapshot = createSnapshotFetcher(services);
  let isResyncRequested = false;
  let resyncStartedAt = -Infinity;
  /** The failure of a resync that started before this time no longer matters. */
  let successStartedAt = -Infinity;

  function isSignedIn(): boolean {
    return auth.store.getState().status === 'signed_in';
  }

  function isConnected(): boolean {
    return realtime.store.getState().status === 'connected';
  }

  async function resync(): Promise<boolean> {
    if (!isSignedIn()) return false;
    isResyncRequested = false;
    const startedAt = device.monotonicClock.now();
    resyncStartedAt = startedAt;
    const session = auth.store.getState();
    const [result] = await Promise.allSettled([fetchSnapshot()]);
    if (auth.store.getState() !== session) return false;
    if (startedAt < successStartedAt) return true;
    services.appUpdate.recordResyncResult(result);
    const hasResyncFailed = result.status === 'rejected';
    if (!hasResyncFailed) successStartedAt = startedAt;
    store.setState({ hasResyncFailed });
    return !hasResyncFailed;
  }

  /** An open bid is polled even on a connected socket, whose silent loss takes 22 s to show. */
  function getResyncIntervalMs(): number {
    const hasOpenBid = canBidWin(bidding.store.getState(), clock.now());
    if (hasOpenBid || store.getState().hasResyncFailed) return RETRY_INTERVAL_MS;
    return isConnected() ? Infinity : DISCONNECTED_RESYNC_INTERVAL_MS;
  }

  function isResyncDue(): boolean {
    const elapsedMs = device.monotonicClock.now() - resyncStartedAt;
    return isResyncRequested || elapsedMs >= getResyncIntervalMs() - INTERVAL_TOLERANCE_MS;
  }

  async function retryPendingWork(): Promise<void> {
    bidding.expireAlert();
    if (!isSignedIn()) return;
    clock.recordClockChange();
    realtime.checkLiveness();
    await Promise.all([syncQueue.flush(), availability.syncStatus(), isResyncDue() && resync()]);
    if (isConnected()) await diagnostics.uploadReports();
  }

  function requestResync(): void {
    isResyncRequested = true;
    void retryPendingWork();
  }

  function reset(): void {
    store.setState({ hasResyncFailed: false });
  }

  realtime.events.on('invalidEvent', requestResync);

  return { resync, requestResync, retryPendingWork, reset };
}
