import notifee from '@notifee/react-native';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { DeviceRequirement, DeviceSettings } from '../adapters';
import { REQUEST_CHANNEL_ID } from './alertChannel';
import { deviceSettings } from './deviceSettings';

/** The lowest share of the alarm stream's range that passes the check. */
const MIN_ALARM_VOLUME = 0.5;

async function openAppScreen(action: ActivityAction): Promise<void> {
  await startActivityAsync(action, { data: `package:${getAlarmModule().getPackageName()}` });
}

function openAppDetails(): Promise<void> {
  return openAppScreen(ActivityAction.APPLICATION_DETAILS_SETTINGS);
}

/** Android's exemption does not bind a manufacturer's power manager, so the driver sees both. */
async function openBatterySettings(): Promise<void> {
  const isOptimized = await notifee.isBatteryOptimizationEnabled();
  if (isOptimized) await openAppScreen(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS);

  const powerManager = await notifee.getPowerManagerInfo();
  if (powerManager.activity) await notifee.openPowerManagerSettings();
  else if (!isOptimized) await openAppDetails();
}

const SETTINGS_OPENERS: Record<DeviceRequirement | 'camera', () => Promise<unknown>> = {
  camera: openAppDetails,
  foregroundLocation: openAppDetails,
  backgroundLocation: openAppDetails,
  preciseLocation: openAppDetails,
  locationServices: () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
  notifications: () => notifee.openNotificationSettings(),
  fullScreenAlerts: () => openAppScreen(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT),
  alarmVolume: () => startActivityAsync(ActivityAction.SOUND_SETTINGS),
  batteryExemption: openBatterySettings,
};

export const androidDeviceSettings: DeviceSettings = {
  ...deviceSettings,

  async getStatus() {
    const [status, isChannelBlocked, isOptimized] = await Promise.all([
      deviceSettings.getStatus(),
      notifee.isChannelBlocked(REQUEST_CHANNEL_ID),
      notifee.isBatteryOptimizationEnabled(),
    ]);
    return {
      ...status,
      notifications: status.notifications && !isChannelBlocked,
      fullScreenAlerts: getAlarmModule().canUseFullScreenIntent(),
      alarmVolume: getAlarmModule().getAlarmVolume() >= MIN_ALARM_VOLUME,
      batteryExemption: !isOptimized,
    };
  },

  async openSettings(requirement) {
    await SETTINGS_OPENERS[requirement]();
  },
};
