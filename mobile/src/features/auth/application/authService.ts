import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type { Language } from '@/core/http/generated/types.gen';
import { zSentCode, zSession } from '@/core/http/generated/zod.gen';
import { i18n } from '@/core/i18n/i18n';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore, type PersistedStore } from '@/core/storage/createPersistedStore';
import { rejectAfterTimeout } from '@/core/time/rejectAfterTimeout';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';

import type { CodeDelivery } from '../domain/signInCode';

export const SESSION_TOKEN_KEY = 'sessionToken';

const STORAGE_TIMEOUT_MS = 5_000;
/** Exceeds the server's timeout for the SMS gateway, so that its failure reaches the driver. */
const SEND_CODE_TIMEOUT_MS = 20_000;

type SessionState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  | { status: 'signed_out'; hasExpired: boolean }
  | { status: 'signed_in'; token: string };

export interface AuthService {
  store: StoreApi<SessionState>;
  /** Stored, because Android may kill the app while the driver reads the SMS. */
  deliveryStore: PersistedStore<{ delivery: CodeDelivery | null }>;
  restoreSession: () => Promise<void>;
  sendCode: (phone: string, language: Language) => Promise<void>;
  recordDelivery: (phone: string, resendAfterSeconds: number) => void;
  verifyCode: (phone: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs out once `revokeToken` has succeeded. */
  endSession: (revokeToken: () => Promise<unknown>) => Promise<void>;
  /** Signs out because the server refused the token. */
  expireSession: () => void;
}

export const [AuthProvider, useAuth] = createServiceContext<AuthService>('auth');

export function createAuthService(
  { secureStorage, storage }: DeviceAdapters,
  api: ApiClient,
  clock: ServerClock,
): AuthService {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const deliveryStore: AuthService['deliveryStore'] = createPersistedStore(storage, 'sign-in', {
    delivery: null,
  });
  let isEndingSession = false;

  function setSession(session: SessionState): void {
    api.setToken(session.status === 'signed_in' ? session.token : null);
    store.setState(session, true);
  }

  async function readStoredSession(): Promise<SessionState> {
    try {
      const storedToken = secureStorage.getItem(SESSION_TOKEN_KEY);
      const token = await rejectAfterTimeout(storedToken, STORAGE_TIMEOUT_MS);
      return token ? { status: 'signed_in', token } : { status: 'signed_out', hasExpired: false };
    } catch {
      return { status: 'restore_failed' };
    }
  }

  async function restoreSession(): Promise<void> {
    const session = await readStoredSession();
    const { status } = store.getState();
    if (status === 'restoring' || status === 'restore_failed') setSession(session);
  }

  function recordDelivery(phone: string, resendAfterSeconds: number): void {
    const sentAt = clock.now();
    const resendAt = sentAt + resendAfterSeconds * 1000;
    deliveryStore.setState({ delivery: { phone, sentAt, resendAt } });
  }

  async function sendCode(phone: string, language: Language): Promise<void> {
    const { resendAfterSeconds } = await api.request(zSentCode, {
      method: 'POST',
      url: '/auth/code',
      data: { phone, language },
      timeout: SEND_CODE_TIMEOUT_MS,
    });
    recordDelivery(phone, resendAfterSeconds);
  }

  async function verifyCode(phone: string, code: string): Promise<void> {
    const data = { phone, code };
    const { token } = await api.request(zSession, { method: 'POST', url: '/auth/verify', data });
    setSession({ status: 'signed_in', token });
    deliveryStore.reset();
    secureStorage
      .setItem(SESSION_TOKEN_KEY, token)
      .catch(() => showToast(i18n.t('events.sessionNotSaved'), 'error'));
  }

  function clearSession(hasExpired: boolean): void {
    setSession({ status: 'signed_out', hasExpired });
    // The token is already revoked, so a copy that cannot be removed grants nothing.
    secureStorage.removeItem(SESSION_TOKEN_KEY).catch(() => undefined);
  }

  async function endSession(revokeToken: () => Promise<unknown>): Promise<void> {
    isEndingSession = true;
    try {
      await revokeToken();
      clearSession(false);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      clearSession(true);
    } finally {
      isEndingSession = false;
    }
  }

  function signOut(): Promise<void> {
    return endSession(() => api.send({ method: 'POST', url: '/auth/sign-out' }));
  }

  function expireSession(): void {
    // The socket is refused as soon as the driver's own sign-out commits, before its response.
    if (store.getState().status === 'signed_in' && !isEndingSession) clearSession(true);
  }

  return {
    store,
    deliveryStore,
    restoreSession,
    sendCode,
    recordDelivery,
    verifyCode,
    signOut,
    endSession,
    expireSession,
  };
}
