import type { DeviceRequirement, DeviceSettings } from '@/core/device/adapters';

import { appendLog, type PhoneState } from './phoneState';

export const REQUIREMENTS: { name: DeviceRequirement; label: string; hasPrompt: boolean }[] = [
  { name: 'foregroundLocation', label: 'Location', hasPrompt: true },
  { name: 'backgroundLocation', label: 'Location always', hasPrompt: true },
  { name: 'notifications', label: 'Notifications', hasPrompt: true },
  { name: 'preciseLocation', label: 'Precise location', hasPrompt: false },
  { name: 'locationServices', label: 'GPS on', hasPrompt: false },
  { name: 'fullScreenAlerts', label: 'Full-screen alerts', hasPrompt: false },
  { name: 'alarmVolume', label: 'Alarm volume up', hasPrompt: false },
  { name: 'batteryExemption', label: 'Battery exemption', hasPrompt: true },
];

export function createFakeDeviceSettings(phone: PhoneState): DeviceSettings {
  async function showPrompt(requirement: DeviceRequirement): Promise<void> {
    if (phone.conditions.getState()[requirement] === 'undetermined') {
      phone.conditions.setState({ [requirement]: 'granted' });
    }
  }

  return {
    async getStatus() {
      const conditions = phone.conditions.getState();
      return Object.fromEntries(
        REQUIREMENTS.map(({ name }) => [name, conditions[name] === 'granted']),
      );
    },

    getBrand() {
      const { brand, isBrandFailing } = phone.conditions.getState();
      if (isBrandFailing) throw new Error('The fake brand is set to fail.');
      return brand;
    },

    requestPermission: showPrompt,
    requestBatteryExemption: () => showPrompt('batteryExemption'),
    openSettings: async (requirement) => appendLog(phone, 'settings', requirement),
  };
}
