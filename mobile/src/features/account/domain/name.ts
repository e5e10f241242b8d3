const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 80;

/** Format characters except the two joiners, which Sinhala spelling needs. */
const INVISIBLE_PATTERN = /(?!\u200C|\u200D)\p{Cf}/gu;

/** Returns a name in any script in NFC form with single spaces, or null if `text` is no name. */
export function parseName(text: string): string | null {
  const name = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\p{White_Space}+/gu, ' ')
    .trim()
    .normalize('NFC');
  const codePointCount = [...name].length;
  if (codePointCount < MIN_NAME_LENGTH || codePointCount > MAX_NAME_LENGTH) return null;
  return /\p{L}/u.test(name) && !/\p{Cc}/u.test(name) ? name : null;
}
