import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Socket } from 'socket.io-client';

import type { LocationFix } from '@/core/geo/locationFix';
import type { DeviceIntegrity, Language, RideRequest } from '@/core/http/generated/types.gen';

import type { MapViewProps } from './mapView';

/** Everything that the app needs from the phone. Each entry point supplies an implementation. */
export interface DeviceAdapters {
  configuration: AppConfiguration;
  MapView: ComponentType<MapViewProps>;
  alertChannel: AlertChannel;
  appLifecycle: AppLifecycle;
  deviceSettings: DeviceSettings;
  location: LocationProvider;
  monotonicClock: MonotonicClock;
  network: Network;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  soundPlayer: SoundPlayer;
  speech: Speech;
  storage: KeyValueStorage;
  system: System;
  checkIntegrity: () => Promise<DeviceIntegrity>;
  /** Opens the dialler, the SMS app or the maps app. */
  openUrl: (url: string) => Promise<void>;
  /** Resolves after `durationMs`, even while JavaScript timers are frozen. For short delays only. */
  startNativeTimer: (durationMs: number) => Promise<void>;
}

export type Unsubscribe = () => void;

export interface AppConfiguration {
  /** Without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface System {
  /** The operating system's name and version. */
  platform: string;
  /** Returns the driver's languages in order of preference. */
  listLanguageCodes: () => (string | null)[];
  createUuid: () => string;
}

/** Keeps counting in deep sleep, and ignores changes of the phone's clock. */
export interface MonotonicClock {
  /** Milliseconds since the origin. */
  now: () => number;
  /** Two processes' readings are comparable only if this is equal. */
  originId: string;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notice extends NotificationText {
  sound: EventSound;
}

/** Brings requests to the driver's attention while the app is not on screen. */
export interface AlertChannel {
  /** Creates the notification channels, named in the current language. */
  register: () => Promise<void>;
  /** Reports a request that reached the app through this channel instead of the socket. */
  onMessage: (listener: (request: RideRequest) => void) => Unsubscribe;
  /** Reports that the driver swiped the notification away. */
  onDismiss: (listener: () => void) => Unsubscribe;
  /** Shows the full-screen notification in place of the previous one. */
  show: (request: RideRequest, timeoutMs: number) => Promise<void>;
  /** Shows the same kind of notification without a request. */
  showTest: (timeoutMs: number) => Promise<void>;
  dismiss: () => Promise<void>;
  /**
   * Shows a notification until the app is opened. `win` and `cancellation` replace each other, as
   * do `offline` and `online`. A win also opens the app on a locked phone.
   */
  showNotice: (notice: Notice) => Promise<void>;
  /** Removes the notification that a notice with `sound` would replace. */
  dismissNotice: (sound: EventSound) => Promise<void>;
  /** Lets the app appear over the lock screen without an alert, for `durationMs` from now. */
  setLockScreenDisplay: (durationMs: number) => Promise<void>;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  onChange: (listener: () => void) => Unsubscribe;
  /** Gives Android's Back to the listener that subscribed last, instead of the navigator. */
  onBackPress: (listener: () => void) => Unsubscribe;
}

export type Permission = 'foregroundLocation' | 'backgroundLocation' | 'notifications';

export type DeviceRequirement =
  | Permission
  | 'preciseLocation'
  | 'locationServices'
  | 'fullScreenAlerts'
  | 'alarmVolume'
  | 'batteryExemption';

/** `appDetails` is the app's own page, and `powerManager` the manufacturer's list of apps. */
export type SettingsTarget = DeviceRequirement | 'camera' | 'appDetails' | 'powerManager';

/** Whether each requirement is met. A requirement that the platform lacks is absent. */
export type DeviceStatus = Partial<Record<DeviceRequirement, boolean>>;

export interface DeviceSettings {
  /** The phone's brand, such as `Redmi`. Null on iOS, which has no settings that differ by brand. */
  getBrand: () => string | null;
  getStatus: () => Promise<DeviceStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission: (permission: Permission) => Promise<void>;
  /** Shows Android's prompt, and resolves when it closes. */
  requestBatteryExemption: () => Promise<void>;
  /** Opens the system screen on which the driver can change `target`. */
  openSettings: (target: SettingsTarget) => Promise<void>;
}

/** Every second idle fix becomes a ping, and so does every fast fix of a trip. */
export const BACKGROUND_FIX_INTERVALS_MS = { idle: 15_000, fast: 5_000 };

/** Fixes are timed by the phone's clock. */
export interface LocationProvider {
  getCurrentFix: () => Promise<LocationFix>;
  /** Delivers one fix a second while the app is in the foreground. */
  watchFixes: (listener: (fix: LocationFix) => void) => Unsubscribe;
  /** Starts the foreground service and its idle updates. Rejects in the background. */
  startBackgroundUpdates: (text: NotificationText) => Promise<void>;
  /** Switches the running service between fast and idle updates, in the background too. */
  setFastUpdatesEnabled: (isEnabled: boolean) => Promise<void>;
  /** Does nothing if the service is not running. */
  stopBackgroundUpdates: () => Promise<void>;
  /** Whether the service keeps the app running in the background. */
  isServiceRunning: () => Promise<boolean>;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  /** Opens a new Socket.IO connection over WebSocket. */
  openSocket: (url: string, token: string) => Socket;
  /** Reports that the phone lost, gained or switched its network. */
  onChange: (listener: () => void) => Unsubscribe;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

/** Every returned URI names a resized JPEG. */
export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Returns the photo that was being picked when Android destroyed the activity. */
  getPendingPhotoUri: () => Promise<string | null>;
  /** Returns the value with which FormData uploads the photo. */
  createFormPart: (uri: string) => Promise<Blob>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export const RINGTONES = ['horn', 'bell', 'siren'] as const;

export type Ringtone = (typeof RINGTONES)[number];

/** `offline` is for every event that stops requests, and `requests` for ones that are still open. */
export type EventSound = 'win' | 'cancellation' | 'offline' | 'online' | 'requests';

export interface RingtoneOptions {
  ringtone: Ringtone;
  /** From 0 to 1. */
  volume: number;
  /** Playback stops after this time, even while JavaScript timers are frozen. */
  timeoutMs: number;
}

export interface SoundPlayer {
  /** Loops the ringtone with vibration, in place of the one that is playing. */
  startRingtone: (options: RingtoneOptions) => void;
  stopRingtone: () => void;
  /** Plays with vibration on the ringtone's stream. `stopRingtone` does not stop it. */
  playEventSound: (sound: EventSound) => void;
}

export interface Speech {
  hasVoice: (language: Language) => Promise<boolean>;
  /** Speech follows the media volume, which can be low while the ringtone is loud. */
  isAudible: () => boolean;
  /** Speaks `text`, interrupting the previous utterance. Resolves when it ends or is stopped. */
  speak: (text: string, language: Language) => Promise<void>;
  stop: () => void;
}
