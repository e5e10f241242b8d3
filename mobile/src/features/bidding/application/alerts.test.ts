import { flushPromises, getToastMessage, launchApp } from '@test/launchApp';
import { launchWithRequest, reconnectAfter } from '@test/launchBidding';
import { buildBid, buildRequest, buildTrip, getTimeAfter } from '@test/records';

async function launchWithAlert(options?) {
  const app = await launchApp(options);
  const request = buildRequest({ expiresAt: getTimeAfter(app.server.clockOffsetMs + 90_000) });
  app.server.createRequest(request);
  return { ...app, request, getAlert: () => app.services.bidding.store.getState().alert };
}

test('a request rings the chosen ringtone with a native timeout of 30 s', async () => {
  const { services, server, device } = await launchApp();
  services.preferences.update({ ringtone: 'bell', volume: 0.8 });

  server.createRequest(buildRequest());

  const expected = { ringtone: 'bell', volume: 0.8, timeoutMs: 30_000 };
  expect(device.soundPlayer.startRingtone).toHaveBeenCalledWith(expected);
});

test('a request in the background shows the notification', async () => {
  const { server, device, phone } = await launchApp();
  const request = buildRequest();
  phone.setForeground(false);

  server.createRequest(request);

  expect(device.alertChannel.show).toHaveBeenCalledWith(request, 30_000);
});

describe('after a notification has brought the app over the lock screen', () => {
  async function launchOverLockScreen() {
    const app = await launchWithAlert({ prepare: ({ phone }) => phone.setForeground(false) });
    app.phone.setForeground(true);
    return app;
  }

  it('shows the notification for a queued request too', async () => {
    const { server, device } = await launchOverLockScreen();
    const queuedRequest = buildRequest();
    server.createRequest(queuedRequest);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(device.alertChannel.show).toHaveBeenLastCalledWith(queuedRequest, 30_000);
  });

  it('shows none for a request that arrives on screen after the alert has closed', async () => {
    const { services, server, device, request } = await launchOverLockScreen();
    services.bidding.skipRequest(request.id);

    server.createRequest(buildRequest());

    expect(device.alertChannel.show).toHaveBeenCalledTimes(1);
  });
});

test('an alert never outlasts its request', async () => {
  const { services, server } = await launchApp();

  server.createRequest(buildRequest({ expiresAt: getTimeAfter(12_000) }));

  expect(services.bidding.store.getState().alert.endsAt).toBe(Date.now() + 12_000);
});

test.each([-600_000, 600_000])(
  'an alert lasts 30 s with the clock %d ms off',
  async (clockOffsetMs) => {
    const { services, getAlert } = await launchWithAlert({ serverState: { clockOffsetMs } });

    expect(getAlert().endsAt - services.clock.now()).toBe(30_000);
  },
);

test('a second request leaves the first on screen', async () => {
  const { server, request, getAlert } = await launchWithAlert();

  server.createRequest(buildRequest());

  expect(getAlert().request).toEqual(request);
});

test('a queued request gets its own 30 s', async () => {
  const { server, getAlert } = await launchWithAlert();
  const queuedRequest = buildRequest();
  server.createRequest(queuedRequest);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getAlert()).toMatchObject({ request: queuedRequest, endsAt: Date.now() + 30_000 });
});

test('a duplicate event does not reopen a skipped request', async () => {
  const { services, server, request, getAlert } = await launchWithAlert();
  services.bidding.skipRequest(request.id);

  server.createRequest(request);

  expect(getAlert()).toBeNull();
});

test('a request that arrives after its closure never rings', async () => {
  const { server, device } = await launchApp();
  const request = buildRequest();

  server.sendEvent('request:closed', { id: request.id, status: 'cancelled' });
  server.createRequest(request);

  expect(device.soundPlayer.startRingtone).not.toHaveBeenCalled();
});

test('closing the request on screen names it, not the one that follows', async () => {
  const { server, request } = await launchWithAlert();
  server.createRequest(buildRequest({ passengerFirstName: 'Nimal' }));

  server.sendEvent('request:closed', { id: request.id, status: 'assigned' });

  expect(getToastMessage()).toBe('No longer available: Fathima’s hire to Deegala Temple.');
});

test('a win closes the open and the queued alerts', async () => {
  const { services, server } = await launchWithAlert();
  server.createRequest(buildRequest());

  server.sendEvent('bid:update', buildBid({ status: 'won', trip: buildTrip() }));

  expect(services.bidding.store.getState()).toMatchObject({ alert: null, queuedRequests: [] });
});

const ALERT_ENDINGS = {
  bid: ({ services, request }) => services.bidding.submitBid(request.id, 350),
  skip: ({ services, request }) => services.bidding.skipRequest(request.id),
  expiry: () => jest.advanceTimersByTimeAsync(30_000),
  closure: ({ server, request }) =>
    server.sendEvent('request:closed', { id: request.id, status: 'assigned' }),
  dismissal: ({ phone }) => phone.dismissNotification(),
  block: ({ server }) =>
    server.sendEvent('driver:update', server.updateDriver({ status: 'blocked', online: false })),
  'going offline': ({ services }) => services.availability.goOffline(),
  '401': ({ services, server }) => {
    server.isTokenValid = false;
    return services.connection.resync();
  },
};

test.each(Object.entries(ALERT_ENDINGS))('the ringtone stops on %s', async (_, endAlert) => {
  const app = await launchWithAlert();
  app.device.soundPlayer.stopRingtone.mockClear();

  await endAlert(app);
  await flushPromises();

  expect(app.device.soundPlayer.stopRingtone).toHaveBeenCalled();
});

test('a win that a snapshot brings closes the alert without calling it unavailable', async () => {
  const { server } = await launchWithRequest();

  await reconnectAfter(server, () =>
    Object.assign(server, { trip: buildTrip(), openRequests: [] }),
  );

  expect(getToastMessage()).toBeUndefined();
});
