import { Platform } from 'react-native';

import type { LocationFix } from '@/core/geo/locationFix';
import type { Driver } from '@/core/http/generated/types.gen';
import { getFormatters } from '@/core/i18n/formatters';
import { i18n } from '@/core/i18n/i18n';

import { createMapUrl } from '../domain/formatOperatorMessage';

function composeMessage({ name, plate }: Driver, fix: LocationFix | null): string {
  if (!fix) return i18n.t('sos.smsWithoutPosition', { name, plate });
  // The time tells the recipient whether the position is still current.
  const time = getFormatters().formatTime(fix.at);
  return i18n.t('sos.sms', { name, plate, time, link: createMapUrl(fix) });
}

/** Returns the URL of a prepared SMS. Without `phone`, the SMS app asks for the recipient. */
export function createSmsUrl(phone: string, message: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phone}${separator}body=${encodeURIComponent(message)}`;
}

/** Prepares the SMS for a relative or friend, in the app's language. */
export function createSosSmsUrl(driver: Driver, fix: LocationFix | null, phone = ''): string {
  return createSmsUrl(phone, composeMessage(driver, fix));
}
