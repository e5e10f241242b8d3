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

test('the ping of a mocked fix says so', async () => {
  const { services, server } = await launchApp();

  await services.handleBackgroundFixes([buildFix(PICKUP, { isMocked: true })]);

  expect(listPings(server)).toMatchObject([{ isMocked: true }]);
});

test('a batch of background fixes is uploaded in time order', async () => {
  const { services, server } = await launchApp({ serverState: { trip: buildTrip() } });
  const fixes = [0, -10_000, -5_000].map((ageMs) => buildFix(PICKUP, { at: Date.now() + ageMs }));

  await services.handleBackgroundFixes(fixes);

  expect(listPings(server).map((ping) => ping.at)).toEqual([-10_000, -5_000, 0].map(getTimeAfter));
});

test.each([
  ['the phone', 0],
  ['the satellites', -600_000],
])("a fix timed by %s gets the server's time on a phone 10 minutes ahead", async (_, offsetMs) => {
  const { services, phone } = await launchApp({ serverState: { clockOffsetMs: -600_000 } });

  phone.sendFix(buildFix(PICKUP, { at: Date.now() + offsetMs }));

  expect(services.tracking.store.getState().fix.at).toBe(services.clock.now());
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

test('after a launch on a trip with GPS off, the foreground service starts only once GPS is on', async () => {
  const { services, device, phone } = await launchApp({
    serverState: { trip: buildTrip() },
    prepare: (app) => (app.phone.deviceStatus.locationServices = false),
  });
  expect(device.location.startBackgroundUpdates).not.toHaveBeenCalled();

  phone.deviceStatus.locationServices = true;
  await services.tracking.refreshDeviceStatus();
  await flushPromises();

  expect(device.location.startBackgroundUpdates).toHaveBeenCalled();
});
