import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, getToastMessage, launchApp, signIn } from '@test/launchApp';
import { buildFix, buildTrip, getTimeAfter, PICKUP } from '@test/records';

const COMMANDS = /^POST \/trips\//;

async function launchAtPickupWithoutSignal() {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'arrived' }) } });
  app.phone.sendFix(buildFix(PICKUP));
  await flushPromises();
  app.server.setReachable(false);
  return { ...app, trip: app.services.trip };
}

/** Drives a trip without signal and dismisses its summary, then learns of its cancellation. */
async function driveCancelledTrip() {
  const { server, trip } = await launchAtPickupWithoutSignal();
  server.setHandler(COMMANDS, () => rejectWith(409, 'invalid_transition'));
  trip.sendCommand('start');
  trip.sendCommand('complete');
  trip.dismissEndedTrip();
  await flushPromises();
  trip.applyTrip(server.updateTrip({ state: 'cancelled', cancelledBy: 'passenger' }));
  return { server, trip };
}

test('a driven trip that had been cancelled comes back on screen as cancelled', async () => {
  const { server, trip } = await driveCancelledTrip();

  server.setReachable(true);
  await flushPromises();

  expect(trip.store.getState().currentTrip).toMatchObject({ cancelledBy: 'passenger' });
});

test("an earlier trip's rejected command is a toast during the next trip", async () => {
  const { server, trip } = await driveCancelledTrip();
  server.trip = buildTrip();
  trip.applyTrip(server.trip);

  server.setReachable(true);
  await flushPromises();

  expect(getToastMessage()).toMatch(/previous hire/);
});

describe('a start 2 s after a cancellation that the phone missed', () => {
  async function startCancelledTrip() {
    const app = await launchAtPickupWithoutSignal();
    const timestamps = { ...app.server.trip.timestamps, cancelled: getTimeAfter(0) };
    app.server.updateTrip({ state: 'cancelled', cancelledBy: 'passenger', netLkr: 0, timestamps });
    await jest.advanceTimersByTimeAsync(2_000);
    const started = getTimeAfter(0);
    app.server.setHandler(/start$/, () =>
      replyWith(app.server.updateTrip({ timestamps: { ...timestamps, started } })),
    );
    app.trip.sendCommand('start');
    return app;
  }

  test('stays a completed trip while its completion syncs', async () => {
    const { server, device, trip } = await startCancelledTrip();
    trip.sendCommand('complete');
    server.holdReply(/complete$/);

    server.setReachable(true);
    await flushPromises();

    expect(server.listCalls(/complete$/)).toHaveLength(1);
    expect(trip.store.getState().currentTrip).toMatchObject({ state: 'completed', netLkr: 450 });
    expect(device.soundPlayer.playEventSound).not.toHaveBeenCalledWith('cancellation');
  });

  test('ends with the cancellation if the signal returns during the ride', async () => {
    const { server, device, trip } = await startCancelledTrip();

    server.setReachable(true);
    await flushPromises();

    expect(trip.store.getState().currentTrip).toMatchObject({ cancelledBy: 'passenger' });
    expect(device.soundPlayer.playEventSound).toHaveBeenLastCalledWith('cancellation');
  });
});

test('a command error does not carry over to the next trip', async () => {
  const { server, trip } = await launchAtPickupWithoutSignal();
  trip.sendCommand('cancel', 'passenger_no_show');
  trip.applyTrip(server.updateTrip({ state: 'cancelled', cancelledBy: 'passenger' }));

  trip.applyTrip(buildTrip());

  expect(trip.store.getState().commandError).toBeNull();
});

test('a trip that the server no longer has leaves the screen', async () => {
  const { server, trip } = await launchAtPickupWithoutSignal();
  server.trip = undefined;
  server.setHandler(/\/trips\//, () => rejectWith(404, 'not_found'));

  server.setReachable(true);
  await flushPromises();

  expect(trip.store.getState().currentTrip).toBeNull();
});

test('a clock that is set back without signal does not time the completion before the start', async () => {
  const { trip } = await launchAtPickupWithoutSignal();
  const expected = getTimeAfter(0);
  trip.sendCommand('start');

  jest.setSystemTime(Date.now() - 86_400_000);
  trip.sendCommand('complete');

  expect(trip.store.getState().currentTrip.timestamps.completed).toBe(expected);
});

test('a trip that started without signal resumes as started after a 401 and a new sign-in', async () => {
  const app = await launchAtPickupWithoutSignal();
  const { services, server, trip } = app;
  trip.sendCommand('start');
  await flushPromises();
  services.auth.expireSession();
  server.holdReply(COMMANDS);
  server.setReachable(true);

  await signIn(app);

  expect(trip.getActiveTrip().state).toBe('in_progress');
});
