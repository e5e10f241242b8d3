import pTimeout from 'p-timeout';
import { createStore, useStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { DeviceAdapters, DeviceStatus } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { LocationFix } from '@/core/geo/locationFix';
import { createServiceHook } from '@/core/services/servicesContext';
import type { ServerClock } from '@/core/time/serverClock';
import type { SyncQueue } from '@/features/sync/application/syncQueue';

import { createPing, isPingDue, isSendingPings, type TrackingMode } from '../domain/pingSchedule';
import { createLocationUpdates } from './locationUpdates';

const MAX_CURRENT_FIX_AGE_MS = 15_000;
const LOCATE_TIMEOUT_MS = 30_000;

export interface TrackingState {
  /** The newest fix, timed by the server's clock. */
  fix: LocationFix | null;
  /** Empty until the first check. */
  deviceStatus: DeviceStatus;
}

export interface TrackingService {
  store: StoreApi<TrackingState>;
  reset: () => void;
  setMode: (mode: TrackingMode) => void;
  /** Takes fixes timed by the phone's clock, and resolves once their pings are stored. */
  recordFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Returns a recent fix, waiting for the GPS if there is none. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Reads the permissions and settings again, and starts or stops location updates to match. */
  refreshDeviceStatus: () => Promise<DeviceStatus>;
}

export const useTracking = createServiceHook('tracking');

/** Renders the caller on every fix. Call it in the smallest component that shows the position. */
export function useLocationFix(): LocationFix | null {
  return useStore(useTracking().store, (state) => state.fix);
}

interface Dependencies {
  device: DeviceAdapters;
  diagnostics: Diagnostics;
  clock: ServerClock;
  syncQueue: SyncQueue;
}

export function createTrackingService(dependencies: Dependencies): TrackingService {
  const { device, diagnostics, clock, syncQueue } = dependencies;
  const store = createStore<TrackingState>(() => ({ fix: null, deviceStatus: {} }));
  const updates = createLocationUpdates(device, diagnostics, handleForegroundFix);
  let mode: TrackingMode = { kind: 'stopped' };
  let lastPingAt = 0;

  function applyMode(): void {
    const { foregroundLocation, locationServices } = store.getState().deviceStatus;
    const canLocate = foregroundLocation === true && locationServices === true;
    const isMapVisible = mode.kind !== 'stopped' && device.appLifecycle.isForeground();
    updates.setForegroundEnabled(canLocate && isMapVisible);
    if (!isSendingPings(mode) || foregroundLocation === false) updates.setBackgroundEnabled(false);
    // A service that starts while GPS is off never delivers a fix, but a running one resumes.
    else if (canLocate) updates.setBackgroundEnabled(true);
  }

  function setMode(nextMode: TrackingMode): void {
    mode = nextMode;
    applyMode();
  }

  function isCurrent(fixTime: number): boolean {
    return Math.abs(clock.now() - fixTime) <= MAX_CURRENT_FIX_AGE_MS;
  }

  /** Android times a fix by the phone's clock or by the satellites', which needs no correction. */
  function correctFixTime(reportedTime: number): number {
    const serverTime = clock.toServerTime(reportedTime);
    const isSatelliteTime = isCurrent(reportedTime) && !isCurrent(serverTime);
    return Math.min(isSatelliteTime ? reportedTime : serverTime, clock.now());
  }

  function isOutdated(fix: LocationFix): boolean {
    const newestFix = store.getState().fix;
    // A newest fix in the future was timed before a correction of the clock offset.
    return newestFix !== null && fix.at < newestFix.at && newestFix.at <= clock.now();
  }

  /** Reports whether the fix became a ping. */
  async function recordFix(deviceFix: LocationFix): Promise<boolean> {
    const fix = { ...deviceFix, at: correctFixTime(deviceFix.at) };
    if (isOutdated(fix)) return false;
    store.setState({ fix });
    if (!isPingDue(mode, fix, lastPingAt)) return false;
    lastPingAt = fix.at;
    await syncQueue.enqueuePing(createPing(mode, fix));
    return true;
  }

  async function handleForegroundFix(fix: LocationFix): Promise<void> {
    if (await recordFix(fix)) await syncQueue.flush();
  }

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    const sortedFixes = [...fixes].sort((first, second) => first.at - second.at);
    await Promise.all(sortedFixes.map(recordFix));
  }

  async function getCurrentFix(): Promise<LocationFix> {
    const newestFix = store.getState().fix;
    if (newestFix && isCurrent(newestFix.at)) return newestFix;
    const fix = await pTimeout(device.location.getCurrentFix(), {
      milliseconds: LOCATE_TIMEOUT_MS,
    });
    await recordFix(fix);
    return fix;
  }

  async function refreshDeviceStatus(): Promise<DeviceStatus> {
    const deviceStatus = await device.deviceSettings.getStatus();
    if (!shallow(deviceStatus, store.getState().deviceStatus)) store.setState({ deviceStatus });
    applyMode();
    return deviceStatus;
  }

  function reset(): void {
    lastPingAt = 0;
    setMode({ kind: 'stopped' });
  }

  return { store, reset, setMode, recordFixes, getCurrentFix, refreshDeviceStatus };
}
