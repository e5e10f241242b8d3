import { rejectWith } from '@test/FakeServer';
import { flushPromises, launchApp } from '@test/launchApp';
import { buildDriver, buildFix, buildRequest, moveNorth, PICKUP, SETTINGS } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { DeviceStatus } from '@/core/device/adapters';
import type { Driver } from '@/core/http/generated/types.gen';
import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

import * as homePanelModule from './HomePanel';

afterEach(() => jest.restoreAllMocks());

async function openHome(driver: Partial<Driver>, deviceStatus?: DeviceStatus) {
  const app = await launchApp({
    serverState: { driver: buildDriver(driver) },
    prepare: ({ phone }) => Object.assign(phone.deviceStatus, deviceStatus),
  });
  await renderApp(app);
  await advanceTime(TAP_GUARD_MS);
  return app;
}

async function pressSwitch() {
  fireEvent.press(screen.getByRole('switch'));
  await act(flushPromises);
}

it('explains the permissions before the system prompts for one', async () => {
  const { device } = await openHome({ online: false }, { foregroundLocation: false });

  await pressSwitch();
  expect(device.deviceSettings.requestPermission).not.toHaveBeenCalled();

  await pressControl('button', 'Continue');
  expect(device.deviceSettings.requestPermission).toHaveBeenCalledWith('foregroundLocation');
});

it('lets the driver abandon the wait for a fix', async () => {
  const { device } = await openHome({ online: false });
  device.location.getCurrentFix.mockReturnValue(new Promise(() => {}));
  await pressSwitch();
  await advanceTime(TAP_GUARD_MS);

  await pressSwitch();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('says that it is connecting while POST /online hangs', async () => {
  const { server } = await openHome({ online: false });
  server.holdReply(/online$/);

  await pressSwitch();

  expect(screen.getByText('Connecting')).toBeOnTheScreen();
});

it('stops saying online as soon as the signal is lost', async () => {
  const { server } = await openHome({ online: true });

  await act(async () => server.setReachable(false));

  expect(screen.getByRole('switch', { name: 'Waiting for signal' })).toBeChecked();
});

it('keeps the switch on after a minute without signal', async () => {
  const { server, services } = await openHome({ online: true });
  await act(async () => server.setReachable(false));

  jest.setSystemTime(Date.now() + 60_000);
  await act(services.connection.retryPendingWork);

  expect(screen.getByRole('switch', { name: 'Waiting for signal' })).toBeChecked();
});

it('shows Reconnecting while the snapshot fails on a live socket', async () => {
  const { server, services } = await openHome({ online: true });
  server.setHandler(/^GET \/me$/, () => rejectWith(500, 'internal_error'));

  await act(services.connection.resync);

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

it('stays online when a tap meant for a closing alert lands on the switch', async () => {
  const { server } = await openHome({ online: true });
  const request = buildRequest();
  await act(async () => server.sendEvent('request:new', request));
  await advanceTime(TAP_GUARD_MS);

  await act(async () => server.sendEvent('request:closed', { id: request.id, status: 'assigned' }));
  await pressSwitch();

  expect(screen.getByRole('switch')).toBeChecked();
});

it('disables the switch of a blocked driver and gives the reason', async () => {
  await openHome({ online: false, status: 'blocked', blockKind: 'device_integrity' });

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByText(/failed a security check/)).toBeOnTheScreen();
});

it('lets a blocked driver call the office', async () => {
  const { device } = await openHome({ online: false, status: 'blocked' });

  await pressControl('button', 'Call the office');

  expect(device.openUrl).toHaveBeenCalledWith(`tel:${SETTINGS.officePhone}`);
});

it('renders the map but not the panel on a GPS fix', async () => {
  const HomePanel = jest.spyOn(homePanelModule, 'HomePanel');
  const { device, phone } = await openHome({ online: true });
  expect(HomePanel).toHaveBeenCalled();
  HomePanel.mockClear();
  device.MapView.mockClear();

  await act(async () => phone.sendFix(buildFix(moveNorth(PICKUP, 50))));

  expect(device.MapView).toHaveBeenCalledTimes(1);
  expect(HomePanel).not.toHaveBeenCalled();
});
