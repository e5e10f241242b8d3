import { normalizeDigits } from '@/core/validation/normalizeDigits';

/** Cf covers direction marks and the zero-width joiner, which some keyboards omit from ශ්රී. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}.,/]/gu;
const SRI_PATTERN = /ශ්රී|ஸ்ரீ|ஶ்ரீ|SHRI/;
/** NCP, NWP and SGP are the everyday names of provinces that a plate spells without the P. */
const LONG_PROVINCE_PATTERN = /^(NC|NW|SG)P([A-Z]{2}|\d{5}|\d+SRI)/;
/** In NC PQA-1234, the spacing shows that the P belongs to the series. */
const SERIES_WITH_P_PATTERN = /^[^P]*\bP[A-Z]/;
/** The groups are province, then letter or digit series and serial number, or the same for Sri. */
const PLATE_PATTERN =
  /^(CP|EP|NC|NP|NW|SG|SP|UP|WP)?(?:([A-Z]{2,3}|[1-9]\d{0,2})(\d{4})|([1-9]\d{0,2})SRI(\d{1,4}))$/;
/** Without this check, 200-123 would read as 20-0123 once its separator is removed. */
const SERIAL_NUMBER_PATTERN = /(?:^\D*\d+|\D\d{4})\D*$/;

/** Returns the canonical spelling, such as CP AAB-1234 or 12 Sri 3456, or null if there is none. */
export function parsePlate(text: string): string | null {
  const normalizedText = normalizeDigits(text).toUpperCase();
  let compactText = normalizedText.replace(SEPARATOR_PATTERN, '').replace(SRI_PATTERN, 'SRI');
  if (!SERIES_WITH_P_PATTERN.test(normalizedText)) {
    compactText = compactText.replace(LONG_PROVINCE_PATTERN, '$1$2');
  }
  const match = PLATE_PATTERN.exec(compactText);
  if (!match) return null;

  const [, province = '', series = '', serialNumber, sriSeries, sriSerialNumber] = match;
  if (/\d/.test(series) && !SERIAL_NUMBER_PATTERN.test(normalizedText)) return null;
  const key = sriSeries ? `${sriSeries} Sri ${sriSerialNumber}` : `${series}-${serialNumber}`;
  return `${province} ${key}`.trim();
}
