import { createNanoEvents, type Emitter } from 'nanoevents';
import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { ApiError } from '@/core/http/apiError';
import type { Language } from '@/core/http/generated/types.gen';
import { i18n } from '@/core/i18n/i18n';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import type { ServerClock } from '@/core/time/serverClock';
import { showToast } from '@/core/toast/toastStore';

import { SIGN_IN_RECORD, SIGN_OUT_RECORD } from '../data/signInRecord';
import type { CodeDelivery } from '../domain/signInCode';
import type { SignOutNotice, SignOutReason } from '../domain/signOutNotice';

export const SESSION_TOKEN_KEY = 'sessionToken';

const STORAGE_TIMEOUT_MS = 5_000;

type SessionState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  /** A launch without a token has no `reason`. */
  | { status: 'signed_out'; reason?: SignOutReason }
  | { status: 'signed_in'; token: string };

export interface AuthService {
  store: StoreApi<SessionState>;
  /** The shell starts and ends the session on these. */
  events: Emitter<{
    signedIn: (token: string) => void;
    signedOut: () => void;
  }>;
  /** Stored, because Android may kill the app while the driver reads the SMS. */
  deliveryStore: StoreApi<{ delivery: CodeDelivery | null }>;
  /** Stored until the next sign-in, because a session can end while the phone is in a pocket. */
  signOutStore: StoreApi<{ notice: SignOutNotice | null }>;
  restoreSession: () => Promise<void>;
  sendCode: (phone: string, language: Language) => Promise<void>;
  recordDelivery: (phone: string, resendAfterSeconds: number) => void;
  verifyCode: (phone: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs out once `revokeToken` has succeeded. */
  revokeSession: (reason: SignOutReason, revokeToken: () => Promise<unknown>) => Promise<void>;
  isRevokingSession: () => boolean;
  /** Signs out because the server rejected the token. */
  expireSession: (reason?: SignOutReason) => void;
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
  const signOutStore = records.phone.addRecord(SIGN_OUT_RECORD);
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
      return token ? { status: 'signed_in', token } : { status: 'signed_out' };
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
    const { data } = await api.sendCode({ body: { phone, language } });
    recordDelivery(phone, data.resendAfterSeconds);
  }

  async function verifyCode(phone: string, code: string): Promise<void> {
    const { data } = await api.verifyCode({ body: { phone, code } });
    const { token, wasSetOffline, hasActiveTrip } = data;
    const hasUnsentTrip = signOutStore.getState().notice?.hasUnsentTrip;
    setSession({ status: 'signed_in', token });
    deliveryStore.setState({ delivery: null });
    signOutStore.setState({ notice: null });
    if (wasSetOffline) showToast(i18n.t('signIn.wasSetOffline'));
    if (hasActiveTrip && !hasUnsentTrip) showToast(i18n.t('signIn.hasActiveTrip'));
    secureStorage
      .setItem(SESSION_TOKEN_KEY, token)
      .catch(() => showToast(i18n.t('events.sessionNotSaved'), 'error'));
  }

  function clearSession(reason: SignOutReason): void {
    setSession({ status: 'signed_out', reason });
    // The token is already revoked, so a copy that cannot be removed grants nothing.
    secureStorage.removeItem(SESSION_TOKEN_KEY).catch(() => undefined);
  }

  async function revokeSession(
    reason: SignOutReason,
    revokeToken: () => Promise<unknown>,
  ): Promise<void> {
    isRevokingSession = true;
    try {
      await revokeToken();
      clearSession(reason);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'unauthorized') throw error;
      clearSession(error.details.sessionEndReason ?? 'unspecified');
    } finally {
      isRevokingSession = false;
    }
  }

  function signOut(): Promise<void> {
    return revokeSession('requested', () => api.signOut());
  }

  function expireSession(reason: SignOutReason = 'unspecified'): void {
    // The socket is rejected as soon as the driver's own sign-out commits, before its response.
    if (store.getState().status === 'signed_in' && !isRevokingSession) clearSession(reason);
  }

  api.events.on('errorResponse', ({ status, details }) => {
    if (status === 401) expireSession(details.sessionEndReason);
  });

  return {
    store,
    events,
    deliveryStore,
    signOutStore,
    restoreSession,
    sendCode,
    recordDelivery,
    verifyCode,
    signOut,
    revokeSession,
    isRevokingSession: () => isRevokingSession,
    expireSession,
  };
}
