import { getToastMessage, launchApp } from '@test/launchApp';
import { buildTrip } from '@test/records';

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
