import { flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildTrip, DRIVER_ID, PICKUP } from '@test/records';

const PING_ROW_KEY = `syncQueue/v1/${DRIVER_ID}/1`;

/** Queues a ping and a start without signal, truncates one row, and restarts with signal. */
async function restartWithTruncatedRow(key) {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'arrived' }) } });
  app.services.preferences.update({ ringtone: 'bell' });
  app.server.setReachable(false);
  app.phone.sendFix(buildFix(PICKUP));
  app.services.trip.sendCommand('start');
  await flushPromises();
  app.storedRows.set(key, app.storedRows.get(key).slice(0, 20));
  app.server.isReachable = true;
  return app.restart();
}

describe.each([
  PING_ROW_KEY,
  'account',
  'trips',
  'preferences',
  `drivers/${DRIVER_ID}/preferences`,
])('with the row %s truncated', (key) => {
  let app;

  beforeEach(async () => {
    app = await restartWithTruncatedRow(key);
  });

  test('the error is reported', () => {
    expect(app.server.listCalls(/diagnostics$/)[0].body.name).toBe('SyntaxError');
  });

  test('the queued command is sent', () => {
    expect(app.server.trip.state).toBe('in_progress');
  });

  test('a new command is sent', async () => {
    app.services.trip.sendCommand('complete');
    await flushPromises();

    expect(app.server.trip.state).toBe('completed');
  });

  test('a resync succeeds', async () => {
    expect(await app.services.connection.resync()).toBe(true);
  });
});

describe.each(['arrive', 'start'])('with the row of %s truncated before a completion', (action) => {
  const ACTIONS = ['arrive', 'start', 'complete'];

  async function restartWithoutSignal() {
    const app = await launchApp({ serverState: { trip: buildTrip() } });
    app.server.setReachable(false);
    app.phone.sendFix(buildFix(PICKUP));
    ACTIONS.forEach((name) => app.services.trip.sendCommand(name));
    await flushPromises();
    const [key, row] = [...app.storedRows].find(([, text]) => text.includes(`"${action}"`));
    app.storedRows.set(key, row.slice(0, 20));
    return app.restart();
  }

  test('the trip stays completed', async () => {
    const { services } = await restartWithoutSignal();

    expect(services.trip.store.getState().currentTrip.state).toBe('completed');
  });

  test('the server gets every command in order', async () => {
    const { server } = await restartWithoutSignal();

    server.setReachable(true);
    await flushPromises();

    const calls = server.listCalls(/^POST \/trips/);
    expect(calls.map(({ route }) => route.split('/').at(-1))).toEqual(ACTIONS);
  });
});
