import type { DeviceRequirement, DeviceStatus } from '@/core/device/adapters';

/** Below this `volume` the ringtone cannot be heard over an engine. */
const MIN_AUDIBLE_VOLUME = 0.2;

export type PhoneRequirement = DeviceRequirement | 'ringtoneVolume';

export interface PhoneCheck {
  requirement: PhoneRequirement;
  isMet: boolean;
}

const PHONE_REQUIREMENTS: PhoneRequirement[] = [
  'notifications',
  'fullScreenAlerts',
  'alarmVolume',
  'ringtoneVolume',
  'locationServices',
  'foregroundLocation',
  'preciseLocation',
  'backgroundLocation',
  'batteryExemption',
];

/** Returns the state of each requirement that the platform has. */
export function listPhoneChecks(deviceStatus: DeviceStatus, volume: number): PhoneCheck[] {
  const status = { ...deviceStatus, ringtoneVolume: volume >= MIN_AUDIBLE_VOLUME };
  return PHONE_REQUIREMENTS.flatMap((requirement) => {
    const isMet = status[requirement];
    return isMet === undefined ? [] : [{ requirement, isMet }];
  });
}
