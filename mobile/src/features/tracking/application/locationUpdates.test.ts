import { flushPromises, launchApp } from '@test/launchApp';
import { buildBid, buildDriver, buildTrip } from '@test/records';

async function openBidInBackground() {
  const app = await launchApp();
  app.phone.setForeground(false);
  const bid = buildBid();
  app.server.sendEvent('bid:update', bid);
  await flushPromises();
  return { ...app, bid };
}

test.each([
  ['an idle driver', {}, false],
  ['a trip', { trip: buildTrip() }, true],
])('%s decides whether background updates are fast', async (_, serverState, expected) => {
  const { device } = await launchApp({ serverState });

  expect(device.location.setFastUpdatesEnabled).toHaveBeenLastCalledWith(expected);
});

test('a bid that opens in the background starts fast updates', async () => {
  const { device } = await openBidInBackground();

  expect(device.location.setFastUpdatesEnabled).toHaveBeenLastCalledWith(true);
});

test('a lost bid stops fast updates', async () => {
  const { device, server, bid } = await openBidInBackground();

  server.sendEvent('bid:update', { ...bid, status: 'lost' });
  await flushPromises();

  expect(device.location.setFastUpdatesEnabled).toHaveBeenLastCalledWith(false);
});

describe('the battery exemption', () => {
  function denyExemption({ phone }) {
    phone.deviceStatus.batteryExemption = false;
  }

  async function goOnlineWithoutExemption() {
    const serverState = { driver: buildDriver({ online: false }) };
    const app = await launchApp({ serverState, prepare: denyExemption });
    await app.services.availability.goOnline();
    return app;
  }

  test('is requested, but not required, on first going online', async () => {
    const { device, services } = await goOnlineWithoutExemption();

    expect(device.deviceSettings.requestBatteryExemption).toHaveBeenCalledTimes(1);
    expect(services.availability.store.getState().status).toBe('online');
  });

  test('is not requested again after a restart', async () => {
    const firstApp = await goOnlineWithoutExemption();
    firstApp.services.availability.goOffline();
    await flushPromises();
    const { device, services } = await firstApp.restart(denyExemption);

    await services.availability.goOnline();

    expect(device.deviceSettings.requestBatteryExemption).not.toHaveBeenCalled();
  });
});
