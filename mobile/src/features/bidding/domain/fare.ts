import type { SuggestedFare } from '@/core/http/generated/types.gen';
import { zFareLkr } from '@/core/http/generated/zod.gen';
import { normalizeDigits } from '@/core/validation/normalizeDigits';

export const FARE_STEP_LKR = 10;

const CURRENCY_PATTERN = /(rs|lkr|ரூ|රු)\.?|\/[-=]?$/gi;
/** Commas must separate thousands, and cents must be zero. */
const WHOLE_AMOUNT_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.0{0,2})?$/;

function validateFare(fareLkr: number): number | null {
  return zFareLkr.safeParse(fareLkr).data ?? null;
}

/** Accepts forms such as "1,250", "350/-" and "Rs. 350". Returns null for an invalid fare. */
export function parseFare(text: string): number | null {
  const amount = normalizeDigits(text).replace(/\s/g, '').replace(CURRENCY_PATTERN, ' ').trim();
  if (!WHOLE_AMOUNT_PATTERN.test(amount)) return null;
  return validateFare(Number(amount.replaceAll(',', '')));
}

/** Returns null if the step would leave the permitted fares. */
export function stepFare(fareLkr: number, direction: -1 | 1): number | null {
  return validateFare(fareLkr + direction * FARE_STEP_LKR);
}

function roundToStep(fareLkr: number): number {
  return Math.round(fareLkr / FARE_STEP_LKR) * FARE_STEP_LKR;
}

/**
 * Returns four multiples of `FARE_STEP_LKR` that span the range. The default fare replaces the second
 * if that is the nearest. A range that holds fewer than four multiples returns all of them.
 */
export function listFarePresets({ minLkr, maxLkr, defaultLkr }: SuggestedFare): number[] {
  const first = Math.ceil(minLkr / FARE_STEP_LKR) * FARE_STEP_LKR;
  const fourth = Math.floor(maxLkr / FARE_STEP_LKR) * FARE_STEP_LKR;
  const intervalLkr = (fourth - first) / 3;
  const isDefaultNearSecond = Math.abs(first + intervalLkr - defaultLkr) <= intervalLkr / 2;
  const second = isDefaultNearSecond ? defaultLkr : roundToStep(first + intervalLkr);
  const third = roundToStep((second + fourth) / 2);
  return [...new Set([first, second, third, fourth])];
}

export type RangePosition = 'below' | 'within' | 'above';

export function getRangePosition(
  fareLkr: number,
  { minLkr, maxLkr }: SuggestedFare,
): RangePosition {
  if (fareLkr < minLkr) return 'below';
  return fareLkr > maxLkr ? 'above' : 'within';
}
