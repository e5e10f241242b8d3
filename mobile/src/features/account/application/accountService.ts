import type { KeyValueStorage } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type { Driver, RoadClosure, Settings, Snapshot } from '@/core/http/generated/types.gen';
import { zSnapshot } from '@/core/http/generated/zod.gen';
import { i18n } from '@/core/i18n/i18n';
import { createEmitter, type Subscribe } from '@/core/services/createEmitter';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore, type PersistedStore } from '@/core/storage/createPersistedStore';
import { showToast } from '@/core/toast/toastStore';
import type { AuthService } from '@/features/auth/application/authService';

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
  store: PersistedStore<AccountState>;
  /** Stored, because Android may restart the app while its camera is open. */
  draftStore: PersistedStore<{ draft: RegistrationDraft | null }>;
  saveDraft: (draft: RegistrationDraft) => void;
  refreshDriver: () => Promise<void>;
  applyDriver: (driver: Driver) => void;
  applySettings: (settings: Settings) => void;
  applyRoadClosures: (roadClosures: RoadClosure[]) => void;
  applySnapshot: (snapshot: Snapshot) => void;
  acknowledgeApproval: () => void;
  deleteAccount: () => Promise<void>;
  onDeleted: Subscribe;
}

export const [AccountProvider, useAccount] = createServiceContext<AccountService>('account');

export function createAccountService(
  storage: KeyValueStorage,
  api: ApiClient,
  auth: AuthService,
): AccountService {
  const store = createPersistedStore<AccountState>(storage, 'account', {
    driver: null,
    settings: null,
    roadClosures: [],
    isApprovalUnseen: false,
  });
  const draftStore: AccountService['draftStore'] = createPersistedStore(storage, 'registration', {
    draft: null,
  });
  const deletions = createEmitter();
  /** True from an unanswered DELETE /me until a snapshot shows that the account still exists. */
  let isDeletionUnconfirmed = false;

  function applyDriver(driver: Driver): void {
    const { driver: knownDriver, isApprovalUnseen } = store.getState();
    if (knownDriver?.id === driver.id && knownDriver.version >= driver.version) return;
    // The record proves that a submission arrived, even if its response was lost.
    if (driver.submittedAt !== knownDriver?.submittedAt) draftStore.reset();
    const wasUnderReview = knownDriver?.status === 'pending' || knownDriver?.status === 'rejected';
    store.setState({
      driver,
      isApprovalUnseen: driver.status === 'approved' && (wasUnderReview || isApprovalUnseen),
    });
  }

  function applySnapshot({ driver, settings, roadClosures }: Snapshot): void {
    isDeletionUnconfirmed = false;
    if (driver) applyDriver(driver);
    store.setState({ settings, roadClosures });
  }

  function saveDraft(draft: RegistrationDraft): void {
    // A field can report a last change, such as a picked photo, after the session has ended.
    if (api.hasToken()) draftStore.setState({ draft });
  }

  async function refreshDriver(): Promise<void> {
    applySnapshot(await api.request(zSnapshot, { url: '/me' }));
  }

  function deleteAccount(): Promise<void> {
    return auth.endSession(async () => {
      try {
        await api.send({ method: 'DELETE', url: '/me' });
      } catch (error) {
        if (hasErrorCode(error, 'network_unavailable')) isDeletionUnconfirmed = true;
        throw error;
      }
      confirmDeletion();
    });
  }

  function confirmDeletion(): void {
    isDeletionUnconfirmed = false;
    deletions.emit();
    showToast(i18n.t('account.deletion.done'));
  }

  // When the response to a deletion was lost, the refusal of the token confirms it.
  auth.store.subscribe(({ status }) => {
    if (status === 'signed_out' && isDeletionUnconfirmed) confirmDeletion();
  });

  return {
    store,
    draftStore,
    saveDraft,
    refreshDriver,
    applyDriver,
    applySettings: (settings) => void store.setState({ settings }),
    applyRoadClosures: (roadClosures) => void store.setState({ roadClosures }),
    applySnapshot,
    acknowledgeApproval: () => void store.setState({ isApprovalUnseen: false }),
    deleteAccount,
    onDeleted: deletions.subscribe,
  };
}
