import { flushPromises, launchApp } from '@test/launchApp';
import { buildDriver, buildFix, buildTrip, DROPOFF, getTimeAfter, PICKUP } from '@test/records';

function listPings(server) {
  return server.listCalls(/^POST \/pings$/).flatMap(({ body }) => body.pings);
}

test.each([
  ['on a trip', { trip: buildTrip() }, 12],
  ['idle', {}, 2],
  ['off duty', { driver: buildDriver({ online: false }) }, 0],
])('a minute of fixes %s sends its number of pings', async (_, serverState, expected) => {
  const { server, phone } = await launchApp({ serverState });

  for (let second = 0; second < 60; second++) {
    phone.sendFix(buildFix(PICKUP));
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(listPings(server)).toHaveLength(expected);
});

test('a batch of background fixes is uploaded in time order', async () => {
  const { services, server } = await launchApp({ serverState: { trip: buildTrip() } });
  const fixes = [0, -10_000, -5_000].map((ageMs) => buildFix(PICKUP, { at: Date.now() + ageMs }));

  await services.connection.handleBackgroundFixes(fixes);

  expect(listPings(server).map((ping) => ping.at)).toEqual([-10_000, -5_000, 0].map(getTimeAfter));
});

test('an older fix does not move the position back', async () => {
  const { services, phone } = await launchApp();
  const expected = buildFix(DROPOFF);
  phone.sendFix(expected);

  await services.tracking.recordFixes([buildFix(PICKUP, { at: Date.now() - 5_000 })]);

  expect(services.tracking.store.getState().fix).toEqual(expected);
});

test('the foreground service keeps running when a trip begins', async () => {
  const { services, device } = await launchApp();

  services.trip.applyTrip(buildTrip());
  await flushPromises();

  expect(device.location.startBackgroundUpdates).toHaveBeenCalledTimes(1);
});

test('the foreground service starts only once the app is in the foreground', async () => {
  const { device, phone } = await launchApp({ prepare: (app) => app.phone.setForeground(false) });
  expect(device.location.startBackgroundUpdates).not.toHaveBeenCalled();

  phone.setForeground(true);
  await flushPromises();

  expect(device.location.startBackgroundUpdates).toHaveBeenCalled();
});
