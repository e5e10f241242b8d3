import { randomUUID } from 'node:crypto';

import { createNanoEvents } from 'nanoevents';

import type { DeviceAdapters, DeviceStatus, Network } from '@/core/device/adapters';
import { appLifecycle } from '@/core/device/expo/appLifecycle';
import type { LocationFix } from '@/core/geo/locationFix';

import { buildFix, PICKUP } from './records';

/** The sum of the changes to the phone's clock. It outlives a restart of the app. */
let clockShiftMs = 0;

/** Returns storage over `rows`. A test restarts the app by passing the same rows again. */
export function createFakeStorage(rows = new Map<string, string>()) {
  return {
    getItem: jest.fn(async (key: string) => rows.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void rows.set(key, value)),
    removeItem: jest.fn(async (key: string) => void rows.delete(key)),
    getAllKeys: jest.fn(async () => [...rows.keys()]),
  };
}

export function createFakeDevice(network: Network, storedRows: Map<string, string>) {
  const events = createNanoEvents();
  const deviceStatus: DeviceStatus = {
    foregroundLocation: true,
    preciseLocation: true,
    backgroundLocation: true,
    locationServices: true,
    notifications: true,
    fullScreenAlerts: true,
    alarmVolume: true,
    batteryExemption: true,
  };
  let isForeground = true;

  const device = {
    configuration: { apiUrl: 'http://127.0.0.1', appVersion: '1.1.0' },
    MapView: jest.fn(() => null),
    alertChannel: {
      register: jest.fn(async () => {}),
      onMessage: jest.fn(),
      onDismiss: (listener) => events.on('dismiss', listener),
      show: jest.fn(async () => {}),
      showTest: jest.fn(async () => {}),
      dismiss: jest.fn(async () => {}),
      showNotice: jest.fn(async () => {}),
      dismissNotice: jest.fn(async () => {}),
      setLockScreenDisplay: jest.fn(async () => {}),
    },
    appLifecycle: {
      isForeground: () => isForeground,
      onChange: (listener) => events.on('lifecycleChange', listener),
      onBackPress: appLifecycle.onBackPress,
    },
    deviceSettings: {
      getBrand: jest.fn((): string | null => 'Redmi'),
      getStatus: jest.fn(async () => ({ ...deviceStatus })),
      requestPermission: jest.fn(async () => {}),
      requestBatteryExemption: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    location: {
      getCurrentFix: jest.fn(async () => buildFix(PICKUP)),
      watchFixes: (listener) => events.on('fix', listener),
      startBackgroundUpdates: jest.fn(async () => {}),
      setFastUpdatesEnabled: jest.fn(async () => {}),
      stopBackgroundUpdates: jest.fn(async () => {}),
      isServiceRunning: jest.fn(async () => true),
    },
    monotonicClock: { now: () => Date.now() - clockShiftMs, originId: 'boot' },
    network,
    photoPicker: {
      pickPhoto: jest.fn(),
      getPendingPhotoUri: jest.fn(async () => null),
      createFormPart: jest.fn(async (uri) => uri),
    },
    secureStorage: createFakeStorage(storedRows),
    soundPlayer: { startRingtone: jest.fn(), stopRingtone: jest.fn(), playEventSound: jest.fn() },
    speech: {
      hasVoice: jest.fn(async () => true),
      isAudible: jest.fn(() => true),
      speak: jest.fn(async () => {}),
      stop: jest.fn(),
    },
    storage: createFakeStorage(storedRows),
    system: { platform: 'android 34', listLanguageCodes: () => ['en'], createUuid: randomUUID },
    checkIntegrity: jest.fn(async () => ({ isEmulator: false, isRooted: false })),
    openUrl: jest.fn(async () => {}),
    startNativeTimer: jest.fn(
      (durationMs) => new Promise<void>((resolve) => setTimeout(resolve, durationMs)),
    ),
  } satisfies DeviceAdapters;

  const phone = {
    deviceStatus,
    sendFix: (fix: LocationFix) => events.emit('fix', fix),
    dismissNotification: () => events.emit('dismiss'),
    shiftClock(shiftMs: number) {
      clockShiftMs += shiftMs;
      jest.setSystemTime(Date.now() + shiftMs);
    },
    setForeground(nextIsForeground: boolean) {
      isForeground = nextIsForeground;
      events.emit('lifecycleChange');
    },
  };

  return { device, phone };
}
