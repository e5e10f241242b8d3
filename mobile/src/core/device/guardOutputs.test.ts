import { flushPromises, launchApp } from '@test/launchApp';
import { buildBid, buildRequest, buildTrip } from '@test/records';

function denyAudioSession(): never {
  throw new Error('Session activation failed.');
}

async function launchWithoutSound() {
  const app = await launchApp();
  const { soundPlayer, speech } = app.device;
  for (const call of [...Object.values(soundPlayer), speech.hasVoice, speech.speak, speech.stop]) {
    call.mockImplementation(denyAudioSession);
  }
  app.phone.setForeground(false);
  return app;
}

test('a request is shown although sound and speech throw', async () => {
  const { device, server, services } = await launchWithoutSound();

  server.createRequest(buildRequest());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.bidding.store.getState().alert).not.toBeNull();
  expect(device.alertChannel.show).toHaveBeenCalled();
});

test('a win is shown although its sound throws', async () => {
  const { device, server, services } = await launchWithoutSound();

  server.sendEvent('bid:update', buildBid({ status: 'won', trip: buildTrip() }));
  await flushPromises();

  expect(services.trip.getActiveTrip()).toBeTruthy();
  expect(device.alertChannel.showNotice).toHaveBeenCalled();
});
