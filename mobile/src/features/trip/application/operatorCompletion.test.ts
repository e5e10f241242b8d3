import { getToastMessage, launchApp } from '@test/launchApp';
import { buildTrip, getTimeAfter } from '@test/records';

const COMPLETION = { state: 'completed', cancelledBy: undefined, isCompletedByOperator: true };

function launchOnTrip() {
  return launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
}

test("the operator's completion of an active trip sounds once", async () => {
  const { services, server, device } = await launchOnTrip();

  server.sendEvent('trip:update', server.updateTrip(COMPLETION));
  server.sendEvent('trip:update', server.updateTrip({}));
  await services.connection.resync();

  expect(device.soundPlayer.playEventSound.mock.calls).toEqual([['cancellation']]);
});

test('a completion whose event was missed in the background shows a notice', async () => {
  const { services, server, device, phone } = await launchOnTrip();
  phone.setForeground(false);
  server.updateTrip(COMPLETION);

  await services.connection.resync();

  expect(device.alertChannel.showNotice.mock.calls).toMatchObject([
    [{ title: 'The office completed this hire' }],
  ]);
});

test('the completion of a cancelled trip shows a toast with its number, without a sound', async () => {
  const { server, device } = await launchOnTrip();
  server.sendEvent('trip:update', server.updateTrip({ state: 'cancelled', cancelledBy: 'driver' }));

  server.sendEvent('trip:update', server.updateTrip(COMPLETION));

  expect(getToastMessage()).toContain('1042');
  expect(device.soundPlayer.playEventSound).not.toHaveBeenCalled();
});

describe('a trip that was cancelled after its start', () => {
  async function launchOnCancelledTrip() {
    const app = await launchOnTrip();
    const trip = app.server.updateTrip({ state: 'cancelled', cancelledBy: 'operator' });
    const timestamps = { ...trip.timestamps, started: getTimeAfter(0) };
    app.server.sendEvent('trip:update', app.server.updateTrip({ timestamps }));
    return app;
  }

  it('shows a completion whose event was missed', async () => {
    const { services, server } = await launchOnCancelledTrip();
    server.updateTrip(COMPLETION);
    server.balanceVersion = 2;

    await services.connection.resync();

    expect(services.trip.store.getState().currentTrip?.state).toBe('completed');
  });

  it('is not fetched while the balance is unchanged', async () => {
    const { services, server } = await launchOnCancelledTrip();

    await services.connection.resync();

    expect(server.listCalls(/^GET \/trips/)).toEqual([]);
  });
});
