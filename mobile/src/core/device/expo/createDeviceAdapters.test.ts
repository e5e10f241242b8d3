import Constants from 'expo-constants';
import * as Device from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

import { createDeviceAdapters } from './createDeviceAdapters';
import { NativeMapView } from './map/NativeMapView';
import { SchematicMapView } from './map/SchematicMapView';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-device', () => ({ isDevice: false, isRootedExperimentalAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-maps', () => ({}));

const mockAlarmModule = {
  getBootCount: jest.fn(),
  hasGoogleMapsKey: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
};
jest.mock('../../../../modules/alarm/alarmModule', () => ({
  getAlarmModule: () => mockAlarmModule,
}));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  Constants.expoConfig = { version: '1.2.3', extra: { apiUrl: 'https://api.invalid' } };
});

describe('configuration', () => {
  it('has the values that the build embedded', () => {
    const expected = { apiUrl: 'https://api.invalid', appVersion: '1.2.3' };

    expect(createDeviceAdapters().configuration).toEqual(expected);
  });

  it('names the variable that the build lacked', () => {
    Constants.expoConfig.extra = {};

    expect(() => createDeviceAdapters()).toThrow('API_URL was not set');
  });
});

describe('MapView', () => {
  it.each([
    { platform: 'android', hasKey: false, expected: SchematicMapView },
    { platform: 'android', hasKey: true, expected: NativeMapView },
    { platform: 'ios', hasKey: false, expected: NativeMapView },
  ])('is $expected on $platform when hasKey=$hasKey', ({ platform, hasKey, expected }) => {
    Platform.OS = platform;
    mockAlarmModule.hasGoogleMapsKey.mockReturnValue(hasKey);

    expect(createDeviceAdapters().MapView).toBe(expected);
  });
});

describe('soundPlayer on Android', () => {
  it('passes the ringtone and its timeout to the alarm module', () => {
    const options = { ringtone: 'siren', volume: 0.8, timeoutMs: 30_000 } as const;

    createDeviceAdapters().soundPlayer.startRingtone(options);

    expect(mockAlarmModule.startRingtone).toHaveBeenCalledWith('siren', 0.8, 30_000);
  });

  it('stops the ringtone of the alarm module', () => {
    createDeviceAdapters().soundPlayer.stopRingtone();

    expect(mockAlarmModule.stopRingtone).toHaveBeenCalled();
  });
});

describe('secureStorage', () => {
  it('writes items that a locked iPhone can read', async () => {
    await createDeviceAdapters().secureStorage.setItem('key', 'value');

    const expected = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', expected);
  });

  it('does not report a failed read as a missing item', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keystore failed.'));

    await expect(createDeviceAdapters().secureStorage.getItem('key')).rejects.toThrow('Keystore');
  });
});

describe('checkIntegrity', () => {
  it('reports a rooted emulator', async () => {
    jest.mocked(Device.isRootedExperimentalAsync).mockResolvedValue(true);

    const actual = await createDeviceAdapters().checkIntegrity();

    expect(actual).toEqual({ isEmulator: true, isRooted: true });
  });

  it('sends no root signal when the probe fails', async () => {
    jest.mocked(Device.isRootedExperimentalAsync).mockRejectedValue(new Error('Probe failed.'));

    const actual = await createDeviceAdapters().checkIntegrity();

    expect(actual.isRooted).toBe(false);
  });
});

describe('appLifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('maps the state %s to isForeground=%s', (state, expected) => {
    AppState.currentState = state;

    expect(createDeviceAdapters().appLifecycle.isForeground()).toBe(expected);
  });
});
