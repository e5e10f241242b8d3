import { flushPromises, launchApp } from '@test/launchApp';
import { buildDriver, buildTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

test.each([
  ['/sign-in', { isSignedIn: false }],
  ['/register', { serverState: { driver: undefined } }],
  ['/review', { serverState: { driver: buildDriver({ status: 'pending', online: false }) } }],
  ['/', {}],
  ['/trip', { serverState: { trip: buildTrip() } }],
])("the first screen is %s when the driver's state calls for it", async (expected, options) => {
  const { getPathname } = await renderApp(await launchApp(options));

  expect(getPathname()).toBe(expected);
});

test.each(['/earnings', '/unknown'])('a deep link to %s leaves the trip open', async (path) => {
  const { getPathname } = await renderApp(await launchApp({ serverState: { trip: buildTrip() } }));

  act(() => router.navigate(path));
  await act(flushPromises);

  expect(getPathname()).toBe('/trip');
});

test('a win leaves no screen for Back to return to', async () => {
  const app = await launchApp();
  await renderApp(app, '/phone-check');

  await act(async () => app.services.trip.applyTrip(buildTrip()));

  expect(router.canGoBack()).toBe(false);
});

test('a cold start without signal resumes the trip', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
  app.server.setReachable(false);

  const { getPathname } = await renderApp(await app.restart());

  expect(getPathname()).toBe('/trip');
});
