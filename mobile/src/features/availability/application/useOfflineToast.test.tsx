import { getToastMessage, launchApp } from '@test/launchApp';
import { renderApp } from '@test/renderApp';
import { act } from 'expo-router/testing-library';

async function renderScreen(pathname: string) {
  const app = await launchApp();
  await renderApp(app, pathname);
  return app;
}

test.each([
  ['/profile', 'You’re offline now'],
  ['/', undefined],
])('being set offline on %s shows the toast %s', async (pathname, expected) => {
  const { server } = await renderScreen(pathname);
  const driver = server.updateDriver({ online: false, offlineReason: 'blocked' });

  await act(async () => server.sendEvent('driver:update', driver));

  expect(getToastMessage()).toBe(expected);
});

test('the warning of an outage on Profile shows a toast', async () => {
  const { services } = await renderScreen('/profile');
  const outage = { startedAt: services.clock.now(), isAnnounced: true };

  act(() => services.availability.outageStore.setState({ outage }));

  expect(getToastMessage()).toBe('No signal');
});

test('a sign-out shows no toast', async () => {
  const { services } = await renderScreen('/profile');

  await act(() => services.auth.signOut());

  expect(getToastMessage()).toBeUndefined();
});
