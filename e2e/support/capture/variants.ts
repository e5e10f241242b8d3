import type { ViewportSize } from '@playwright/test';

import type { Language } from '@/core/http/generated/types.gen';

export interface Variant {
  name: string;
  language: Language;
  appearance: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale: number;
}

const BASE = {
  language: 'en',
  appearance: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
} as const;
const SMALL_PHONE = { ...BASE, viewport: { width: 320, height: 640 } };

const VARIANTS: Variant[] = [
  { ...BASE, name: 'light' },
  { ...BASE, name: 'en-200', fontScale: 2 },
  { ...BASE, name: 'dark', appearance: 'dark' },
  { ...SMALL_PHONE, name: 'ta', language: 'ta' },
  { ...SMALL_PHONE, name: 'ta-130', language: 'ta', fontScale: 1.3 },
  { ...SMALL_PHONE, name: 'si', language: 'si' },
  { ...SMALL_PHONE, name: 'si-130', language: 'si', fontScale: 1.3 },
];

/** Returns the variants that SCREENSHOT_VARIANTS lists, or all. Only main states get large text. */
export function selectVariants(isMain: boolean): Variant[] {
  const allNames = VARIANTS.map(({ name }) => name);
  const names: string[] = process.env.SCREENSHOT_VARIANTS?.match(/[^,\s]+/g) ?? allNames;
  const unknownName = names.find((name) => !allNames.includes(name));
  if (unknownName) {
    throw new Error(`SCREENSHOT_VARIANTS has "${unknownName}"; use any of ${allNames.join(', ')}.`);
  }
  return VARIANTS.filter(
    ({ name, fontScale }) => names.includes(name) && (isMain || fontScale === 1),
  );
}
