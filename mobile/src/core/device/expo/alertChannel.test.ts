import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { AppState, NativeModules } from 'react-native';

import { i18n } from '@/core/i18n/i18n';
import { buildRequest, PICKUP } from '@test/records';

import { alertChannel, registerNotificationHandlers, REQUEST_CHANNEL_ID } from './alertChannel';

// Only the native module is replaced, so Notifee's own validators check every option.
jest.mock('@notifee/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
  };
  return jest.requireActual('@notifee/react-native');
});

const mockAlarmModule = {
  enableLockScreenDisplay: jest.fn(),
  disableLockScreenDisplay: jest.fn(),
  getElapsedRealtime: () => performance.now(),
};
jest.mock('../../../../modules/alarm/alarmModule', () => ({
  getAlarmModule: () => mockAlarmModule,
}));

const nativeModule = NativeModules.NotifeeApiModule;
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
registerNotificationHandlers();
const [handleBackgroundEvent] = onBackgroundEvent.mock.lastCall;
const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

const OFFLINE_NOTICE = { sound: 'offline', title: 'You are offline', body: 'Tap to go online.' };
const WIN_NOTICE = { sound: 'win', title: 'You got the hire', body: 'Pick up Fathima.' };

function getDisplayedNotification() {
  return nativeModule.displayNotification.mock.lastCall[0];
}

function emitEvent(type: EventType, notification = getDisplayedNotification()) {
  return handleBackgroundEvent({ type, detail: { notification } });
}

function addListener(subscribe) {
  const listener = jest.fn();
  subscribe(listener);
  return listener;
}

beforeEach(async () => {
  jest.clearAllMocks();
  // Expires the previous test's display over the lock screen.
  jest.advanceTimersByTime(60_000);
  await i18n.changeLanguage('en');
});

it('creates a silent, vibrating, high-importance channel in the current language', async () => {
  await i18n.changeLanguage('ta');

  await alertChannel.register();

  const [actual] = nativeModule.createChannels.mock.lastCall[0];
  expect(actual).toMatchObject({
    name: 'புதிய சவாரிகள்',
    importance: AndroidImportance.HIGH,
    vibration: true,
  });
  expect(actual.sound).toBeUndefined();
});

it('shows a full-screen notification that times out natively', async () => {
  await alertChannel.show(buildRequest(), 30_000);

  expect(getDisplayedNotification().android).toMatchObject({
    channelId: REQUEST_CHANNEL_ID,
    fullScreenAction: { launchActivity: 'default' },
    pressAction: { launchActivity: 'default' },
    timeoutAfter: 30_000,
  });
});

it('shows nothing for an alert whose time has run out', async () => {
  await alertChannel.show(buildRequest(), 0);

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

it('escapes markup in a label', async () => {
  await alertChannel.show(buildRequest({ pickup: { ...PICKUP, label: '<b>A&B' } }), 30_000);

  expect(getDisplayedNotification().body).toBe('&lt;b>A&amp;B → Deegala Temple');
});

it('allows display over the lock screen for the duration of the alert', async () => {
  await alertChannel.showTest(8000);

  expect(mockAlarmModule.enableLockScreenDisplay).toHaveBeenCalledWith(8000);
});

it('ends display over the lock screen on dismissal', async () => {
  await alertChannel.dismiss();

  expect(mockAlarmModule.disableLockScreenDisplay).toHaveBeenCalled();
});

it('cancels an alert that was still being displayed', async () => {
  await Promise.all([alertChannel.showTest(8000), alertChannel.dismiss()]);

  const [displayOrder] = nativeModule.displayNotification.mock.invocationCallOrder;
  const cancelOrder = nativeModule.cancelAllNotificationsWithIds.mock.invocationCallOrder.at(-1);
  expect(cancelOrder).toBeGreaterThan(displayOrder);
});

it('shows the next alert after one failed', async () => {
  nativeModule.displayNotification.mockRejectedValueOnce(new Error('Display failed.'));

  const results = await Promise.allSettled([alertChannel.showTest(1), alertChannel.showTest(1)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('shows a notice without a full-screen intent', async () => {
  await alertChannel.showNotice(OFFLINE_NOTICE);

  expect(getDisplayedNotification().android.fullScreenAction).toBeUndefined();
});

it('opens the app for a win', async () => {
  await alertChannel.showNotice(WIN_NOTICE);

  expect(getDisplayedNotification().android.fullScreenAction).toBeDefined();
});

it('keeps a screen over the lock screen when an alert is dismissed', async () => {
  await Promise.all([alertChannel.dismiss(), alertChannel.setLockScreenDisplay(30_000)]);

  expect(mockAlarmModule.disableLockScreenDisplay).not.toHaveBeenCalled();
});

it('returns to the lock screen when the screen closes', async () => {
  await alertChannel.setLockScreenDisplay(30_000);

  await alertChannel.setLockScreenDisplay(0);

  expect(mockAlarmModule.disableLockScreenDisplay).toHaveBeenCalled();
});

it("returns to the lock screen although the phone's clock was set back", async () => {
  await alertChannel.dismiss();
  jest.setSystemTime(Date.now() - 3_600_000);

  await alertChannel.setLockScreenDisplay(0);

  expect(mockAlarmModule.enableLockScreenDisplay).not.toHaveBeenCalled();
});

it.each([
  ['online', true],
  ['win', false],
])('decides whether a notice of %s replaces one of offline', async (sound, expected) => {
  await alertChannel.showNotice(OFFLINE_NOTICE);
  const offlineId = getDisplayedNotification().id;

  await alertChannel.showNotice({ ...WIN_NOTICE, sound });

  expect(getDisplayedNotification().id === offlineId).toBe(expected);
});

it('removes the notice when the app comes to the foreground', async () => {
  await alertChannel.showNotice(OFFLINE_NOTICE);
  nativeModule.cancelAllNotificationsWithIds.mockClear();
  AppState.currentState = 'active';

  handleAppStateChange('active');

  const [cancelledIds] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
  expect(cancelledIds).toContain(getDisplayedNotification().id);
});

it('reports the request of a tapped notification', async () => {
  const expected = buildRequest();
  const listener = addListener(alertChannel.onMessage);
  await alertChannel.show(expected, 30_000);

  await emitEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports the request of the notification that launched the app', async () => {
  const expected = buildRequest();
  await alertChannel.show(expected, 30_000);
  nativeModule.getInitialNotification.mockResolvedValueOnce({
    notification: getDisplayedNotification(),
  });

  const listener = addListener(alertChannel.onMessage);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([undefined, '{', '{"id":"1"}'])('ignores a tap whose request is %p', async (request) => {
  const listener = addListener(alertChannel.onMessage);

  await emitEvent(EventType.PRESS, { data: { request } });

  expect(listener).not.toHaveBeenCalled();
});

it('reports that the alert was swiped away', async () => {
  const listener = addListener(alertChannel.onDismiss);
  await alertChannel.show(buildRequest(), 30_000);

  await emitEvent(EventType.DISMISSED);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not report a timeout as a dismissal', async () => {
  const listener = addListener(alertChannel.onDismiss);
  await alertChannel.show(buildRequest(), 30_000);

  jest.advanceTimersByTime(30_000);
  await emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('does not report the dismissal of a notice', async () => {
  const listener = addListener(alertChannel.onDismiss);
  await alertChannel.showNotice(OFFLINE_NOTICE);

  await emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
