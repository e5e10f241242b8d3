import { createStore, type StoreApi } from 'zustand';

import type { SecureStorage } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import type { Language, SentCode } from '@/core/http/generated/types.gen';
import { zSentCode, zSession } from '@/core/http/generated/zod.gen';
import { hasErrorCode } from '@/core/http/apiError';
import { i18n } from '@/core/i18n/i18n';
import { createServiceContext } from '@/core/services/createServiceContext';
import { rejectAfterTimeout } from '@/core/time/rejectAfterTimeout';
import { showToast } from '@/core/toast/toastStore';

export const SESSION_TOKEN_KEY = 'sessionToken';

const STORAGE_TIMEOUT_MS = 5_000;
/** Exceeds the server's timeout for the SMS gateway, so that its failure reaches the driver. */
const SEND_CODE_TIMEOUT_MS = 20_000;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  | { status: 'signed_out'; hasExpired: boolean }
  | { status: 'signed_in'; token: string };

export interface AuthService {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  sendCode: (phone: string, language: Language) => Promise<SentCode>;
  verifyCode: (phone: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs out once `revokeToken` has succeeded. */
  endSession: (revokeToken: () => Promise<unknown>) => Promise<void>;
  /** Signs out because the server refused the token. */
  expireSession: () => void;
}

export const [AuthProvider, useAuth] = createServiceContext<AuthService>('auth');

export function createAuthService(secureStorage: SecureStorage, api: ApiClient): AuthService {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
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

  function sendCode(phone: string, language: Language): Promise<SentCode> {
    return api.request(zSentCode, {
      method: 'POST',
      url: '/auth/code',
      data: { phone, language },
      timeout: SEND_CODE_TIMEOUT_MS,
    });
  }

  async function verifyCode(phone: string, code: string): Promise<void> {
    const data = { phone, code };
    const { token } = await api.request(zSession, { method: 'POST', url: '/auth/verify', data });
    setSession({ status: 'signed_in', token });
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

  return { store, restoreSession, sendCode, verifyCode, signOut, endSession, expireSession };
}
