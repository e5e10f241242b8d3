import { flushPromises, launchApp } from '@test/launchApp';
import { buildTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

test('the summary shows no distance until the server has measured it', async () => {
  const trip = buildTrip({ state: 'in_progress', distanceKm: 2.9 });
  const app = await launchApp({ serverState: { trip } });
  app.server.setReachable(false);
  app.services.trip.sendCommand('complete');
  await renderApp(app);
  expect(screen.getByText('Once sent')).toBeOnTheScreen();
  expect(screen.queryByText(/2\.9/)).toBeNull();

  app.server.updateTrip({ distanceKm: 0.27 });
  await act(async () => app.server.setReachable(true));
  await act(flushPromises);

  expect(screen.getByText(/270\sm/)).toBeOnTheScreen();
});
