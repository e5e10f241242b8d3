import notifee from '@notifee/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { androidDeviceSettings } from './androidDeviceSettings';
import { deviceSettings } from './deviceSettings';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-intent-launcher');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(),
}));

const mockAlarmModule = {
  getPackageName: () => 'lk.akuhire.driver',
  canUseFullScreenIntent: jest.fn(() => true),
  getAlarmVolume: jest.fn(() => 0.5),
};
jest.mock('../../../../modules/alarm/alarmModule', () => ({
  getAlarmModule: () => mockAlarmModule,
}));

const location = jest.mocked(Location);
const PACKAGE_DATA = { data: 'package:lk.akuhire.driver' };

async function getUnmetRequirements() {
  const status = await androidDeviceSettings.getStatus();
  return Object.keys(status).filter((requirement) => !status[requirement]);
}

beforeEach(() => {
  jest.clearAllMocks();
  location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    android: { accuracy: 'fine' },
  });
  location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(false);
  notifee.getPowerManagerInfo.mockResolvedValue({ activity: null });
});

it('omits the requirements that iOS lacks', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    ios: { accuracy: 'full' },
  });

  expect(await deviceSettings.getStatus()).toEqual({
    foregroundLocation: true,
    preciseLocation: true,
    backgroundLocation: true,
    notifications: true,
    locationServices: true,
  });
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'reports %j as granted but not precise',
  async (details) => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect(await getUnmetRequirements()).toEqual(['preciseLocation']);
  },
);

it.each([
  ['backgroundLocation', location.getBackgroundPermissionsAsync, { granted: false }],
  ['locationServices', location.hasServicesEnabledAsync, false],
  ['notifications', Notifications.getPermissionsAsync, { granted: true, status: 'denied' }],
  ['notifications', notifee.isChannelBlocked, true],
  ['batteryExemption', notifee.isBatteryOptimizationEnabled, true],
  ['fullScreenAlerts', mockAlarmModule.canUseFullScreenIntent, false],
  ['alarmVolume', mockAlarmModule.getAlarmVolume, 3 / 7],
])('reports that only %s is unmet', async (expected, probe, probeResult) => {
  probe.mockReturnValueOnce(probeResult);

  expect(await getUnmetRequirements()).toEqual([expected]);
});

it.each([
  ['foregroundLocation', location.requestForegroundPermissionsAsync],
  ['backgroundLocation', location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
])('shows the system prompt for %s', async (permission, expectedRequest) => {
  await deviceSettings.requestPermission(permission);

  expect(expectedRequest).toHaveBeenCalledTimes(1);
});

it.each([
  ['foregroundLocation', ['android.settings.APPLICATION_DETAILS_SETTINGS', PACKAGE_DATA]],
  ['backgroundLocation', ['android.settings.APPLICATION_DETAILS_SETTINGS', PACKAGE_DATA]],
  ['preciseLocation', ['android.settings.APPLICATION_DETAILS_SETTINGS', PACKAGE_DATA]],
  ['fullScreenAlerts', ['android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT', PACKAGE_DATA]],
  ['locationServices', ['android.settings.LOCATION_SOURCE_SETTINGS']],
  ['powerManager', ['android.settings.APPLICATION_DETAILS_SETTINGS', PACKAGE_DATA]],
  ['alarmVolume', ['android.settings.SOUND_SETTINGS']],
])('opens the Android screen for %s', async (requirement, expected) => {
  await androidDeviceSettings.openSettings(requirement);

  expect(startActivityAsync).toHaveBeenCalledWith(...expected);
});

it("opens the app's notification settings", async () => {
  await androidDeviceSettings.openSettings('notifications');

  expect(notifee.openNotificationSettings).toHaveBeenCalled();
});

it('requests the battery exemption', async () => {
  await androidDeviceSettings.requestBatteryExemption();

  const expected = [['android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', PACKAGE_DATA]];
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(expected);
});

it("opens the manufacturer's power manager on a phone that has one", async () => {
  notifee.getPowerManagerInfo.mockResolvedValue({ activity: 'AutoStartManagementActivity' });

  await androidDeviceSettings.openSettings('powerManager');

  expect(notifee.openPowerManagerSettings).toHaveBeenCalled();
});
