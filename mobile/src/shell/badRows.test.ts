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
