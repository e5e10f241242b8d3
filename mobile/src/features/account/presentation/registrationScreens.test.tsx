import { doubleTapButton } from '@test/doubleTapButton';
import { replyWith } from '@test/FakeServer';
import { flushPromises, launchApp } from '@test/launchApp';
import { buildDriver, getTimeAfter } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

describe('registration', () => {
  test('recovers the photo that was taken while Android destroyed the activity', async () => {
    const app = await launchApp({ serverState: { driver: undefined } });
    app.device.photoPicker.getPendingPhotoUri.mockResolvedValue('file:///cache/tuk.jpg');

    await renderApp(app);

    expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
    expect(app.services.account.draftStore.getState().draft.photoUri).toBe('file:///cache/tuk.jpg');
  });

  test('leads to Settings after the camera was denied', async () => {
    const app = await launchApp({ serverState: { driver: undefined } });
    app.device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await renderApp(app);
    await pressControl('button', /Take or choose a photo/);
    await pressControl('button', 'Take a photo');

    await pressControl('button', 'Open Settings');

    expect(app.device.deviceSettings.openSettings).toHaveBeenCalledWith('camera');
  });
});

test('pulling Pending down fetches an approval that the socket missed', async () => {
  const driver = buildDriver({ status: 'pending', online: false });
  const app = await launchApp({ serverState: { driver } });
  await renderApp(app);
  app.server.updateDriver({ status: 'approved' });

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await act(flushPromises);

  expect(screen.getByText('You’re approved!')).toBeOnTheScreen();
});

describe('a pending driver who corrects the plate', () => {
  async function correctPlate() {
    const driver = buildDriver({ status: 'pending', online: false });
    const app = await launchApp({ serverState: { driver } });
    await renderApp(app);
    await pressControl('button', 'Correct my details');
    await typeText('Plate number', 'ncp qa 1234');
    return app;
  }

  test('returns to Pending without choosing a photo again', async () => {
    const { server } = await correctPlate();
    server.setHandler(/^POST \/drivers$/, ({ body }) =>
      replyWith(server.updateDriver({ plate: body.get('plate'), submittedAt: getTimeAfter(1) })),
    );

    await pressControl('button', 'Submit for review');

    expect(screen.getByText(/NC.QA.1234/)).toBeOnTheScreen();
  });

  test('submits once after a double tap', async () => {
    const { server } = await correctPlate();
    server.holdReply(/^POST \/drivers$/);

    await doubleTapButton('Submit for review');

    expect(server.listCalls(/^POST \/drivers$/)).toHaveLength(1);
  });
});
