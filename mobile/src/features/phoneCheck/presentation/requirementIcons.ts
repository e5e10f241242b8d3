import type { IconName } from '@/shared/components/Icon';

import type { PhoneRequirement } from '../domain/phoneChecks';

export const REQUIREMENT_ICONS: Record<PhoneRequirement, IconName> = {
  notifications: 'notifications',
  fullScreenAlerts: 'phone-portrait',
  alarmVolume: 'alarm',
  ringtoneVolume: 'volume-high',
  locationServices: 'navigate',
  foregroundLocation: 'location',
  preciseLocation: 'locate',
  backgroundLocation: 'infinite',
  batteryExemption: 'battery-half',
  lockTest: 'lock-closed',
};
