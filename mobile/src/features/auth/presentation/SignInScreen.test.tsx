import { rejectWith, replyWith } from '@test/FakeServer';
import { launchApp, type LaunchedApp } from '@test/launchApp';
import { renderApp } from '@test/renderApp';
import { pressControl, typeText } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

const SEND_ROUTE = /auth\/code/;

async function requestCode(reply = replyWith({ resendAfterSeconds: 60 })) {
  const app = await launchApp({ isSignedIn: false });
  app.server.setHandler(SEND_ROUTE, () => reply);
  app.server.setHandler(/auth\/verify/, () => replyWith({ token: 'token', isNewDriver: false }));
  await renderApp(app);
  await typeText('Mobile number', '077 123 4567');
  await pressControl('button', 'Send code');
  return app;
}

async function restartAfter(app: LaunchedApp, durationMs: number) {
  screen.unmount();
  jest.setSystemTime(Date.now() + durationMs);
  const restartedApp = await app.restart();
  await renderApp(restartedApp);
  return restartedApp;
}

test('the resend timer counts the time during which timers were frozen', async () => {
  await requestCode();

  jest.setSystemTime(Date.now() + 44_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'New code in 0:15' })).toBeDisabled();
});

test('an unchanged number returns to the code without a second SMS', async () => {
  const { server } = await requestCode();

  await pressControl('button', 'Change number');
  await pressControl('button', 'Send code');

  expect(screen.getByText('Enter the code')).toBeOnTheScreen();
  expect(server.listCalls(SEND_ROUTE)).toHaveLength(1);
});

test('a code that was sent before a restart signs in', async () => {
  const { services } = await restartAfter(await requestCode(), 4 * 60_000);

  await typeText('6-digit code', '482913');

  expect(services.auth.store.getState().status).toBe('signed_in');
});

test('a restart after the code has expired shows the number again', async () => {
  await restartAfter(await requestCode(), 5 * 60_000);

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('77 123 4567');
});

test('an earlier code signs in when a new one is rejected by the rate limit', async () => {
  const { services } = await requestCode(rejectWith(429, 'rate_limited'));

  await pressControl('button', 'I have a code');
  await typeText('6-digit code', '482913');

  expect(services.auth.store.getState().status).toBe('signed_in');
});

test('a failed resend does not hide the failure of a later attempt', async () => {
  const { server } = await requestCode(replyWith({ resendAfterSeconds: 0 }));
  server.setHandler(SEND_ROUTE, () => rejectWith(503, 'sms_unavailable'));
  await pressControl('button', 'Send a new code');
  server.isReachable = false;

  await typeText('6-digit code', '482913');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});
