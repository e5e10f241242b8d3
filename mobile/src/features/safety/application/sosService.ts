import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import type { LocationFix } from '@/core/geo/locationFix';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type { CreateSosAlertBody, SosAlert } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';

import { SOS_RECORD } from '../data/sosRecord';

const RETRY_INTERVAL_MS = 5_000;

interface SosState {
  pendingAlert: CreateSosAlertBody | null;
  sentAlert: SosAlert | null;
}

interface SosSheetState {
  isOpen: boolean;
  /** The latest attempt to send `pendingAlert` failed. */
  hasSendFailed: boolean;
}

/** Keeps an alert to the operator on the phone until the server has it. */
export interface SosService extends SnapshotConsumer {
  store: StoreApi<SosState>;
  sheetStore: StoreApi<SosSheetState>;
  reset: () => void;
  /** Does nothing while an earlier alert is pending. */
  raiseAlert: (fix: LocationFix | null) => void;
  /** Makes one attempt, if an alert is pending. Rejects only if the server was not reached. */
  sendPendingAlert: () => Promise<void>;
  applyAlert: (alert: SosAlert) => void;
}

export const useSos = createServiceHook('sos');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  diagnostics: Diagnostics;
  records: RecordStorage;
  clock: ServerClock;
}

export function createSosService(dependencies: Dependencies): SosService {
  const { device, api, diagnostics, records, clock } = dependencies;
  // The driver's scope keeps a pending alert through a rejected token, as the queue does.
  const store = records.driver.addRecord<SosState>(SOS_RECORD);
  const sheetStore = createStore<SosSheetState>(() => ({ isOpen: false, hasSendFailed: false }));

  function raiseAlert(fix: LocationFix | null): void {
    if (store.getState().pendingAlert) return;
    const pendingAlert: CreateSosAlertBody = {
      id: device.system.createUuid(),
      at: new Date(clock.now()).toISOString(),
    };
    if (fix) {
      pendingAlert.location = { lat: fix.lat, lng: fix.lng };
      pendingAlert.locatedAt = new Date(fix.at).toISOString();
    }
    sheetStore.setState({ hasSendFailed: false });
    store.setState({ pendingAlert });
  }

  async function sendPendingAlert(): Promise<void> {
    const { pendingAlert } = store.getState();
    if (!pendingAlert || !api.hasToken()) return;
    try {
      applyAlert((await api.createSosAlert({ body: pendingAlert })).data);
    } catch (error) {
      sheetStore.setState({ hasSendFailed: true });
      if (hasErrorCode(error, 'network_unavailable')) throw error;
    }
  }

  /** Uses a native timer, because a call to the police puts the app in the background. */
  async function retryUntilSent(alert: CreateSosAlertBody): Promise<void> {
    while (store.getState().pendingAlert === alert) {
      // An attempt on a dead connection must not delay the next one.
      void Promise.allSettled([sendPendingAlert()]);
      await device.startNativeTimer(RETRY_INTERVAL_MS);
    }
  }

  function applyAlert(alert: SosAlert): void {
    const { pendingAlert, sentAlert } = store.getState();
    const isNewlySent = alert.id === pendingAlert?.id;
    const isNewlySeen =
      alert.id === sentAlert?.id && alert.acknowledgedAt && !sentAlert.acknowledgedAt;
    if (!isNewlySent && !isNewlySeen) return;
    store.setState({ pendingAlert: isNewlySent ? null : pendingAlert, sentAlert: alert });
    if (sheetStore.getState().isOpen) return;
    // A sound could endanger the driver.
    showToast(i18n.t(alert.acknowledgedAt ? 'sos.seen' : 'sos.sent'), 'success');
  }

  function prepareForSnapshot(): ApplySnapshot {
    const alertBeforeFetch = store.getState().sentAlert;
    return function applySnapshot({ sosAlert = null }) {
      if (sosAlert) applyAlert(sosAlert);
      const isUnchanged = store.getState().sentAlert === alertBeforeFetch;
      if (isUnchanged && sosAlert !== alertBeforeFetch) store.setState({ sentAlert: sosAlert });
    };
  }

  store.subscribe(({ pendingAlert, sentAlert }, previousState) => {
    if (pendingAlert === previousState.pendingAlert) return;
    if (pendingAlert) retryUntilSent(pendingAlert).catch(diagnostics.reportError);
    // Only the end of the session removes a pending alert without a confirmation.
    else if (!sentAlert) showToast(i18n.t('sos.unconfirmed'), 'error');
  });

  return {
    store,
    sheetStore,
    // The sheet stays open, since its calls need no session.
    reset: () => sheetStore.setState({ hasSendFailed: false }),
    raiseAlert,
    sendPendingAlert,
    applyAlert,
    prepareForSnapshot,
  };
}
