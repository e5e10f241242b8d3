import { flushPromises, launchApp } from '@test/launchApp';
import { buildDriver, buildRequest, buildTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

async function openSheet(serverState = {}) {
  const app = await launchApp({ serverState });
  await renderApp(app);
  await pressControl('button', 'SOS, emergency help');
  return app;
}

async function activateWithScreenReader() {
  fireEvent(screen.getByRole('button', { name: 'Alert the office' }), 'accessibilityAction');
  await act(flushPromises);
}

test('a blocked driver alerts the office with a screen reader', async () => {
  await openSheet({
    driver: buildDriver({ status: 'blocked', blockKind: 'operator', online: false }),
  });

  await activateWithScreenReader();

  expect(screen.getByText('Alert sent to the office')).toBeOnTheScreen();
});

test('a tap sends no alert', async () => {
  const { server } = await openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Alert the office' }), {
    nativeEvent: { pageX: 100 },
  });
  await act(flushPromises);

  expect(server.sosAlert).toBeUndefined();
});

test('the acknowledgement reaches the open sheet', async () => {
  const { server } = await openSheet();
  await activateWithScreenReader();

  await act(async () => server.sendEvent('sos:update', server.acknowledgeSosAlert()));

  expect(screen.getByText('The office has seen your alert')).toBeOnTheScreen();
});

test('without signal the alert can go by SMS to the on-call number', async () => {
  const { server, device } = await openSheet();
  server.isReachable = false;
  await activateWithScreenReader();

  await pressControl('button', 'Text the office');

  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
  expect(device.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^sms:\+94700000119.body=AkuHire%20SOS/),
  );
});

test.each([
  { state: 'cancelled', cancelledBy: 'passenger' },
  { state: 'completed', isCompletedByOperator: true },
] as const)('the sheet and its button outlast a $state trip', async (changes) => {
  const { server } = await openSheet({ trip: buildTrip() });

  await act(async () => server.sendEvent('trip:update', server.updateTrip(changes)));

  expect(screen.getByRole('button', { name: 'Alert the office' })).toBeOnTheScreen();
  await pressControl('button', 'Close');
  expect(screen.getByRole('button', { name: 'SOS, emergency help' })).toBeOnTheScreen();
});

test('a screen reader cannot reach a request under the sheet', async () => {
  const { server } = await openSheet();

  await act(async () => server.createRequest(buildRequest()));

  // Android ignores `aria-modal`, which the queries of this library honour.
  const alert = screen.getByTestId('request-alert', { includeHiddenElements: true });
  expect(alert).toHaveProp('aria-hidden', true);
});

describe('Back closes the sheet rather than', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  function pressBack() {
    const [, listener] = addListener.mock.lastCall;
    return act(async () => void listener());
  }

  test('a request that opened under it', async () => {
    const { server } = await openSheet();
    await act(async () => server.createRequest(buildRequest()));

    await pressBack();

    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByTestId('request-alert')).toBeOnTheScreen();
  });

  test('a summary that opened under it', async () => {
    const { server } = await openSheet({ trip: buildTrip() });
    await act(async () =>
      server.sendEvent('trip:update', server.updateTrip({ state: 'completed' })),
    );

    await pressBack();

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
