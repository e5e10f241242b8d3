import { replyWith } from '@test/FakeServer';
import { FakeSocket } from '@test/FakeSocket';
import { cancelAllTimers, flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildRequest, buildTrip, PICKUP } from '@test/records';

/** Moves the app to Android's background, where no JavaScript timer fires, for `durationMs`. */
async function freezeTimers({ phone }, durationMs) {
  phone.setForeground(false);
  cancelAllTimers();
  await jest.advanceTimersByTimeAsync(durationMs);
}

afterEach(() => jest.restoreAllMocks());

test('with frozen timers a background fix uploads its ping over HTTP', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip() } });
  await freezeTimers(app, 5_000);

  await app.services.handleBackgroundFixes([buildFix(PICKUP)]);

  expect(app.server.listCalls(/pings$/)).toMatchObject([{ transport: 'http' }]);
});

test('with frozen timers a background fix reconnects the socket', async () => {
  const app = await launchApp();
  app.server.socket.disconnect('transport close');
  await freezeTimers(app, 10_000);

  await app.services.handleBackgroundFixes([buildFix(PICKUP)]);

  expect(app.services.realtime.store.getState().status).toBe('connected');
});

test('with frozen timers a background fix ends an overdue alert', async () => {
  const app = await launchApp();
  app.server.sendEvent('request:new', buildRequest());
  await freezeTimers(app, 30_000);

  await app.services.handleBackgroundFixes([buildFix(PICKUP)]);

  expect(app.services.bidding.store.getState().alert).toBeNull();
});

test('in the foreground a ping goes over the socket', async () => {
  const { server, phone } = await launchApp();

  phone.sendFix(buildFix(PICKUP));
  await flushPromises();

  expect(server.listCalls(/pings$/)).toMatchObject([{ transport: 'socket' }]);
});

test('losing the network shows as reconnecting at once', async () => {
  const { services, server } = await launchApp();

  server.setReachable(false);

  expect(services.realtime.store.getState().status).toBe('reconnecting');
});

test('a first handshake that never ends shows as reconnecting', async () => {
  jest.spyOn(FakeSocket.prototype, 'connect').mockReturnThis();
  const { services } = await launchApp();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.realtime.store.getState().status).toBe('reconnecting');
});

test('a failed snapshot is fetched again', async () => {
  const { services, server } = await launchApp({ serverState: { isReachable: false } });

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(services.account.store.getState().driver).toEqual(server.driver);
});

test("a carrier's page does not acknowledge a ping", async () => {
  const app = await launchApp({ serverState: { trip: buildTrip() } });
  app.server.setHandler(/pings$/, () => replyWith('<html>Top up your balance</html>'));
  app.phone.setForeground(false);

  await app.services.handleBackgroundFixes([buildFix(PICKUP)]);

  expect(app.services.syncQueue.store.getState().entries).toHaveLength(1);
});
