import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, launchApp, signIn } from '@test/launchApp';
import { buildDriver, buildFix, buildTrip, OTHER_DRIVER_ID, PICKUP } from '@test/records';

async function launchWithDriver(online, serverState = {}) {
  const app = await launchApp({ serverState: { driver: buildDriver({ online }), ...serverState } });
  const { availability } = app.services;
  return { ...app, availability, getState: availability.store.getState };
}

test('going online sends the position and starts background tracking', async () => {
  const { server, device, availability } = await launchWithDriver(false);

  await availability.goOnline();
  await flushPromises();

  const expected = { lat: PICKUP.lat, lng: PICKUP.lng };
  expect(server.listCalls(/online$/)[0].body.location).toEqual(expected);
  expect(device.location.startBackgroundUpdates).toHaveBeenCalled();
});

test('missing permissions are requested in order', async () => {
  const { device, phone, availability } = await launchWithDriver(false);
  const expected = ['foregroundLocation', 'backgroundLocation', 'notifications'];
  expected.forEach((permission) => (phone.deviceStatus[permission] = false));
  const { requestPermission } = device.deviceSettings;
  requestPermission.mockImplementation(async (name) => void (phone.deviceStatus[name] = true));

  await availability.goOnline();

  expect(requestPermission.mock.calls.flat()).toEqual(expected);
});

test.each([
  'foregroundLocation',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'locationServices',
])('the driver stays offline without %s', async (requirement) => {
  const { phone, availability, getState } = await launchWithDriver(false);
  phone.deviceStatus[requirement] = false;

  await availability.goOnline();

  const offlineCause = { kind: 'requirement_unmet', requirement };
  expect(getState()).toMatchObject({ status: 'offline', offlineCause });
});

test('the driver stays offline when no fix arrives within 30 s', async () => {
  const { device, availability, getState } = await launchWithDriver(false);
  device.location.getCurrentFix.mockReturnValue(new Promise(() => {}));

  void availability.goOnline();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getState()).toMatchObject({ status: 'offline', offlineCause: { kind: 'no_fix' } });
});

test('a fix that arrives after going offline leaves tracking off', async () => {
  const { device, availability } = await launchWithDriver(false);
  device.location.getCurrentFix.mockImplementation(async () => {
    availability.goOffline();
    return buildFix(PICKUP);
  });

  await availability.goOnline();
  await flushPromises();

  expect(device.location.startBackgroundUpdates).not.toHaveBeenCalled();
});

test('a permission that is granted after going offline leaves tracking off', async () => {
  const { device, phone, availability } = await launchWithDriver(false);
  phone.deviceStatus.notifications = false;
  device.deviceSettings.requestPermission.mockImplementation(async () => {
    availability.goOffline();
    phone.deviceStatus.notifications = true;
  });

  await availability.goOnline();
  await flushPromises();

  expect(device.location.startBackgroundUpdates).not.toHaveBeenCalled();
});

test('going offline during the call to go online ends offline on the server', async () => {
  const { server, availability } = await launchWithDriver(false);
  server.setHandler(/online$/, () => {
    availability.goOffline();
    return replyWith(server.updateDriver({ online: true }));
  });

  await availability.goOnline();
  await flushPromises();

  expect(server.driver.online).toBe(false);
});

test('going offline without signal stops tracking at once', async () => {
  const { server, device, availability } = await launchWithDriver(true);
  device.location.stopBackgroundUpdates.mockClear();
  server.setReachable(false);

  availability.goOffline();
  await flushPromises();

  expect(device.location.stopBackgroundUpdates).toHaveBeenCalled();
});

test('going offline without signal reaches the server after a restart', async () => {
  const app = await launchWithDriver(true);
  app.server.setReachable(false);
  app.availability.goOffline();
  await flushPromises();

  const { server } = await app.restart();
  server.setReachable(true);
  await flushPromises();

  expect(server.driver.online).toBe(false);
});

test('a driver who is blocked gets a sound and a notification', async () => {
  const { server, device, phone } = await launchWithDriver(true);
  phone.setForeground(false);

  server.sendEvent(
    'driver:update',
    server.updateDriver({ online: false, offlineReason: 'blocked' }),
  );

  expect(device.soundPlayer.playEventSound).toHaveBeenCalledWith('offline');
  expect(device.alertChannel.showNotice).toHaveBeenCalledTimes(1);
});

test('a timeout that only the server noticed is undone', async () => {
  const { server, phone } = await launchWithDriver(true);
  phone.sendFix(buildFix(PICKUP));

  server.sendEvent(
    'driver:update',
    server.updateDriver({ online: false, offlineReason: 'connection_lost' }),
  );
  await jest.advanceTimersByTimeAsync(5_000);

  expect(server.driver.online).toBe(true);
});

test('switching the GPS off sets an idle driver offline', async () => {
  const { server, phone } = await launchWithDriver(true);

  phone.deviceStatus.locationServices = false;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(server.driver.online).toBe(false);
});

test('switching the GPS off leaves a driver on a trip online', async () => {
  const { phone, getState } = await launchWithDriver(true, { trip: buildTrip() });

  phone.deviceStatus.locationServices = false;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getState().status).toBe('online');
});

test('a 403 refreshes the driver, which shows the block', async () => {
  const { services, server, availability } = await launchWithDriver(false);
  server.updateDriver({ status: 'blocked' });
  server.setHandler(/online$/, () => rejectWith(403, 'driver_blocked'));

  await availability.goOnline();
  await flushPromises();

  expect(services.account.store.getState().driver.status).toBe('blocked');
});

test('lifting a block removes the rejection that it caused', async () => {
  const { server, availability, getState } = await launchWithDriver(false);
  server.setHandler(/online$/, () => {
    server.sendEvent('driver:update', server.updateDriver({ status: 'blocked' }));
    return rejectWith(403, 'driver_blocked');
  });
  await availability.goOnline();
  await flushPromises();

  server.sendEvent('driver:update', server.updateDriver({ status: 'approved' }));

  expect(getState().offlineCause).toBeNull();
});

test("the driver's own sign-out is not announced as being set offline", async () => {
  const { services, server, device } = await launchWithDriver(true);
  server.setHandler(/sign-out$/, () => {
    server.sendEvent('driver:update', server.updateDriver({ online: false }));
    return replyWith();
  });

  await services.auth.signOut();

  expect(device.soundPlayer.playEventSound).not.toHaveBeenCalled();
});

test('a POST /online that waited behind another call is not sent for the next driver', async () => {
  const app = await launchWithDriver(true);
  const sendReply = app.server.holdReply(/offline$/);
  app.availability.goOffline();
  await flushPromises();
  void app.availability.goOnline();
  await flushPromises();
  app.services.auth.expireSession();
  app.server.driver = buildDriver({ id: OTHER_DRIVER_ID, online: false });
  await signIn(app);

  sendReply(rejectWith(503, 'service_unavailable'));
  await flushPromises();

  expect(app.server.listCalls(/online$/)).toEqual([]);
});
