import type { DeviceSettings } from '@/core/device/adapters';
import type { TrackingService } from '@/features/tracking/application/trackingService';

import {
  findUnmetRequirement,
  PERMISSIONS,
  type OnlineRequirement,
} from '../domain/onlineRequirements';

/** Prompts for each missing permission until one is denied, and returns what is still unmet. */
export async function requestPermissions(
  deviceSettings: DeviceSettings,
  tracking: TrackingService,
): Promise<OnlineRequirement | undefined> {
  let unmetRequirement = findUnmetRequirement(await tracking.refreshDeviceStatus());
  for (const permission of PERMISSIONS) {
    if (permission !== unmetRequirement) continue;
    await deviceSettings.requestPermission(permission);
    unmetRequirement = findUnmetRequirement(await tracking.refreshDeviceStatus());
  }
  if (!unmetRequirement) await tracking.requestBatteryExemption();
  return unmetRequirement;
}
