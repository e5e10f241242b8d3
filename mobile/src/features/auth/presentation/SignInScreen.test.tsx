import { doubleTapButton } from '@test/doubleTapButton';
import { rejectWith, replyWith } from '@test/FakeServer';
import { flushPromises, launchApp, signIn, type LaunchedApp } from '@test/launchApp';
import { buildTrip } from '@test/records';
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

test('a double tap on "Send code" sends one code', async () => {
  const app = await launchApp({ isSignedIn: false });
  app.server.holdReply(SEND_ROUTE);
  await renderApp(app);
  await typeText('Mobile number', '077 123 4567');

  await doubleTapButton('Send code');

  expect(app.server.listCalls(SEND_ROUTE)).toHaveLength(1);
});

test('a code whose response was lost is reported as used', async () => {
  const { server } = await requestCode(replyWith({ resendAfterSeconds: 0 }));
  server.setHandler(/auth\/verify/, () => rejectWith(422, 'code_already_used'));

  await typeText('6-digit code', '482913');

  expect(screen.getByText(/^That code was right, but it has been used/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test.each([
  [{ wasSetOffline: true }, /Any open bids were withdrawn/],
  [{ hasActiveTrip: true }, /Sign in there to send it/],
])('a session that begins with %j says so', async (fields, expected) => {
  const { server } = await requestCode();
  server.setHandler(/verify/, () => replyWith({ token: 'token', isNewDriver: false, ...fields }));

  await typeText('6-digit code', '482913');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['signed_in_elsewhere', /signed in on another phone/],
  ['phone_changed', /The office changed your number/],
  ['account_deleted', 'Your account was deleted.'],
  ['a_later_reason', 'You were signed out.'],
])('the sign-out reason %s is shown after a restart', async (sessionEndReason, expected) => {
  const app = await launchApp();
  app.server.setHandler(/./, () => rejectWith(401, 'unauthorized', { sessionEndReason }));
  await app.services.connection.resync();

  await renderApp(await app.restart());

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a sign-out with an unsent hire says how to send it', async () => {
  const app = await launchApp({ serverState: { trip: buildTrip({ state: 'in_progress' }) } });
  app.server.isTokenValid = false;
  app.services.trip.sendCommand('complete');
  await flushPromises();
  await app.services.connection.resync();

  await renderApp(await app.restart());

  expect(screen.getByText(/Sign in on this phone to send the hire/)).toBeOnTheScreen();
});

test('a sign-in removes the sign-out reason', async () => {
  const app = await launchApp();
  app.services.auth.expireSession('phone_changed');

  await signIn(app);

  expect(app.services.auth.signOutStore.getState().notice).toBeNull();
});

test('a sign-out with an unsent SOS alert offers a call to the police after a restart', async () => {
  const app = await launchApp();
  app.server.isTokenValid = false;
  app.services.sos.raiseAlert(null);
  await flushPromises();
  const restartedApp = await app.restart();
  await renderApp(restartedApp);

  await pressControl('button', 'Call Police, 119');

  expect(restartedApp.device.openUrl).toHaveBeenCalledWith('tel:119');
});
