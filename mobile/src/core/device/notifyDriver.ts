import type { DeviceAdapters, EventSound, NotificationText } from './adapters';

/**
 * Plays `sound` as audibly as a request, and adds a notification if the app is not on screen to
 * show the event itself.
 */
export function notifyDriver(
  device: DeviceAdapters,
  sound: EventSound,
  text: NotificationText,
): void {
  device.soundPlayer.playEventSound(sound);
  if (!device.appLifecycle.isForeground()) void device.alertChannel.showNotice({ ...text, sound });
}
