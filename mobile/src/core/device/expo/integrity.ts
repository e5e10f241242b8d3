import * as Device from 'expo-device';

import type { DeviceIntegrity } from '@/core/http/generated/types.gen';

export async function checkIntegrity(): Promise<DeviceIntegrity> {
  // The root signal blocks nobody, so a failed probe must not keep the driver offline.
  const isRooted = await Device.isRootedExperimentalAsync().catch(() => false);
  return { isEmulator: !Device.isDevice, isRooted };
}
