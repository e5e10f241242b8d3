import { launchApp } from '@test/launchApp';
import { buildTrip, getTimeAfter, SETTINGS } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

async function renderCancelledTrip(cancelledBy, started?: string) {
  const trip = buildTrip();
  const app = await launchApp({ serverState: { trip } });
  const changes = { state: 'cancelled', cancelledBy, timestamps: { ...trip.timestamps, started } };
  app.server.sendEvent('trip:update', app.server.updateTrip(changes));
  await renderApp(app, '/trip');
  return app;
}

test.each(['passenger', 'operator'])(
  'a started trip that the %s cancelled offers a call to the office',
  async (cancelledBy) => {
    await renderCancelledTrip(cancelledBy, getTimeAfter(0));

    expect(screen.getByRole('button', { name: 'Call the office' })).toBeOnTheScreen();
  },
);

test('a started trip, which the office may still record, does not waive commission', async () => {
  await renderCancelledTrip('passenger', getTimeAfter(0));

  expect(screen.getByText('Hire cancelled')).toBeOnTheScreen();
  expect(screen.queryByText(/owe no commission/)).toBeNull();
});

test('a started trip does not waive commission if the office has no number', async () => {
  const { server } = await renderCancelledTrip('passenger', getTimeAfter(0));

  await act(async () => server.sendEvent('settings:update', { ...SETTINGS, officePhone: '' }));

  expect(screen.queryByRole('button', { name: 'Call the office' })).toBeNull();
  expect(screen.queryByText(/owe no commission/)).toBeNull();
});

test('a trip that was cancelled before its start offers no call', async () => {
  await renderCancelledTrip('passenger');

  expect(screen.getByText('Hire cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call the office' })).toBeNull();
});

test("a tap meant for the trip's main action does not dismiss the notice", async () => {
  await renderCancelledTrip('passenger');

  await pressControl('button', 'Back to Home');

  expect(screen.getByText('Hire cancelled')).toBeOnTheScreen();
});
