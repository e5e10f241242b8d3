import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, launchApp, signIn } from '@test/launchApp';
import { buildFix, buildTrip, PICKUP } from '@test/records';

import { SESSION_TOKEN_KEY } from './authService';

const STORAGE_FAULTS = {
  hangs: () => new Promise(() => {}),
  fails: () => Promise.reject(new Error('The keystore is locked.')),
};

function breakSecureStorage(getItem) {
  return ({ device }) => device.secureStorage.getItem.mockImplementation(getItem);
}

test('a verified code stores the token', async () => {
  const app = await launchApp({ isSignedIn: false });

  await signIn(app);

  expect(app.storedRows.get(SESSION_TOKEN_KEY)).toBe('new token');
});

test('a verified code removes the stored delivery', async () => {
  const app = await launchApp({ isSignedIn: false });
  app.services.auth.recordDelivery('+94771234567', 60);

  await signIn(app);

  expect(app.storedRows.get('sign-in')).not.toContain('+94771234567');
});

test.each(Object.entries(STORAGE_FAULTS))(
  'secure storage that %s asks for a retry and keeps the token',
  async (_, getItem) => {
    const { services, storedRows } = await launchApp({ prepare: breakSecureStorage(getItem) });

    await jest.advanceTimersByTimeAsync(5_000);

    expect(services.auth.store.getState()).toEqual({ status: 'restore_failed' });
    expect(storedRows.has(SESSION_TOKEN_KEY)).toBe(true);
  },
);

test('no ping is sent while the token cannot be read', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip() } });
  const { server, phone } = await app.restart(breakSecureStorage(STORAGE_FAULTS.fails));

  phone.sendFix(buildFix(PICKUP));
  await flushPromises();

  expect(server.listCalls(/pings$/)).toEqual([]);
});

test('a restore that finishes after sign-out does not sign in', async () => {
  const { services, device } = await launchApp();
  device.secureStorage.getItem.mockImplementation(async () => {
    await services.auth.signOut();
    return 'token';
  });

  await services.auth.restoreSession();

  expect(services.auth.store.getState().status).toBe('signed_out');
});

test('a socket that is closed for a revoked token ends the session', async () => {
  const { services, server } = await launchApp();

  server.isTokenValid = false;
  server.socket.disconnect('io server disconnect');
  await flushPromises();

  expect(services.auth.store.getState().status).toBe('signed_out');
});

test("the driver's own sign-out is not reported as an expiry", async () => {
  const { services, server } = await launchApp();
  const sendReply = server.holdReply(/sign-out$/);
  const signOut = services.auth.signOut();
  await flushPromises();

  server.isTokenValid = false;
  server.socket.disconnect('io server disconnect');
  await flushPromises();
  sendReply(replyWith());
  await signOut;

  expect(services.auth.signOutStore.getState().notice.reason).toBe('requested');
});

test.each([
  ['a database outage', rejectWith(503, 'service_unavailable')],
  ["a proxy's 401", { status: 401, data: '<html>Top up your balance</html>' }],
])('%s does not end the session', async (_, reply) => {
  const { services, server } = await launchApp();
  server.setHandler(/^GET \/me$/, () => reply);

  await services.connection.resync();

  expect(services.auth.store.getState().status).toBe('signed_in');
});

test("sign-out removes the driver's data from the phone", async () => {
  const { services, storedRows } = await launchApp();

  await services.auth.signOut();

  expect([...storedRows.values()].join()).not.toContain('Mohamed Rifkan');
});

test('sign-out removes the stored token', async () => {
  const { services, storedRows } = await launchApp();

  await services.auth.signOut();

  expect(storedRows.has(SESSION_TOKEN_KEY)).toBe(false);
});
