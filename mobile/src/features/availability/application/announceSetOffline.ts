import type { DeviceAdapters } from '@/core/device/adapters';
import { notifyDriver } from '@/core/device/notifyDriver';
import { i18n } from '@/core/i18n/i18n';

const BODY_KEYS = {
  blocked: 'home.block.notice',
  connection_lost: 'events.setOffline.connectionLost',
  requirement_unmet: 'events.setOffline.requirementUnmet',
  unexplained: 'events.setOffline.unexplained',
} as const;

/** Tells the driver of being offline without having chosen it. */
export function announceSetOffline(device: DeviceAdapters, reason: keyof typeof BODY_KEYS): void {
  notifyDriver(device, 'offline', {
    title: i18n.t('events.setOffline.title'),
    body: i18n.t(BODY_KEYS[reason]),
  });
}
