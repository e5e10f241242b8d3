import pTimeout from 'p-timeout';
import { useCallback, useSyncExternalStore } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { DeviceAdapters, DeviceStatus, Unsubscribe } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { LocationFix } from '@/core/geo/locationFix';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import type { SyncQueue } from '@/features/sync/application/syncQueue';

import { PROMPTS_RECORD } from '../data/promptsRecord';
import { correctFixTime } from '../domain/correctFixTime';
import {
  createPing,
  getBackgroundProfile,
  isPingDue,
  type TrackingMode,
} from '../domain/pingSchedule';
import {
  hasPosition,
  isAccurate,
  limitFixAge,
  MAX_RECENT_FIX_AGE_MS,
  MAX_TRUSTED_FIX_AGE_MS,
} from '../domain/positionRule';
import { createLocationUpdates } from './locationUpdates';

const FIX_AGE_CHECK_INTERVAL_MS = 1_000;
const LOCATE_TIMEOUT_MS = 30_000;

export interface TrackingState {
  /** The newest fix of any accuracy, for guidance. Fixes are timed by the server's clock. */
  fix: LocationFix | null;
  /** The newest accurate fix of any age, which is also the server's position for dispatch. */
  accurateFix: LocationFix | null;
  /** Empty until the first check. */
  deviceStatus: DeviceStatus;
}

export interface TrackingService {
  store: StoreApi<TrackingState>;
  reset: () => void;
  setMode: (mode: TrackingMode) => void;
  /** Takes fixes timed by the phone's clock, and resolves once their pings are stored. */
  recordFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Returns `accurateFix` for 30 s. Trip commands use it. */
  getTrustedFix: () => LocationFix | null;
  /** Returns `accurateFix` for 2 minutes. Distances on screen are measured from it. */
  getRecentFix: () => LocationFix | null;
  /** Returns the trusted fix, waiting for the GPS if there is none. Rejects after 30 s. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Reads the permissions and settings again, and starts or stops location updates to match. */
  refreshDeviceStatus: () => Promise<DeviceStatus>;
  /** Shows the system's prompt, once for each installation, if the app lacks the exemption. */
  requestBatteryExemption: () => Promise<void>;
}

export const useTracking = createServiceHook('tracking');

/** Renders the caller on every fix. Call it in the smallest component that shows the position. */
export function useLocationFix(): LocationFix | null {
  return useStore(useTracking().store, (state) => state.fix);
}

/**
 * Renders the caller when the result of `select` changes, through a new fix or because the last one
 * grew old. `select` must not create an object.
 */
export function usePosition<Selection>(
  select: (tracking: TrackingService) => Selection,
): Selection {
  const tracking = useTracking();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = tracking.store.subscribe(listener);
      const intervalId = setInterval(listener, FIX_AGE_CHECK_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(intervalId);
      };
    },
    [tracking],
  );
  return useSyncExternalStore(subscribe, () => select(tracking));
}

export function useTrustedFix(): LocationFix | null {
  return usePosition((tracking) => tracking.getTrustedFix());
}

export function useRecentFix(): LocationFix | null {
  return usePosition((tracking) => tracking.getRecentFix());
}

interface Dependencies {
  device: DeviceAdapters;
  diagnostics: Diagnostics;
  records: RecordStorage;
  clock: ServerClock;
  syncQueue: SyncQueue;
}

export function createTrackingService(dependencies: Dependencies): TrackingService {
  const { device, diagnostics, records, clock, syncQueue } = dependencies;
  const store = createStore<TrackingState>(() => ({
    fix: null,
    accurateFix: null,
    deviceStatus: {},
  }));
  const prompts = records.phone.addRecord(PROMPTS_RECORD);
  const updates = createLocationUpdates(device, diagnostics, handleForegroundFix);
  let mode: TrackingMode = { kind: 'stopped' };
  let lastPingAt = 0;

  function applyMode(): void {
    const { foregroundLocation, locationServices } = store.getState().deviceStatus;
    const canLocate = foregroundLocation === true && locationServices === true;
    const isMapVisible = mode.kind !== 'stopped' && device.appLifecycle.isForeground();
    updates.setForegroundEnabled(canLocate && isMapVisible);
    const profile = foregroundLocation === false ? 'off' : getBackgroundProfile(mode);
    // A service that starts while GPS is off never delivers a fix, but a running one resumes.
    if (canLocate || profile === 'off') updates.setBackgroundProfile(profile);
  }

  function setMode(nextMode: TrackingMode): void {
    mode = nextMode;
    applyMode();
  }

  function isOutdated(fix: LocationFix): boolean {
    const newestFix = store.getState().fix;
    // A newest fix in the future was timed before a correction of the clock offset.
    return newestFix !== null && fix.at < newestFix.at && newestFix.at <= clock.now();
  }

  /** Reports whether the fix became a ping. */
  async function recordFix(deviceFix: LocationFix): Promise<boolean> {
    const fix = { ...deviceFix, at: correctFixTime(deviceFix.at, clock) };
    if (!hasPosition(fix) || isOutdated(fix)) return false;
    store.setState(isAccurate(fix) ? { fix, accurateFix: fix } : { fix });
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

  function getTrustedFix(): LocationFix | null {
    return limitFixAge(store.getState().accurateFix, MAX_TRUSTED_FIX_AGE_MS, clock.now());
  }

  function getRecentFix(): LocationFix | null {
    return limitFixAge(store.getState().accurateFix, MAX_RECENT_FIX_AGE_MS, clock.now());
  }

  /** The requested fix may be inaccurate, so a fix from any source ends the wait. */
  function waitForTrustedFix(): Promise<LocationFix> {
    let unsubscribe: Unsubscribe;
    const nextFix = new Promise<LocationFix>((resolve, reject) => {
      unsubscribe = store.subscribe(() => {
        const fix = getTrustedFix();
        if (fix) resolve(fix);
      });
      device.location.getCurrentFix().then(recordFix).catch(reject);
    });
    return pTimeout(nextFix, { milliseconds: LOCATE_TIMEOUT_MS }).finally(() => unsubscribe());
  }

  async function getCurrentFix(): Promise<LocationFix> {
    return getTrustedFix() ?? waitForTrustedFix();
  }

  async function refreshDeviceStatus(): Promise<DeviceStatus> {
    const deviceStatus = await device.deviceSettings.getStatus();
    if (!shallow(deviceStatus, store.getState().deviceStatus)) store.setState({ deviceStatus });
    applyMode();
    return deviceStatus;
  }

  async function requestBatteryExemption(): Promise<void> {
    const isMissing = store.getState().deviceStatus.batteryExemption === false;
    if (!isMissing || prompts.getState().hasRequestedBatteryExemption) return;
    prompts.setState({ hasRequestedBatteryExemption: true });
    await device.deviceSettings.requestBatteryExemption().catch(diagnostics.reportError);
  }

  function reset(): void {
    lastPingAt = 0;
    setMode({ kind: 'stopped' });
  }

  return {
    store,
    reset,
    setMode,
    recordFixes,
    getTrustedFix,
    getRecentFix,
    getCurrentFix,
    refreshDeviceStatus,
    requestBatteryExemption,
  };
}
