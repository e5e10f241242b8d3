import { createNanoEvents, type Emitter } from 'nanoevents';
import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { hasErrorCode } from '@/core/http/apiError';
import type { Language } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';

import { SIGN_IN_RECORD } from '../data/signInRecord';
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
  /** The shell starts and ends the session on these. */
  events: Emitter<{ signedIn: (token: string) => void; signedOut: () => void }>;
  /** Stored, because Android may kill the app while the driver reads the SMS. */
  deliveryStore: StoreApi<{ delivery: CodeDelivery | null }>;
  restoreSession: () => Promise<void>;
  sendCode: (phone: string, language: Language) => Promise<void>;
  recordDelivery: (phone: string, resendAfterSeconds: number) => void;
  verifyCode: (phone: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs out once `revokeToken` has succeeded. */
  revokeSession: (revokeToken: () => Promise<unknown>) => Promise<void>;
  /** Signs out because the server rejected the token. */
  expireSession: () => void;
}

export const useAuth = createServiceHook('auth');

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  records: RecordStorage;
  clock: ServerClock;
}

export function createAuthService({ device, api, records, clock }: Dependencies): AuthService {
  const { secureStorage } = device;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const deliveryStore = records.phone.addRecord(SIGN_IN_RECORD);
  const events: AuthService['events'] = createNanoEvents();
  let isRevokingSession = false;

  function setSession(session: SessionState): void {
    store.setState(session, true);
    if (session.status === 'signed_in') events.emit('signedIn', session.token);
    if (session.status === 'signed_out') events.emit('signedOut');
  }

  async function readStoredSession(): Promise<SessionState> {
    try {
      const storedToken = secureStorage.getItem(SESSION_TOKEN_KEY);
      const token = await pTimeout(storedToken, { milliseconds: STORAGE_TIMEOUT_MS });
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
    const { data } = await api.sendCode({
      body: { phone, language },
      timeout: SEND_CODE_TIMEOUT_MS,
    });
    recordDelivery(phone, data.resendAfterSeconds);
  }

  async function verifyCode(phone: string, code: string): Promise<void> {
    const { token } = (await api.verifyCode({ body: { phone, code } })).data;
    setSession({ status: 'signed_in', token });
    deliveryStore.setState({ delivery: null });
    secureStorage
      .setItem(SESSION_TOKEN_KEY, token)
      .catch(() => showToast(i18n.t('events.sessionNotSaved'), 'error'));
  }

  function clearSession(hasExpired: boolean): void {
    setSession({ status: 'signed_out', hasExpired });
    // The token is already revoked, so a copy that cannot be removed grants nothing.
    secureStorage.removeItem(SESSION_TOKEN_KEY).catch(() => undefined);
  }

  async function revokeSession(revokeToken: () => Promise<unknown>): Promise<void> {
    isRevokingSession = true;
    try {
      await revokeToken();
      clearSession(false);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      clearSession(true);
    } finally {
      isRevokingSession = false;
    }
  }

  function signOut(): Promise<void> {
    return revokeSession(() => api.signOut());
  }

  function expireSession(): void {
    // The socket is rejected as soon as the driver's own sign-out commits, before its response.
    if (store.getState().status === 'signed_in' && !isRevokingSession) clearSession(true);
  }

  return {
    store,
    events,
    deliveryStore,
    restoreSession,
    sendCode,
    recordDelivery,
    verifyCode,
    signOut,
    revokeSession,
    expireSession,
  };
}
