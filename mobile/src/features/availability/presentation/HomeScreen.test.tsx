import { flushPromises, launchApp } from '@test/launchApp';
import { buildDriver, buildFix, buildRequest, moveNorth, PICKUP, SETTINGS } from '@test/records';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { DeviceStatus } from '@/core/device/adapters';
import type { Driver } from '@/core/http/generated/types.gen';
import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

import * as homePanelModule from './HomePanel';

afterEach(() => jest.restoreAllMocks());

async function openScreen(path: string, driver: Partial<Driver>, deviceStatus?: DeviceStatus) {
  const app = await launchApp({
    serverState: { driver: buildDriver(driver) },
    prepare: ({ phone }) => Object.assign(phone.deviceStatus, deviceStatus),
  });
  await renderApp(app, path);
  await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_MS));
  return app;
}

async function pressControl(role: 'button' | 'switch', name?: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

describe('Home', () => {
  it('explains the permissions before the system prompts for one', async () => {
    const { device } = await openScreen('/', { online: false }, { foregroundLocation: false });

    await pressControl('switch');
    expect(device.deviceSettings.requestPermission).not.toHaveBeenCalled();

    await pressControl('button', 'Continue');
    expect(device.deviceSettings.requestPermission).toHaveBeenCalledWith('foregroundLocation');
  });

  it('lets the driver abandon the wait for a fix', async () => {
    const { device } = await openScreen('/', { online: false });
    device.location.getCurrentFix.mockReturnValue(new Promise(() => {}));
    await pressControl('switch');
    await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_MS));

    await pressControl('switch', 'Going online…');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('stays online when a tap meant for a closing alert lands on the switch', async () => {
    const { server } = await openScreen('/', { online: true });
    const request = buildRequest();
    await act(async () => server.sendEvent('request:new', request));
    await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_MS));

    await act(async () =>
      server.sendEvent('request:closed', { id: request.id, status: 'assigned' }),
    );
    await pressControl('switch');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('disables the switch of a blocked driver and gives the reason', async () => {
    await openScreen('/', { online: false, status: 'blocked', blockKind: 'device_integrity' });

    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.getByText(/failed a security check/)).toBeOnTheScreen();
  });

  it('lets a blocked driver call the office', async () => {
    const { device } = await openScreen('/', { online: false, status: 'blocked' });

    await pressControl('button', 'Call the office');

    expect(device.openUrl).toHaveBeenCalledWith(`tel:${SETTINGS.officePhone}`);
  });

  it('renders the map but not the panel on a GPS fix', async () => {
    const HomePanel = jest.spyOn(homePanelModule, 'HomePanel');
    const { device, phone } = await openScreen('/', { online: true });
    expect(HomePanel).toHaveBeenCalled();
    HomePanel.mockClear();
    device.MapView.mockClear();

    await act(async () => phone.sendFix(buildFix(moveNorth(PICKUP, 50))));

    expect(device.MapView).toHaveBeenCalledTimes(1);
    expect(HomePanel).not.toHaveBeenCalled();
  });
});

describe('the phone check', () => {
  it('opens the setting of an unmet requirement', async () => {
    const { device } = await openScreen('/phone-check', {}, { alarmVolume: false });

    await pressControl('button', 'Open Settings: Phone’s alarm volume');

    expect(device.deviceSettings.openSettings).toHaveBeenCalledWith('alarmVolume');
  });

  it('does not open Settings when the system prompt grants the permission', async () => {
    const { device, phone } = await openScreen(
      '/phone-check',
      { online: false },
      { notifications: false },
    );
    device.deviceSettings.requestPermission.mockImplementation(async () => {
      phone.deviceStatus.notifications = true;
    });

    await pressControl('button', 'Open Settings: Notifications');

    expect(screen.getByText('Yes, it will ring')).toBeOnTheScreen();
    expect(device.deviceSettings.openSettings).not.toHaveBeenCalled();
  });

  it('plays the ringtone and shows the notification in a test', async () => {
    const { device } = await openScreen('/phone-check', {});

    await pressControl('button', 'Play a test alert');

    expect(device.soundPlayer.startRingtone).toHaveBeenCalledTimes(1);
    expect(device.alertChannel.showTest).toHaveBeenCalledTimes(1);
  });

  it('does not silence a request that arrives during a test', async () => {
    const { device, server } = await openScreen('/phone-check', {});
    await pressControl('button', 'Play a test alert');

    await act(async () => server.sendEvent('request:new', buildRequest()));
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(device.soundPlayer.stopRingtone).not.toHaveBeenCalled();
  });
});
