import { rejectWith, replyWith } from '@test/FakeServer';
import { FakeSocket } from '@test/FakeSocket';
import { cancelAllTimers, flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildRequest, buildTrip, PICKUP, SETTINGS } from '@test/records';

afterEach(() => jest.restoreAllMocks());

/** Moves the app to Android's background, where no JavaScript timer fires, for `durationMs`. */
async function freezeTimers({ phone }, durationMs) {
  phone.setForeground(false);
  cancelAllTimers();
  await jest.advanceTimersByTimeAsync(durationMs);
}

test('with frozen timers a background fix uploads its ping', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip() } });
  await freezeTimers(app, 5_000);

  await app.services.handleBackgroundFixes([buildFix(PICKUP)]);

  expect(app.server.listCalls(/pings$/)).toHaveLength(1);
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

test('with frozen timers and no fix, a native timer repeats going offline', async () => {
  const app = await launchApp();
  await freezeTimers(app, 0);
  app.server.isReachable = false;
  app.services.availability.goOffline();
  await flushPromises();

  app.server.isReachable = true;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(app.server.driver.online).toBe(false);
});

test('a ping goes over a connected socket', async () => {
  const { server, phone } = await launchApp();

  phone.sendFix(buildFix(PICKUP));
  await flushPromises();

  expect(server.listCalls(/pings$/)).toMatchObject([{ transport: 'socket' }]);
});

test('a ping goes over HTTP while the socket is down', async () => {
  const { server, phone } = await launchApp();
  server.socket.disconnect('transport close');

  phone.sendFix(buildFix(PICKUP));
  await flushPromises();

  expect(server.listCalls(/pings$/)).toMatchObject([{ transport: 'http' }]);
});

test('a change of network repeats the upload in flight at once', async () => {
  const { server, phone } = await launchApp();
  server.holdReply(/pings$/);
  phone.sendFix(buildFix(PICKUP));
  await flushPromises();

  server.setReachable(true);
  await flushPromises();

  expect(server.listCalls(/pings$/)).toHaveLength(2);
});

test('a request arrives over HTTP within 10 s while no socket can connect', async () => {
  jest.spyOn(FakeSocket.prototype, 'connect').mockReturnThis();
  const { services, server } = await launchApp();

  server.createRequest(buildRequest());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.bidding.store.getState().openRequests).toHaveLength(1);
});

test('an idle driver on a live socket fetches no snapshot', async () => {
  const { server } = await launchApp();
  const expected = server.listCalls(/^GET \/me$/).length;

  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.listCalls(/^GET \/me$/)).toHaveLength(expected);
});

test.each([
  ['in order', [0, 1]],
  ['out of order', [1, 0]],
])('the later of two snapshots prevails when they arrive %s', async (_, arrivalOrder) => {
  const { services, server } = await launchApp();
  const replies = [110, 120].map((baseFareLkr) =>
    replyWith({ ...server.buildSnapshot(), settings: { ...SETTINGS, baseFareLkr } }),
  );
  const senders = [];
  for (const reply of replies) {
    const sendReply = server.holdReply(/^GET \/me$/);
    senders.push(() => sendReply(reply));
    void services.connection.resync();
    await flushPromises();
  }

  for (const index of arrivalOrder) {
    senders[index]();
    await flushPromises();
  }

  expect(services.account.store.getState().settings.baseFareLkr).toBe(120);
});

describe('an overtaken snapshot', () => {
  /** Returns the function that answers a resync, after a later one has succeeded. */
  async function overtakeResync({ services, server }) {
    const sendReply = server.holdReply(/^GET \/me$/);
    void services.connection.resync();
    await jest.advanceTimersByTimeAsync(1_000);
    server.setHandler(/^GET \/me$/, () => replyWith(server.buildSnapshot()));
    await services.connection.resync();
    return sendReply;
  }

  it('does not list a request that has closed since', async () => {
    const app = await launchApp();
    const sendReply = await overtakeResync(app);

    sendReply(replyWith({ ...app.server.buildSnapshot(), openRequests: [buildRequest()] }));
    await flushPromises();

    expect(app.services.bidding.store.getState().openRequests).toEqual([]);
  });

  it('does not count as a failed resync', async () => {
    const app = await launchApp();
    const sendReply = await overtakeResync(app);

    sendReply(rejectWith(503, 'service_unavailable'));
    await flushPromises();

    expect(app.services.resyncTrigger.store.getState().hasResyncFailed).toBe(false);
  });
});

test("a restored backup's trip replaces one with a higher version", async () => {
  const trip = buildTrip({ state: 'arrived', version: 5 });
  const { services, server } = await launchApp({ serverState: { trip } });
  server.trip = { ...trip, state: 'to_pickup', version: 1 };

  await services.connection.resync();

  expect(services.trip.getActiveTrip().state).toBe('to_pickup');
});

test('a slow snapshot leaves a trip that changed meanwhile', async () => {
  const { services, server } = await launchApp({ serverState: { trip: buildTrip() } });
  const reply = replyWith(server.buildSnapshot());
  const sendReply = server.holdReply(/^GET \/me$/);
  const resync = services.connection.resync();
  server.sendEvent('trip:update', server.updateTrip({ state: 'arrived' }));

  sendReply(reply);
  await resync;

  expect(services.trip.getActiveTrip().state).toBe('arrived');
});

test('an invalid event causes a resync', async () => {
  const { services, server } = await launchApp();
  server.updateDriver({ name: 'Nuwan Perera' });

  server.sendEvent('driver:update', {});
  await flushPromises();

  expect(services.account.store.getState().driver.name).toBe('Nuwan Perera');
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
  app.server.socket.disconnect('transport close');

  app.phone.sendFix(buildFix(PICKUP));
  await flushPromises();

  expect(app.server.listCalls(/pings$/)).toMatchObject([{ transport: 'http' }]);
  expect(app.services.syncQueue.store.getState().entries).toHaveLength(1);
});
