/** The digits of Arabic, Persian and Urdu, Tamil, and Sinhala, each from 0 to 9. */
const SCRIPT_DIGITS = [0x0660, 0x06f0, 0x0be6, 0x0de6].flatMap((zeroCodePoint) =>
  Array.from({ length: 10 }, (_, value) => String.fromCodePoint(zeroCodePoint + value)),
);
const SCRIPT_DIGIT_PATTERN = new RegExp(SCRIPT_DIGITS.join('|'), 'g');

/** Returns `text` in NFKC form with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SCRIPT_DIGIT_PATTERN, (digit) => String(SCRIPT_DIGITS.indexOf(digit) % 10));
}
