import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type { Driver, RoadClosure, Settings, Snapshot } from '@/core/http/generated/types.gen';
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

export interface AccountService {
  store: StoreApi<AccountState>;
  /** Stored, because Android may restart the app while its camera is open. */
  draftStore: StoreApi<{ draft: RegistrationDraft | null }>;
  saveDraft: (draft: RegistrationDraft) => void;
  refreshDriver: () => Promise<void>;
  applyDriver: (driver: Driver) => void;
  applySettings: (settings: Settings) => void;
  applyRoadClosures: (roadClosures: RoadClosure[]) => void;
  applySnapshot: (snapshot: Snapshot) => void;
  acknowledgeApproval: () => void;
  deleteAccount: () => Promise<void>;
  /** Reports whether DELETE /me succeeded, or is unanswered and no snapshot has disproved it. */
  isPresumedDeleted: () => boolean;
  reset: () => void;
}

export const useAccount = createServiceHook('account');

interface Dependencies {
  api: ApiClient;
  records: RecordStorage;
  auth: AuthService;
}

export function createAccountService({ api, records, auth }: Dependencies): AccountService {
  const store = records.session.addRecord(ACCOUNT_RECORD);
  const draftStore = records.session.addRecord(REGISTRATION_RECORD);
  let isPresumedDeleted = false;

  function applyDriver(driver: Driver): void {
    const { driver: knownDriver, isApprovalUnseen } = store.getState();
    if (knownDriver?.id === driver.id && knownDriver.version >= driver.version) return;
    // The record proves that a submission arrived, even if its response was lost.
    if (driver.submittedAt !== knownDriver?.submittedAt) draftStore.setState({ draft: null });
    const wasUnderReview = knownDriver?.status === 'pending' || knownDriver?.status === 'rejected';
    store.setState({
      driver,
      isApprovalUnseen: driver.status === 'approved' && (wasUnderReview || isApprovalUnseen),
    });
  }

  function applySnapshot({ driver, settings, roadClosures }: Snapshot): void {
    isPresumedDeleted = false;
    if (driver) applyDriver(driver);
    store.setState({ settings, roadClosures });
  }

  function saveDraft(draft: RegistrationDraft): void {
    // A field can report a last change, such as a picked photo, after the session has ended.
    if (api.hasToken()) draftStore.setState({ draft });
  }

  async function refreshDriver(): Promise<void> {
    applySnapshot((await api.getMe()).data);
  }

  function deleteAccount(): Promise<void> {
    return auth.revokeSession(async () => {
      try {
        await api.deleteMe();
        isPresumedDeleted = true;
      } catch (error) {
        // If only the response was lost, the server rejects the token next, which ends the session.
        if (hasErrorCode(error, 'network_unavailable')) isPresumedDeleted = true;
        throw error;
      }
    });
  }

  function reset(): void {
    isPresumedDeleted = false;
  }

  return {
    store,
    draftStore,
    saveDraft,
    refreshDriver,
    applyDriver,
    applySettings: (settings) => store.setState({ settings }),
    applyRoadClosures: (roadClosures) => store.setState({ roadClosures }),
    applySnapshot,
    acknowledgeApproval: () => store.setState({ isApprovalUnseen: false }),
    deleteAccount,
    isPresumedDeleted: () => isPresumedDeleted,
    reset,
  };
}
