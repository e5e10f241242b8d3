import { flushPromises, launchApp } from '@test/launchApp';
import { buildRequest, buildTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton, pressControl, typeText } from '@test/userActions';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

async function startVolumePreview(percent: number) {
  const app = await launchApp();
  await renderApp(app, '/profile');
  fireEvent(screen.getByLabelText('Ringtone volume'), 'slidingComplete', percent);
  await act(flushPromises);
  app.device.soundPlayer.stopRingtone.mockClear();
  return app;
}

test('releasing the slider plays the ringtone at the new volume', async () => {
  const { device } = await startVolumePreview(60);

  expect(device.soundPlayer.startRingtone).toHaveBeenCalledWith(
    expect.objectContaining({ ringtone: 'horn', volume: 0.6 }),
  );
});

test('leaving Profile stops the preview', async () => {
  const { device } = await startVolumePreview(60);

  await pressControl('tab', 'Bids');

  expect(device.soundPlayer.stopRingtone).toHaveBeenCalled();
});

test('the end of a preview does not silence a request that arrived during it', async () => {
  const { device, server, services } = await startVolumePreview(60);
  await act(async () => services.preferences.update({ isRequestSpoken: false }));
  await act(async () => server.sendEvent('request:new', buildRequest()));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(device.soundPlayer.startRingtone).toHaveBeenCalledTimes(2);
  expect(device.soundPlayer.stopRingtone).not.toHaveBeenCalled();
});

test('unsaved changes do not keep a won trip from opening', async () => {
  const app = await launchApp();
  const { getPathname } = await renderApp(app, '/settings/edit');
  await typeText('Full name', 'Nuwan Perera');

  await act(async () => app.services.trip.applyTrip(buildTrip()));

  expect(getPathname()).toBe('/trip');
});

test('discarding changes continues to the screen that was requested', async () => {
  const { getPathname } = await renderApp(await launchApp(), '/settings/edit');
  await typeText('Full name', 'Nuwan Perera');
  await act(async () => router.back());

  await pressControl('button', 'Discard');

  expect(getPathname()).toBe('/');
});

test('a double tap on "Delete account" deletes nothing', async () => {
  const app = await launchApp();
  await renderApp(app, '/profile');

  await pressControl('button', /Delete account/);
  await pressControl('button', /Delete account/);

  expect(app.server.listCalls(/^DELETE/)).toEqual([]);
});

test('a deletion whose response was lost says that it may have taken effect', async () => {
  const app = await launchApp();
  await renderApp(app, '/profile');
  await pressButton(/Delete account/);
  await advanceTime(TAP_GUARD_MS);
  app.server.isLosingReplies = true;

  await pressButton(/Delete account/);

  expect(screen.getByText(/may already be deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep my account' })).toBeNull();
});

test('a profile that is being saved cannot be discarded', async () => {
  const app = await launchApp();
  app.server.holdReply(/^PATCH \/me$/);
  const { getPathname } = await renderApp(app, '/settings/edit');
  await typeText('Full name', 'Nuwan Perera');
  await pressControl('button', 'Save');
  await act(() => jest.advanceTimersByTimeAsync(100));

  await act(async () => router.back());

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(getPathname()).toBe('/settings/edit');
});

test('a running sign-out cannot be dismissed', async () => {
  const app = await launchApp();
  app.server.holdReply(/sign-out$/);
  await renderApp(app, '/profile');
  await pressControl('button', /Sign out/);

  await pressControl('button', /Sign out/);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
});
