import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { zRideRequest } from '@/core/http/generated/zod.gen';
import { i18n } from '@/core/i18n/i18n';
import { lightColors } from '@/core/theme/colors';

import type { AlertChannel, EventSound, Notice, NotificationText } from '../adapters';
import { appLifecycle } from './appLifecycle';
import { setLockScreenDuration } from './lockScreen';

/** Android fixes a channel's sound and importance at creation, so a change needs a new version. */
export const REQUEST_CHANNEL_ID = 'requests-v1';
export const NOTICE_CHANNEL_ID = 'notices-v1';

const ALERT_NOTIFICATION_ID = 'alert';
/** A notice replaces the one that it contradicts. */
const NOTICE_NOTIFICATION_IDS: Record<EventSound, string> = {
  win: 'trip',
  cancellation: 'trip',
  offline: 'availability',
  online: 'availability',
  requests: 'requests',
};

/** Notifee launches the main activity for the ID `default`. */
const OPEN_APP_ACTION = { id: 'default' };

const ANDROID_DEFAULTS: NotificationAndroid = {
  // The expo-notifications plugin generates this drawable.
  smallIcon: 'notification_icon',
  color: lightColors.brand,
  pressAction: OPEN_APP_ACTION,
  // Do Not Disturb lets this category through by default.
  category: AndroidCategory.ALARM,
  // Android 7 has no channels and reads the importance here.
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
};

const events = createNanoEvents<{ message: (request: RideRequest) => void; dismiss: () => void }>();

/** Keeps a dismissal from overtaking the alert that it ends. */
const runSerially = pLimit(1);

/** Notifee parses text as HTML on Android, and passengers type the names and labels. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Returns null for a notification without a valid request, such as one from another version. */
function parseRequest(notification: Notification | undefined): RideRequest | null {
  try {
    return zRideRequest.parse(JSON.parse(String(notification?.data?.request)));
  } catch {
    return null;
  }
}

/** Android reports a timeout as a dismissal too, when the next alert may already be ringing. */
function isUnexpiredAlert(notification: Notification | undefined): boolean {
  return Date.now() < Number(notification?.data?.deviceDeadline);
}

async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
  const request = type === EventType.PRESS && parseRequest(notification);
  if (request) events.emit('message', request);
  if (type === EventType.DISMISSED && isUnexpiredAlert(notification)) events.emit('dismiss');
}

/** Call this once, while the entry module loads: Notifee keeps a single background handler. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // The screen shows the current state, which a remaining notice would soon contradict.
  appLifecycle.onChange(() => {
    if (!appLifecycle.isForeground()) return;
    void notifee.cancelDisplayedNotifications(Object.values(NOTICE_NOTIFICATION_IDS));
  });
}

async function displayAlert(
  { title, body }: NotificationText,
  timeoutMs: number,
  data?: Notification['data'],
): Promise<void> {
  // Android launches the full-screen intent for a new notification, not for an update.
  await notifee.cancelDisplayedNotification(ALERT_NOTIFICATION_ID);
  if (timeoutMs <= 0) return;
  await setLockScreenDuration('alert', timeoutMs);
  await notifee.displayNotification({
    id: ALERT_NOTIFICATION_ID,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { ...data, deviceDeadline: String(Date.now() + timeoutMs) },
    android: {
      ...ANDROID_DEFAULTS,
      channelId: REQUEST_CHANNEL_ID,
      fullScreenAction: OPEN_APP_ACTION,
      timeoutAfter: timeoutMs,
    },
    ios: {
      interruptionLevel: 'timeSensitive',
      // iOS may fail to start the ringtone from the background.
      sound: 'horn.wav',
    },
  });
}

async function cancelAlert(): Promise<void> {
  await setLockScreenDuration('alert', 0);
  await notifee.cancelDisplayedNotification(ALERT_NOTIFICATION_ID);
}

function cancelNotice(sound: EventSound): Promise<void> {
  return notifee.cancelDisplayedNotification(NOTICE_NOTIFICATION_IDS[sound]);
}

async function displayNotice({ title, body, sound }: Notice): Promise<void> {
  await cancelNotice(sound);
  await notifee.displayNotification({
    id: NOTICE_NOTIFICATION_IDS[sound],
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: NOTICE_CHANNEL_ID,
      ...(sound === 'win' && { fullScreenAction: OPEN_APP_ACTION }),
    },
    ios: { interruptionLevel: 'timeSensitive', sound: `${sound}.wav` },
  });
}

export const alertChannel: AlertChannel = {
  // Neither channel has a sound: SoundPlayer plays them all.
  register: () =>
    notifee.createChannels([
      {
        id: REQUEST_CHANNEL_ID,
        name: i18n.t('notifications.requestChannel'),
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
      },
      {
        id: NOTICE_CHANNEL_ID,
        name: i18n.t('notifications.noticeChannel'),
        importance: AndroidImportance.HIGH,
      },
    ]),

  onMessage(listener) {
    // A tap that launched the app came before any listener existed.
    void notifee.getInitialNotification().then((initial) => {
      const request = parseRequest(initial?.notification);
      if (request) events.emit('message', request);
    });
    return events.on('message', listener);
  },

  onDismiss: (listener) => events.on('dismiss', listener),

  show(request, timeoutMs) {
    const { passengerFirstName, pickup, dropoff } = request;
    const text = {
      title: i18n.t('notifications.requestTitle', { name: passengerFirstName }),
      body: i18n.t('notifications.requestBody', { pickup: pickup.label, dropoff: dropoff.label }),
    };
    const data = { request: JSON.stringify(request) };
    return runSerially(() => displayAlert(text, timeoutMs, data));
  },

  showTest(timeoutMs) {
    const text = {
      title: i18n.t('notifications.testTitle'),
      body: i18n.t('notifications.testBody'),
    };
    return runSerially(() => displayAlert(text, timeoutMs));
  },

  dismiss: () => runSerially(cancelAlert),

  showNotice: (notice) => runSerially(() => displayNotice(notice)),

  dismissNotice: (sound) => runSerially(() => cancelNotice(sound)),

  setLockScreenDisplay: (durationMs) => setLockScreenDuration('screen', durationMs),
};
