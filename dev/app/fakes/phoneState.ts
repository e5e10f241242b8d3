import type { StoreApi } from 'zustand';

import type { DeviceRequirement, PhotoResult, RingtoneOptions } from '@/core/device/adapters';
import { TOWN_CENTER } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';

const MAX_LOG_LENGTH = 200;

/** The system prompt grants an `undetermined` permission. A `denied` one shows no prompt. */
export type RequirementState = 'granted' | 'undetermined' | 'denied';

/** What the simulator panel and the tests set. It survives a reload. */
export interface PhoneConditions extends Record<DeviceRequirement, RequirementState> {
  location: Location;
  headingDeg: number;
  speedKmh: number;
  gpsSignal: 'good' | 'weak' | 'none';
  /** Whether fixes carry the mark that Android gives those of a mock location app. */
  isLocationMocked: boolean;
  /** Whether a real phone reports `location` in place of its own position. */
  isLocationSimulated: boolean;
  isNetworkCut: boolean;
  isForeground: boolean;
  isEmulator: boolean;
  /** Null for an iPhone. */
  brand: string | null;
  hasVoice: boolean;
  /** Whether the map throws while rendering, which the app answers with its schematic map. */
  isMapFailing: boolean;
  /** Whether reading `brand` throws, which crashes the phone check's screen. */
  isBrandFailing: boolean;
  photoResult: PhotoResult['status'];
  secureStorage: 'working' | 'failing' | 'hanging';
  secureItems: Record<string, string | undefined>;
}

export const DEFAULT_CONDITIONS: PhoneConditions = {
  foregroundLocation: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
  preciseLocation: 'granted',
  locationServices: 'granted',
  fullScreenAlerts: 'granted',
  alarmVolume: 'granted',
  batteryExemption: 'granted',
  location: TOWN_CENTER,
  headingDeg: 0,
  speedKmh: 40,
  gpsSignal: 'good',
  isLocationMocked: false,
  isLocationSimulated: false,
  isNetworkCut: false,
  isForeground: true,
  isEmulator: false,
  brand: 'Redmi',
  hasVoice: true,
  isMapFailing: false,
  isBrandFailing: false,
  photoResult: 'picked',
  secureStorage: 'working',
  secureItems: {},
};

export type LogKind = 'sound' | 'speech' | 'notification' | 'url' | 'settings';

export interface LogEntry {
  id: number;
  at: number;
  kind: LogKind;
  text: string;
}

/** What the phone is doing. A reload resets it. */
export interface PhoneOutput {
  ringtone: RingtoneOptions | null;
  /** The text of the full-screen notification. */
  alertNotification: string | null;
  isLocationServiceRunning: boolean;
  isSocketConnected: boolean;
  isDriving: boolean;
  /** Oldest first. */
  log: LogEntry[];
}

export const INITIAL_OUTPUT: PhoneOutput = {
  ringtone: null,
  alertNotification: null,
  isLocationServiceRunning: false,
  isSocketConnected: false,
  isDriving: false,
  log: [],
};

/** The fakes read `conditions` and write `output`. */
export interface PhoneState {
  conditions: StoreApi<PhoneConditions>;
  output: StoreApi<PhoneOutput>;
}

export function appendLog({ output }: PhoneState, kind: LogKind, text: string): void {
  output.setState(({ log }) => {
    const entry = { id: (log.at(-1)?.id ?? 0) + 1, at: Date.now(), kind, text };
    return { log: [...log, entry].slice(-MAX_LOG_LENGTH) };
  });
}

/** Calls `listener` after each change of one condition. Returns the function that unsubscribes. */
export function watchCondition(
  { conditions }: PhoneState,
  name: keyof PhoneConditions,
  listener: () => void,
): () => void {
  return conditions.subscribe((current, previous) => {
    if (current[name] !== previous[name]) listener();
  });
}
