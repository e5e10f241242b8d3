import { replyWith } from '@test/FakeServer';
import { flushPromises, launchApp } from '@test/launchApp';
import { buildBid, buildTrip, SETTINGS } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

const UPDATE_URL = 'https://example.com/akuhire.apk';

/** The fake device has version 1.1.0. */
async function launchWithMinimum(minimumAppVersion: string, serverState = {}) {
  const app = await launchApp({ serverState });
  const { server } = app;
  const settings = { ...SETTINGS, minimumAppVersion, appUpdateUrl: UPDATE_URL };
  server.setHandler(/^GET \/me$/, () => replyWith({ ...server.buildSnapshot(), settings }));
  server.sendEvent('settings:update', settings);
  await flushPromises();
  return app;
}

test("every call carries the app's version", async () => {
  const { device } = await launchApp({
    prepare: (fakes) => jest.spyOn(fakes.device.network, 'httpAdapter'),
  });

  expect(device.network.httpAdapter.mock.lastCall[0].headers['X-App-Version']).toBe('1.1.0');
});

test.each([
  ['1.0.10', null],
  ['1.1.0', null],
  ['0.20.0', null],
  ['1.1.1', 'outdated'],
  ['1.10.0', 'outdated'],
])('under the minimum version %s, the reason to update is %s', async (minimum, expected) => {
  const { services } = await launchWithMinimum(minimum);

  expect(services.appUpdate.store.getState().reason).toBe(expected);
});

describe('an outdated app', () => {
  it("opens the operator's link", async () => {
    const app = await launchWithMinimum('2.0.0');
    await renderApp(app);

    await pressControl('button', 'Get the update');

    expect(app.device.openUrl).toHaveBeenCalledWith(UPDATE_URL);
  });

  it('goes offline with one notice', async () => {
    const { server, device } = await launchWithMinimum('2.0.0');

    expect(server.driver.online).toBe(false);
    expect(device.soundPlayer.playEventSound.mock.calls).toEqual([['offline']]);
  });

  it('keeps showing its trip', async () => {
    const app = await launchWithMinimum('2.0.0', { trip: buildTrip() });

    const { getPathname } = await renderApp(app);

    expect(getPathname()).toBe('/trip');
    expect(app.server.listCalls(/offline$/)).toEqual([]);
  });

  it('stays online for a trip that arrives in the same snapshot as the minimum', async () => {
    const settings = { ...SETTINGS, minimumAppVersion: '2.0.0' };
    const { services } = await launchApp({
      serverState: { trip: buildTrip() },
      prepare: ({ server }) =>
        server.setHandler(/^GET \/me$/, () => replyWith({ ...server.buildSnapshot(), settings })),
    });

    expect(services.availability.store.getState().status).toBe('online');
  });

  it('offers the update only after its queue is sent', async () => {
    const app = await launchWithMinimum('2.0.0', { trip: buildTrip({ state: 'in_progress' }) });
    app.server.setReachable(false);
    await app.services.trip.sendCommand('complete');
    await renderApp(app);
    await advanceTime(1000);
    await pressControl('button', 'Done');
    expect(screen.getByText('Sending your hire first')).toBeOnTheScreen();

    await act(async () => app.server.setReachable(true));
    await act(flushPromises);

    expect(screen.getByRole('button', { name: 'Get the update' })).toBeOnTheScreen();
  });
});

describe('a win that arrives while an update is required', () => {
  async function winOnUpdateScreen() {
    const app = await launchWithMinimum('2.0.0');
    const { getPathname } = await renderApp(app);
    const trip = (app.server.trip = buildTrip());
    await act(async () => app.server.sendEvent('bid:update', buildBid({ status: 'won', trip })));
    return { ...app, getPathname };
  }

  it('opens the trip', async () => {
    const { getPathname } = await winOnUpdateScreen();

    expect(getPathname()).toBe('/trip');
  });

  it('plays its sound', async () => {
    const { device } = await winOnUpdateScreen();

    expect(device.soundPlayer.playEventSound).toHaveBeenLastCalledWith('win');
  });

  it('returns to the update when the trip ends', async () => {
    const { services } = await winOnUpdateScreen();

    await act(async () => services.trip.sendCommand('cancel', 'other'));
    await act(flushPromises);

    expect(screen.getByRole('button', { name: 'Get the update' })).toBeOnTheScreen();
  });
});

describe('a snapshot with an unknown driver status', () => {
  async function launchWithUnknownStatus() {
    const app = await launchApp();
    app.server.updateDriver({ status: 'suspended' });
    await app.services.connection.resync();
    await renderApp(app);
    return app;
  }

  it('replaces Home with an explanation', async () => {
    await launchWithUnknownStatus();

    expect(screen.getByText('AkuHire may need an update')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('gives way to Home once a snapshot can be read', async () => {
    const { server } = await launchWithUnknownStatus();
    server.updateDriver({ status: 'approved' });

    await pressControl('button', 'Try again');

    expect(screen.getByRole('switch')).toBeOnTheScreen();
  });
});

test.each([
  ["a carrier's page", '<html>Top up your balance</html>'],
  ["a captive portal's JSON", '{"captive":true}'],
  ['a truncated body', '{"driver":{"id":"1111'],
])('%s in place of the snapshot asks for no update', async (_, body) => {
  const { services, server } = await launchApp();
  server.setHandler(/^GET \/me$/, () => replyWith(body));

  await services.connection.resync();

  expect(services.appUpdate.store.getState().reason).toBeNull();
});
