import { launchApp } from '@test/launchApp';
import { buildRequest } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

import type { DeviceStatus } from '@/core/device/adapters';

import { RING_DELAY_MS } from '../application/useLockTest';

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

  expect(screen.getByText('One test to go')).toBeOnTheScreen();
  expect(device.deviceSettings.openSettings).not.toHaveBeenCalled();
});

it('plays the ringtone and shows the notification in a test', async () => {
  const { device } = await openPhoneCheck();

  await pressControl('button', 'Play a test alert');

  expect(device.soundPlayer.startRingtone).toHaveBeenCalledTimes(1);
  expect(device.alertChannel.showTest).toHaveBeenCalledTimes(1);
});

it('does not silence a request that arrives during a test', async () => {
  const { device, server, services } = await openPhoneCheck();
  await act(async () => services.preferences.update({ isRequestSpoken: false }));
  await pressControl('button', 'Play a test alert');

  await act(async () => server.sendEvent('request:new', buildRequest()));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(device.soundPlayer.stopRingtone).not.toHaveBeenCalled();
});

it("opens the page of a step for the phone's brand", async () => {
  const { device } = await openPhoneCheck();

  await pressControl('button', /Show on Lock screen/);

  expect(device.deviceSettings.openSettings).toHaveBeenCalledWith('appDetails');
});

describe('the lock test', () => {
  async function startLockTest() {
    const app = await openPhoneCheck();
    await pressControl('button', 'Lock and test');
    return app;
  }

  async function lockPhone({ phone }, durationMs: number) {
    await act(async () => phone.setForeground(false));
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await act(async () => phone.setForeground(true));
  }

  it('does not ring in the foreground', async () => {
    const { device } = await startLockTest();

    await act(() => jest.advanceTimersByTimeAsync(RING_DELAY_MS));

    expect(device.soundPlayer.startRingtone).not.toHaveBeenCalled();
  });

  it('rings and notifies after the phone has been locked for the delay', async () => {
    const app = await startLockTest();

    await lockPhone(app, RING_DELAY_MS);

    expect(app.device.soundPlayer.startRingtone).toHaveBeenCalledTimes(1);
    expect(app.device.alertChannel.showTest).toHaveBeenCalledTimes(1);
  });

  it('waits again if the phone is unlocked early', async () => {
    const app = await startLockTest();

    await lockPhone(app, RING_DELAY_MS - 1);
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(screen.getByText('Lock your phone now')).toBeOnTheScreen();
  });

  it('asks what happened although the phone suspended the app', async () => {
    const app = await startLockTest();
    app.device.startNativeTimer.mockReturnValue(new Promise(() => {}));

    await lockPhone(app, RING_DELAY_MS);

    expect(screen.getByText('What happened?')).toBeOnTheScreen();
  });

  it.each([
    ['It rang, and AkuHire opened by itself', 'Yes, it will ring'],
    ['It rang, but AkuHire didn’t open', '1 thing to fix'],
    ['It didn’t ring', '1 thing to fix'],
  ])('ends on the answer "%s" with "%s"', async (answer, expected) => {
    const app = await startLockTest();
    await lockPhone(app, RING_DELAY_MS);

    await pressControl('button', new RegExp(answer));

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(app.device.soundPlayer.stopRingtone).toHaveBeenCalled();
  });
});
