import type { DeviceStatus, Permission } from '@/core/device/adapters';

/** What going online needs, in the order in which Android lets the app ask for it. */
export const ONLINE_REQUIREMENTS = [
  'foregroundLocation',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'locationServices',
] as const;

export type OnlineRequirement = (typeof ONLINE_REQUIREMENTS)[number];

export function findUnmetRequirement(deviceStatus: DeviceStatus): OnlineRequirement | undefined {
  return ONLINE_REQUIREMENTS.find((requirement) => deviceStatus[requirement] === false);
}

/** The requirements that have a system prompt. */
export const PERMISSIONS: Permission[] = [
  'foregroundLocation',
  'backgroundLocation',
  'notifications',
];

export function isPermissionMissing(deviceStatus: DeviceStatus): boolean {
  return PERMISSIONS.some((permission) => deviceStatus[permission] === false);
}
