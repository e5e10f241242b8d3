import type { DeviceRequirement, Permission } from '@/core/device/adapters';
import { useDevice } from '@/core/device/deviceContext';
import { usePreferences } from '@/features/settings/application/preferencesService';
import { useTracking } from '@/features/tracking/application/trackingService';

import type { PhoneRequirement } from '../domain/phoneChecks';
import { useOpenSettings } from './useOpenSettings';

/** The prompts to try first. iOS lists a permission in Settings only after its prompt. */
const PROMPTS: Partial<Record<DeviceRequirement, Permission[]>> = {
  foregroundLocation: ['foregroundLocation'],
  preciseLocation: ['foregroundLocation'],
  backgroundLocation: ['foregroundLocation', 'backgroundLocation'],
  notifications: ['notifications'],
};

export function useFixRequirement(): (
  requirement: Exclude<PhoneRequirement, 'lockTest'>,
) => Promise<void> {
  const { deviceSettings } = useDevice();
  const preferences = usePreferences();
  const tracking = useTracking();
  const openSettings = useOpenSettings();

  /** Reports whether a prompt met `requirement`. */
  async function showPrompts(requirement: DeviceRequirement): Promise<boolean> {
    for (const permission of PROMPTS[requirement] ?? []) {
      await deviceSettings.requestPermission(permission);
      const deviceStatus = await tracking.refreshDeviceStatus();
      if (deviceStatus[requirement]) return true;
      if (!deviceStatus[permission]) return false;
    }
    return false;
  }

  return async function fixRequirement(requirement) {
    if (requirement === 'ringtoneVolume') preferences.update({ volume: 1 });
    else if (!(await showPrompts(requirement))) openSettings(requirement);
  };
}
