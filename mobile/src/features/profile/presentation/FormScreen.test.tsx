import { launchApp } from '@test/launchApp';
import { buildRequest, buildTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton, typeText } from '@test/userActions';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

function openForm() {
  return act(async () => router.navigate('/settings/fuel'));
}

async function editForm() {
  const app = await launchApp();
  const { getPathname } = await renderApp(app);
  await openForm();
  await typeText('Kilometres per litre', '27');
  return { ...app, getPathname };
}

test('a bid over an edited form opens the Bids tab, and keeps the draft', async () => {
  const { server, getPathname } = await editForm();
  await act(async () => server.createRequest(buildRequest()));
  await advanceTime(TAP_GUARD_MS);

  await pressButton(/Submit bid/);
  expect(getPathname()).toBe('/bids');

  await openForm();
  expect(screen.getByDisplayValue('27')).toBeOnTheScreen();
});

test('a draft outlasts a won trip', async () => {
  const { server, getPathname } = await editForm();
  server.trip = buildTrip();
  await act(async () => server.sendEvent('trip:update', server.trip));
  expect(getPathname()).toBe('/trip');

  const cancelledTrip = server.updateTrip({ state: 'cancelled', cancelledBy: 'driver' });
  await act(async () => server.sendEvent('trip:update', cancelledTrip));
  await openForm();

  expect(screen.getByDisplayValue('27')).toBeOnTheScreen();
});

test('a discarded draft does not return', async () => {
  await editForm();
  await pressButton('Back');
  await advanceTime(TAP_GUARD_MS);

  await pressButton('Discard');
  await openForm();

  expect(screen.getByLabelText('Kilometres per litre')).toHaveDisplayValue('');
});
