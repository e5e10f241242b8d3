import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { DeviceSettings, Permission } from '../adapters';

const PERMISSION_REQUESTS: Record<Permission, () => Promise<unknown>> = {
  foregroundLocation: Location.requestForegroundPermissionsAsync,
  backgroundLocation: Location.requestBackgroundPermissionsAsync,
  notifications: Notifications.requestPermissionsAsync,
};

/** The requirements of both platforms, which are all that iOS has. */
export const deviceSettings: DeviceSettings = {
  getBrand: () => null,

  async getStatus() {
    const [foreground, background, notifications, locationServices] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // Approximate access is reported as granted too.
    const isPrecise =
      foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
    return {
      foregroundLocation: foreground.granted,
      preciseLocation: foreground.granted && isPrecise,
      backgroundLocation: background.granted,
      // On Android 13 and later, `granted` ignores whether the app's notifications are enabled.
      notifications: notifications.status === 'granted',
      locationServices,
    };
  },

  async requestPermission(permission) {
    await PERMISSION_REQUESTS[permission]();
  },

  // iOS has no such exemption.
  requestBatteryExemption: () => Promise.resolve(),

  // iOS lets an app open only its own page of Settings.
  openSettings: () => Linking.openSettings(),
};
