import { launchApp } from '@test/launchApp';
import { buildFix, buildTrip, moveNorth, PICKUP } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

import { SchematicMapView } from '@/core/device/expo/map/SchematicMapView';

const NEXT_LOCATION = moveNorth(PICKUP, 500);

async function openMap(serverState = {}) {
  const app = await launchApp({ serverState });
  await renderApp(app);
  expect(app.device.MapView).toHaveBeenCalled();
  return app;
}

async function moveVehicle({ device, services }) {
  device.MapView.mockClear();
  await act(() => services.tracking.recordFixes([buildFix(NEXT_LOCATION)]));
}

it.each([
  ['Home', {}],
  ['a trip', { trip: buildTrip() }],
])('does not render the map of %s in the background', async (_, serverState) => {
  const app = await openMap(serverState);
  await act(async () => app.phone.setForeground(false));

  await moveVehicle(app);

  expect(app.device.MapView).not.toHaveBeenCalled();
});

it('does not render the map under another tab', async () => {
  const app = await openMap();
  await pressControl('tab', /Profile/);

  await moveVehicle(app);

  expect(app.device.MapView).not.toHaveBeenCalled();
});

it('renders the latest position on returning to the foreground', async () => {
  const app = await openMap();
  await act(async () => app.phone.setForeground(false));
  await moveVehicle(app);

  await act(async () => app.phone.setForeground(true));

  expect(app.device.MapView.mock.lastCall[0].vehicle.location.lat).toBe(NEXT_LOCATION.lat);
});

it('continues a trip on the schematic map when the map throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp({ serverState: { trip: buildTrip() } });
  app.device.MapView.mockImplementation(() => {
    throw new Error('The map failed.');
  });

  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Arrived' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(SchematicMapView)).not.toBeNull();
});
