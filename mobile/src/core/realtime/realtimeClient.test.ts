import { FakeSocket } from '@test/FakeSocket';
import { flushPromises, launchApp } from '@test/launchApp';
import { buildFix, PICKUP } from '@test/records';

afterEach(() => jest.restoreAllMocks());

async function launchWithSocket() {
  const app = await launchApp();
  return { ...app, firstSocket: app.server.socket };
}

test('a socket with nothing but heartbeats is kept', async () => {
  const { server, firstSocket } = await launchWithSocket();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.socket).toBe(firstSocket);
});

test('a socket without a packet for 25 s is replaced', async () => {
  const { server, firstSocket } = await launchWithSocket();

  firstSocket.stopHeartbeats();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(server.socket).not.toBe(firstSocket);
});

test('a socket that leaves a ping unanswered for 15 s is replaced', async () => {
  const { server, phone, firstSocket } = await launchWithSocket();
  firstSocket.stopHeartbeats();
  server.holdReply(/pings$/);

  phone.sendFix(buildFix(PICKUP));
  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.socket).not.toBe(firstSocket);
});

test('a socket that closes is replaced without waiting for a timer', async () => {
  const { services, firstSocket } = await launchWithSocket();
  await jest.advanceTimersByTimeAsync(1_000);

  firstSocket.disconnect('transport close');
  await flushPromises();

  expect(services.realtime.store.getState().status).toBe('connected');
});

test('handshakes that fail at once are repeated only every 5 s', async () => {
  const connect = jest.spyOn(FakeSocket.prototype, 'connect');
  await launchApp({ serverState: { isReachable: false } });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect).toHaveBeenCalledTimes(13);
});

test.each([
  [25_000, 1],
  [30_000, 2],
])('after %d ms of an unanswered handshake, %d have started', async (durationMs, expected) => {
  const connect = jest.spyOn(FakeSocket.prototype, 'connect').mockReturnThis();
  await launchApp();

  await jest.advanceTimersByTimeAsync(durationMs);

  expect(connect).toHaveBeenCalledTimes(expected);
});

test('a first handshake that never ends shows as reconnecting', async () => {
  jest.spyOn(FakeSocket.prototype, 'connect').mockReturnThis();
  const { services } = await launchApp();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.realtime.store.getState().status).toBe('reconnecting');
});

test('losing the network shows as reconnecting at once', async () => {
  const { services, server } = await launchApp();

  server.setReachable(false);

  expect(services.realtime.store.getState().status).toBe('reconnecting');
});
