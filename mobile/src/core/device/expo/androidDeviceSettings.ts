import notifee from '@notifee/react-native';
import * as Device from 'expo-device';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { DeviceSettings, SettingsTarget } from '../adapters';
import { NOTICE_CHANNEL_ID, REQUEST_CHANNEL_ID } from './alertChannel';
import { deviceSettings } from './deviceSettings';

/** The lowest share of the alarm stream's range that passes the check. */
const MIN_ALARM_VOLUME = 0.5;

async function openAppScreen(action: ActivityAction): Promise<void> {
  await startActivityAsync(action, { data: `package:${getAlarmModule().getPackageName()}` });
}

function openAppDetails(): Promise<void> {
  return openAppScreen(ActivityAction.APPLICATION_DETAILS_SETTINGS);
}

function requestBatteryExemption(): Promise<void> {
  return openAppScreen(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS);
}

async function openPowerManager(): Promise<void> {
  const { activity } = await notifee.getPowerManagerInfo();
  await (activity ? notifee.openPowerManagerSettings() : openAppDetails());
}

const SETTINGS_OPENERS: Record<SettingsTarget, () => Promise<unknown>> = {
  appDetails: openAppDetails,
  powerManager: openPowerManager,
  camera: openAppDetails,
  foregroundLocation: openAppDetails,
  backgroundLocation: openAppDetails,
  preciseLocation: openAppDetails,
  locationServices: () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
  notifications: () => notifee.openNotificationSettings(),
  fullScreenAlerts: () => openAppScreen(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT),
  alarmVolume: () => startActivityAsync(ActivityAction.SOUND_SETTINGS),
  batteryExemption: requestBatteryExemption,
};

export const androidDeviceSettings: DeviceSettings = {
  ...deviceSettings,
  getBrand: () => Device.brand ?? '',
  requestBatteryExemption,

  async getStatus() {
    const [status, isRequestChannelBlocked, isNoticeChannelBlocked, isOptimized] =
      await Promise.all([
        deviceSettings.getStatus(),
        notifee.isChannelBlocked(REQUEST_CHANNEL_ID),
        notifee.isChannelBlocked(NOTICE_CHANNEL_ID),
        notifee.isBatteryOptimizationEnabled(),
      ]);
    return {
      ...status,
      notifications: status.notifications && !isRequestChannelBlocked && !isNoticeChannelBlocked,
      fullScreenAlerts: getAlarmModule().canUseFullScreenIntent(),
      alarmVolume: getAlarmModule().getAlarmVolume() >= MIN_ALARM_VOLUME,
      batteryExemption: !isOptimized,
    };
  },

  async openSettings(requirement) {
    await SETTINGS_OPENERS[requirement]();
  },
};
