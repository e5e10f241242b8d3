import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/core/http/apiClient';
import type { Driver, RoadClosure, Settings } from '@/core/http/generated/types.gen';
import type { ResyncTrigger } from '@/core/resync/resyncTrigger';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { AuthService } from '@/features/auth/application/authService';

import { ACCOUNT_RECORD, REGISTRATION_RECORD } from '../data/accountRecords';
import type { RegistrationDraft } from '../domain/driverForms';

/** The driver's record and what the operator publishes. Stored, so the app starts without signal. */
export interface AccountState {
  /** Null before registration, and for one render after sign-out. */
  driver: Driver | null;
  /** Null until the session's first snapshot. */
  settings: Settings | null;
  roadClosures: RoadClosure[];
  /** The registration was approved and the driver has not acknowledged that yet. */
  isApprovalUnseen: boolean;
}

export interface AccountService extends SnapshotConsumer {
  store: StoreApi<AccountState>;
  /** Stored, because Android may restart the app while its camera is open. */
  draftStore: StoreApi<{ draft: RegistrationDraft | null }>;
  saveDraft: (draft: RegistrationDraft) => void;
  refreshDriver: () => Promise<void>;
  applyDriver: (driver: Driver) => void;
  /** Applies the driver that a call returns, by the same rule as a snapshot's. */
  applyDriverResponse: (call: Promise<{ data: Driver }>) => Promise<void>;
  applySettings: (settings: Settings) => void;
  applyRoadClosures: (roadClosures: RoadClosure[]) => void;
  acknowledgeApproval: () => void;
  deleteAccount: () => Promise<void>;
}

export const useAccount = createServiceHook('account');

interface Dependencies {
  api: ApiClient;
  records: RecordStorage;
  resyncTrigger: ResyncTrigger;
  auth: AuthService;
}

export function createAccountService(dependencies: Dependencies): AccountService {
  const { api, records, resyncTrigger, auth } = dependencies;
  const store = records.session.addRecord(ACCOUNT_RECORD);
  const draftStore = records.session.addRecord(REGISTRATION_RECORD);

  /** An equal record keeps its identity, so that it neither counts as changed nor is stored again. */
  function updateState(changes: Partial<AccountState>): void {
    store.setState((state) => replaceEqualDeep(state, { ...state, ...changes }));
  }

  function replaceDriver(driver: Driver): void {
    const { driver: knownDriver, isApprovalUnseen } = store.getState();
    // The record proves that a submission arrived, even if its response was lost.
    if (driver.submittedAt !== knownDriver?.submittedAt) draftStore.setState({ draft: null });
    const wasUnderReview = knownDriver?.status === 'pending' || knownDriver?.status === 'rejected';
    updateState({
      driver,
      isApprovalUnseen: driver.status === 'approved' && (wasUnderReview || isApprovalUnseen),
    });
    // No event closes the open requests for the previous vehicle type.
    if (knownDriver && knownDriver.vehicleType !== driver.vehicleType) {
      resyncTrigger.requestResync();
    }
  }

  function applyDriver(driver: Driver): void {
    const knownDriver = store.getState().driver;
    if (knownDriver?.id !== driver.id || knownDriver.version < driver.version)
      replaceDriver(driver);
  }

  function applyFetchedDriver(driver: Driver, driverBeforeFetch: Driver | null): void {
    if (store.getState().driver === driverBeforeFetch) replaceDriver(driver);
    else applyDriver(driver);
  }

  async function applyDriverResponse(call: Promise<{ data: Driver }>): Promise<void> {
    const driverBeforeCall = store.getState().driver;
    applyFetchedDriver((await call).data, driverBeforeCall);
  }

  function prepareForSnapshot(): ApplySnapshot {
    const stateBeforeFetch = store.getState();

    function isUnchanged(key: keyof AccountState): boolean {
      return store.getState()[key] === stateBeforeFetch[key];
    }

    return function applySnapshot({ driver, settings, roadClosures }) {
      if (driver) applyFetchedDriver(driver, stateBeforeFetch.driver);
      if (isUnchanged('settings')) updateState({ settings });
      if (isUnchanged('roadClosures')) updateState({ roadClosures });
    };
  }

  function saveDraft(draft: RegistrationDraft): void {
    // A field can report a last change, such as a picked photo, after the session has ended.
    if (api.hasToken()) draftStore.setState({ draft });
  }

  async function refreshDriver(): Promise<void> {
    const applySnapshot = prepareForSnapshot();
    await applySnapshot((await api.getMe()).data);
  }

  return {
    store,
    draftStore,
    saveDraft,
    refreshDriver,
    applyDriver,
    applyDriverResponse,
    applySettings: (settings) => store.setState({ settings }),
    applyRoadClosures: (roadClosures) => store.setState({ roadClosures }),
    prepareForSnapshot,
    acknowledgeApproval: () => store.setState({ isApprovalUnseen: false }),
    deleteAccount: () => auth.revokeSession('account_deleted', () => api.deleteMe()),
  };
}
