import type { ParseKeys } from 'i18next';

import { createTextSchema } from '@/core/validation/createTextSchema';
import { normalizeDigits } from '@/core/validation/normalizeDigits';

export const COUNTRY_CODE = '+94';

/** Cf covers the direction marks that surround a number pasted from a contact. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}().,/]/gu;
const NUMBER_PATTERN = /^(?:\+94|0094|94)?0?([1-9]\d{8})$/;

function parsePhone(text: string): string | null {
  const match = NUMBER_PATTERN.exec(normalizeDigits(text).replace(SEPARATOR_PATTERN, ''));
  return match && COUNTRY_CODE + match[1];
}

/** Converts a mobile number, as people type it, to +947XXXXXXXX. */
export const mobilePhoneSchema = createTextSchema(parsePhone, 'errors.invalid_phone').refine(
  (phone) => phone.startsWith(`${COUNTRY_CODE}7`),
  'errors.landline_phone' satisfies ParseKeys,
);

/** Returns the text for a field that shows `COUNTRY_CODE` as its prefix. */
export function removeCountryCode(phone: string): string {
  return phone.replace(COUNTRY_CODE, '').trim();
}
