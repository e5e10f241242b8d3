/** Cf covers direction marks and the zero-width joiner, which some keyboards omit from ශ්රී. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}.]/gu;
const SRI_PATTERN = /ශ්රී|ஸ்ரீ|ஶ்ரீ|SHRI/;
/** The groups are province, letter series, digit series, Sri series and serial number. */
const PLATE_PATTERN =
  /^(CP|EP|NC|NP|NW|SG|SP|UP|WP)?(?:([A-Z]{2,3})|([1-9]\d{0,2})|([1-9]\d{0,2})SRI)(\d{4})$/;
/** Without this check, 200-123 would read as 20-0123 once its separator is removed. */
const SERIAL_NUMBER_PATTERN = /(?:^\D*\d+|\D\d{4})\D*$/;

/** Returns the canonical spelling, such as CP AAB-1234 or 12 Sri 3456, or null if there is none. */
export function parsePlate(text: string): string | null {
  const normalizedText = text.normalize('NFKC').toUpperCase();
  const compactText = normalizedText.replace(SEPARATOR_PATTERN, '').replace(SRI_PATTERN, 'SRI');
  const match = PLATE_PATTERN.exec(compactText);
  if (!match) return null;

  const [, province = '', letterSeries, digitSeries, sriSeries, serialNumber] = match;
  if (digitSeries && !SERIAL_NUMBER_PATTERN.test(normalizedText)) return null;
  const series = sriSeries ? `${sriSeries} Sri ` : `${letterSeries ?? digitSeries}-`;
  return `${province} ${series}${serialNumber}`.trim();
}
