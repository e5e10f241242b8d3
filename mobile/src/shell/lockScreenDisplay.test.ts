import { launchApp } from '@test/launchApp';
import { buildBid, buildTrip } from '@test/records';

async function cancelWonTrip() {
  const trip = buildTrip();
  const app = await launchApp({ serverState: { trip } });
  const changes = { state: 'cancelled', cancelledBy: 'passenger', version: trip.version + 1 };
  app.services.trip.applyTrip({ ...trip, ...changes });
  return app;
}

test('a win shows the app over the lock screen for hours', async () => {
  const { device, server } = await launchApp();

  server.sendEvent('bid:update', buildBid({ status: 'won', trip: buildTrip() }));

  const [durationMs] = device.alertChannel.setLockScreenDisplay.mock.lastCall;
  expect(durationMs).toBeGreaterThan(10 * 3_600_000);
});

test('a cancelled trip stays over the lock screen for 2 minutes', async () => {
  const { device } = await cancelWonTrip();

  expect(device.alertChannel.setLockScreenDisplay).toHaveBeenLastCalledWith(120_000);
});

test('Home is not shown over the lock screen', async () => {
  const { device, services } = await cancelWonTrip();

  services.trip.dismissEndedTrip();

  expect(device.alertChannel.setLockScreenDisplay).toHaveBeenLastCalledWith(0);
});

test("the driver's own cancellation returns to the lock screen at once", async () => {
  const { device, server } = await launchApp({ serverState: { trip: buildTrip() } });

  server.sendEvent('trip:update', server.updateTrip({ state: 'cancelled', cancelledBy: 'driver' }));

  expect(device.alertChannel.setLockScreenDisplay).toHaveBeenLastCalledWith(0);
});
