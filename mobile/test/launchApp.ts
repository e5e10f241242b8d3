import { toastStore } from '@/core/toast/toastStore';
import { createServices } from '@/createServices';
import { SESSION_TOKEN_KEY } from '@/features/auth/application/authService';

import { createFakeDevice } from './fakeDevice';
import { FakeServer, replyWith } from './FakeServer';

type FakeDevice = ReturnType<typeof createFakeDevice>;

interface LaunchOptions {
  /** The server's initial records and state. By default the driver is approved and online. */
  serverState?: Partial<FakeServer>;
  isSignedIn?: boolean;
  /** The rows that an earlier process left in storage. */
  storedRows?: Map<string, string>;
  /** Changes the fakes before the services start. */
  prepare?: (fakes: FakeDevice & { server: FakeServer }) => void;
}

/** Runs every pending promise callback without advancing the clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Cancels every timer. On its own, jest.clearAllTimers would also rewind the clock. */
export function cancelAllTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export function getToastMessage() {
  return toastStore.getState().toast?.message;
}

async function startProcess(server: FakeServer, storedRows: Map<string, string>, prepare?) {
  const subscriptions = [];
  const onChange = (listener) => subscriptions.push(server.network.onChange(listener));
  const { device, phone } = createFakeDevice({ ...server.network, onChange }, storedRows);
  prepare?.({ device, phone, server });
  const services = createServices(device);
  await flushPromises();

  /** Kills the process and starts a new one on the same storage. */
  function restart(prepareRestart?: LaunchOptions['prepare']) {
    cancelAllTimers();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return startProcess(server, new Map(storedRows), prepareRestart);
  }

  return { services, server, device, phone, storedRows, restart };
}

/** Starts the real services on a fake phone and a fake server. */
export function launchApp({
  serverState,
  isSignedIn = true,
  storedRows = new Map(),
  prepare,
}: LaunchOptions = {}) {
  cancelAllTimers();
  toastStore.setState({ toast: null });
  const server = Object.assign(new FakeServer(), serverState);
  if (isSignedIn) storedRows.set(SESSION_TOKEN_KEY, 'token');
  return startProcess(server, storedRows, prepare);
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

/** Signs in with a verified code, as the server's current driver. */
export async function signIn({ services, server }: LaunchedApp) {
  server.isTokenValid = true;
  server.setHandler(/verify$/, () => replyWith({ token: 'new token', isNewDriver: false }));
  await services.auth.verifyCode('+94771234567', '123456');
  await flushPromises();
}
