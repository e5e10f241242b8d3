import { flushPromises, launchApp } from '@test/launchApp';
import { buildBid, buildTrip, getTimeAfter } from '@test/records';

test('a win opens the trip with its sound', async () => {
  const { services, server, device } = await launchApp();
  const trip = buildTrip();

  server.sendEvent('bid:update', buildBid({ status: 'won', trip }));

  expect(services.trip.getActiveTrip()).toEqual(trip);
  expect(device.soundPlayer.playEventSound.mock.calls).toEqual([['win']]);
});

test('a win while disconnected is shown on reconnect with its sound', async () => {
  const { services, server, device } = await launchApp();
  server.setReachable(false);
  server.trip = buildTrip();

  server.setReachable(true);
  await flushPromises();

  expect(services.trip.getActiveTrip()).toEqual(server.trip);
  expect(device.soundPlayer.playEventSound.mock.calls).toEqual([['win']]);
});

test('a cancellation while disconnected is shown on reconnect with its sound', async () => {
  const { services, server, device } = await launchApp({ serverState: { trip: buildTrip() } });
  server.setReachable(false);
  server.updateTrip({ state: 'cancelled', cancelledBy: 'passenger' });

  server.setReachable(true);
  await flushPromises();

  expect(services.trip.store.getState().currentTrip).toEqual(server.trip);
  expect(device.soundPlayer.playEventSound).toHaveBeenLastCalledWith('cancellation');
});

test('a win in the background shows a notification', async () => {
  const { server, device, phone } = await launchApp();
  phone.setForeground(false);

  server.sendEvent('bid:update', buildBid({ status: 'won', trip: buildTrip() }));

  const expected = { title: 'You got the hire', body: 'Pick up Fathima at Grand Mosque.' };
  expect(device.alertChannel.showNotice).toHaveBeenCalledWith({ ...expected, sound: 'win' });
});

test('a restart does not announce the win again', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip() } });

  const { device } = await app.restart();

  expect(device.soundPlayer.playEventSound).not.toHaveBeenCalled();
});

test('a late event does not move the trip backwards', async () => {
  const trip = buildTrip({ state: 'in_progress', version: 3 });
  const { services, server } = await launchApp({ serverState: { trip } });

  server.sendEvent('trip:update', { ...trip, state: 'arrived', version: 2 });

  expect(services.trip.getActiveTrip().state).toBe('in_progress');
});

test('a late response for the previous trip does not replace the current one', async () => {
  const previousTrip = buildTrip({ timestamps: { accepted: getTimeAfter(-600_000) } });
  const { services } = await launchApp({ serverState: { trip: previousTrip } });
  const expected = buildTrip();
  services.trip.applyTrip({ ...previousTrip, state: 'completed', version: 4 });
  services.trip.applyTrip(expected);

  services.trip.applyTrip({ ...previousTrip, state: 'in_progress', version: 3 });

  expect(services.trip.store.getState().currentTrip).toEqual(expected);
});

test('a dismissed summary stays dismissed when its trip is confirmed again', async () => {
  const trip = buildTrip({ state: 'in_progress' });
  const { services, server } = await launchApp({ serverState: { trip } });
  services.trip.sendCommand('complete');
  services.trip.dismissEndedTrip();

  await flushPromises();
  server.sendEvent('trip:update', server.updateTrip({}));

  expect(services.trip.store.getState().currentTrip).toBeNull();
});
