import { launchApp } from '@test/launchApp';
import { buildRequest } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

import type { DeviceStatus } from '@/core/device/adapters';

async function openPhoneCheck(deviceStatus?: DeviceStatus) {
  const app = await launchApp({
    prepare: ({ phone }) => Object.assign(phone.deviceStatus, deviceStatus),
  });
  await renderApp(app, '/phone-check');
  return app;
}

it('opens the setting of an unmet requirement', async () => {
  const { device } = await openPhoneCheck({ alarmVolume: false });

  await pressControl('button', 'Open Settings: Phone’s alarm volume');

  expect(device.deviceSettings.openSettings).toHaveBeenCalledWith('alarmVolume');
});

it('does not open Settings when the system prompt grants the permission', async () => {
  const { device, phone } = await openPhoneCheck({ notifications: false });
  device.deviceSettings.requestPermission.mockImplementation(async () => {
    phone.deviceStatus.notifications = true;
  });

  await pressControl('button', 'Open Settings: Notifications');

  expect(screen.getByText('Yes, it will ring')).toBeOnTheScreen();
  expect(device.deviceSettings.openSettings).not.toHaveBeenCalled();
});

it('plays the ringtone and shows the notification in a test', async () => {
  const { device } = await openPhoneCheck();

  await pressControl('button', 'Play a test alert');

  expect(device.soundPlayer.startRingtone).toHaveBeenCalledTimes(1);
  expect(device.alertChannel.showTest).toHaveBeenCalledTimes(1);
});

it('does not silence a request that arrives during a test', async () => {
  const { device, server } = await openPhoneCheck();
  await pressControl('button', 'Play a test alert');

  await act(async () => server.sendEvent('request:new', buildRequest()));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(device.soundPlayer.stopRingtone).not.toHaveBeenCalled();
});
