import type { DeviceRequirement, DeviceStatus } from '@/core/device/adapters';

/** Below this `volume` the ringtone cannot be heard over an engine. */
const MIN_AUDIBLE_VOLUME = 0.2;

export type PhoneRequirement = DeviceRequirement | 'ringtoneVolume' | 'lockTest';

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
  'lockTest',
];

/** Returns the state of each requirement that the platform has, and of the lock test once taken. */
export function listPhoneChecks(
  deviceStatus: DeviceStatus,
  volume: number,
  lockTestResult: 'passed' | 'failed' | null = null,
): PhoneCheck[] {
  const status = {
    ...deviceStatus,
    ringtoneVolume: volume >= MIN_AUDIBLE_VOLUME,
    lockTest: lockTestResult ? lockTestResult === 'passed' : undefined,
  };
  return PHONE_REQUIREMENTS.flatMap((requirement) => {
    const isMet = status[requirement];
    return isMet === undefined ? [] : [{ requirement, isMet }];
  });
}
