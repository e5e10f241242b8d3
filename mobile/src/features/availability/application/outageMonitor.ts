import type { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import { i18n } from '@/core/i18n/i18n';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';

import { OUTAGE_RECORD } from '../data/outageRecord';
import type { AvailabilityPhase } from '../domain/availabilityState';

/** The server sets an idle driver offline after this time without a packet. */
const PRESENCE_TIMEOUT_MS = 60_000;
/** Ten minutes, plus the last heartbeat's age at the loss and the time to reconnect. */
const MAX_RESUMABLE_OUTAGE_MS = 10 * 60_000 + 45_000;
const RECOVERY_DISPLAY_DURATION_MS = 2 * 60_000;

export type OutageState = z.output<typeof OUTAGE_RECORD.schema>;

/** Follows the periods in which a driver who waits for requests cannot reach the server. */
export interface OutageMonitor {
  store: StoreApi<OutageState>;
  /** Call it regularly. It starts an outage if the socket is down, and warns of a long one. */
  checkOutage: () => void;
  /** Reports whether an outage is short enough for the app to go online again by itself. */
  canResume: () => boolean;
  recordContact: () => void;
  /** Starts the outage that the server reports, if this process saw the driver online before it. */
  recordPresenceTimeout: () => void;
  /** Call it when the server confirms that the driver is online. */
  endOutage: () => void;
}

interface Dependencies {
  device: DeviceAdapters;
  records: RecordStorage;
  realtime: RealtimeClient;
  clock: ServerClock;
  isWaitingForRequests: () => boolean;
  getPhase: () => AvailabilityPhase;
}

export function describeOutage(outageDurationMs: number): string {
  return i18n.t('home.backOnline.message', { count: Math.round(outageDurationMs / 60_000) });
}

export function createOutageMonitor(dependencies: Dependencies): OutageMonitor {
  const { device, records, realtime, clock, isWaitingForRequests, getPhase } = dependencies;
  const store = records.session.addRecord(OUTAGE_RECORD);
  let lastContactAt = device.monotonicClock.now();
  let wasConfirmedOnline = false;

  function startOutage(silenceMs: number): void {
    if (store.getState().outage) return;
    store.setState({ outage: { startedAt: clock.now() - silenceMs, isAnnounced: false } });
  }

  function getSilenceMs(): number {
    return device.monotonicClock.now() - lastContactAt;
  }

  function recordPresenceTimeout(): void {
    if (!wasConfirmedOnline) return;
    // A driver whose trip was cancelled in the outage has not waited, so the return is silent.
    startOutage(isWaitingForRequests() ? Math.max(getSilenceMs(), PRESENCE_TIMEOUT_MS) : 0);
  }

  function recordContact(): void {
    lastContactAt = device.monotonicClock.now();
  }

  /** The server keeps a driver online during a trip, so silence counts only from the trip's end. */
  function discardOutage(): void {
    recordContact();
    const { outage, recovery } = store.getState();
    if (outage || recovery) store.setState({ outage: null, recovery: null });
  }

  function warnOfOutage(startedAt: number): void {
    store.setState({ outage: { startedAt, isAnnounced: true }, recovery: null });
    notifyDriver(device, 'offline', {
      title: i18n.t('home.no_signal.title'),
      body: i18n.t('home.no_signal.message'),
    });
  }

  function checkOutage(): void {
    if (!isWaitingForRequests() && getPhase() !== 'resuming') return discardOutage();
    const silenceMs = getSilenceMs();
    if (realtime.store.getState().status === 'reconnecting') startOutage(silenceMs);
    const { outage, recovery } = store.getState();
    if (outage?.isAnnounced === false && silenceMs >= PRESENCE_TIMEOUT_MS) {
      warnOfOutage(outage.startedAt);
    }
    if (recovery && clock.now() - recovery.at >= RECOVERY_DISPLAY_DURATION_MS) {
      store.setState({ recovery: null });
    }
  }

  function canResume(): boolean {
    const { outage } = store.getState();
    return outage !== null && clock.now() - outage.startedAt < MAX_RESUMABLE_OUTAGE_MS;
  }

  function endOutage(): void {
    wasConfirmedOnline = true;
    const { outage } = store.getState();
    if (!outage) return;
    const outageDurationMs = clock.now() - outage.startedAt;
    if (!outage.isAnnounced && outageDurationMs < PRESENCE_TIMEOUT_MS) {
      return store.setState({ outage: null });
    }
    store.setState({ outage: null, recovery: { at: clock.now(), outageDurationMs } });
    notifyDriver(device, 'online', {
      title: i18n.t('home.backOnline.title'),
      body: describeOutage(outageDurationMs),
    });
  }

  realtime.events.on('packet', recordContact);
  realtime.store.subscribe(checkOutage);

  return { store, checkOutage, canResume, recordContact, recordPresenceTimeout, endOutage };
}
