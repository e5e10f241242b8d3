import { replyWith } from '@test/FakeServer';
import { flushPromises, launchApp } from '@test/launchApp';
import { launchWithRequest, reconnectAfter } from '@test/launchBidding';
import { buildDriver, buildRequest } from '@test/records';

import { listAvailableRequests } from '../domain/biddingState';

function listRequests({ services }) {
  return listAvailableRequests(services.bidding.store.getState());
}

describe('a missed request', () => {
  async function missRequest(options?) {
    const app = await launchApp(options);
    const request = buildRequest();
    await reconnectAfter(app.server, () => app.server.createRequest(request));
    return { ...app, request };
  }

  it('is listed without an alert', async () => {
    const app = await missRequest();

    expect(listRequests(app)).toEqual([app.request]);
    expect(app.device.soundPlayer.startRingtone).not.toHaveBeenCalled();
  });

  it('sounds once, whatever the number of snapshots', async () => {
    const { services, device } = await missRequest();

    await services.connection.resync();

    expect(device.soundPlayer.playEventSound.mock.calls).toEqual([['requests']]);
  });

  it('does not sound again after a restart', async () => {
    const { device } = await (await missRequest()).restart();

    expect(device.soundPlayer.playEventSound).not.toHaveBeenCalled();
  });

  it('has a notification in the background until it expires', async () => {
    const { device } = await missRequest({ prepare: ({ phone }) => phone.setForeground(false) });
    expect(device.alertChannel.showNotice).toHaveBeenCalledWith(
      expect.objectContaining({ title: '1 hire open nearby' }),
    );

    await jest.advanceTimersByTimeAsync(90_000);

    expect(device.alertChannel.dismissNotice).toHaveBeenCalledWith('requests');
  });

  it('rings if the snapshot only overtook its event', async () => {
    const { server, device, request } = await missRequest();

    server.sendEvent('request:new', request);

    expect(device.soundPlayer.startRingtone).toHaveBeenCalled();
  });
});

test('a skipped request stays listed, without a notice', async () => {
  const app = await launchWithRequest();

  app.services.bidding.skipRequest(app.request.id);
  await app.services.connection.resync();

  expect(listRequests(app)).toEqual([app.request]);
  expect(app.device.soundPlayer.playEventSound).not.toHaveBeenCalled();
});

test('requests that closed without signal do not delay the next one', async () => {
  const { server, getState } = await launchWithRequest();
  server.createRequest(buildRequest());
  await reconnectAfter(server, () => (server.openRequests = []));

  const request = server.createRequest(buildRequest());

  expect(getState()).toMatchObject({ alert: { request }, openRequests: [request] });
});

test('a request that arrives while a snapshot loads survives it', async () => {
  const app = await launchApp();
  const snapshot = app.server.buildSnapshot();
  const sendSnapshot = app.server.holdReply(/^GET \/me$/);
  const resync = app.services.connection.resync();
  await flushPromises();

  const request = app.server.createRequest(buildRequest());
  sendSnapshot(replyWith(snapshot));
  await resync;

  expect(listRequests(app)).toEqual([request]);
});

test('requests offered before the response to going online are listed after it', async () => {
  const app = await launchApp({ serverState: { driver: buildDriver({ online: false }) } });
  const openRequests = (app.server.openRequests = [buildRequest()]);
  app.server.sendEvent('open-requests:update', { openRequests });
  expect(listRequests(app)).toEqual([]);

  await app.services.availability.goOnline();

  expect(listRequests(app)).toEqual(openRequests);
});

test('a change of vehicle type closes the requests for the previous type', async () => {
  const { server, getState } = await launchWithRequest();
  server.openRequests = [];

  server.sendEvent('driver:update', server.updateDriver({ vehicleType: 'bike' }));
  await flushPromises();

  expect(getState()).toMatchObject({ alert: null, openRequests: [] });
});
