import { z } from 'zod';

import { createTextSchema } from '@/core/validation/createTextSchema';
import { normalizeDigits } from '@/core/validation/normalizeDigits';

/** One number with any unit around it, as in "Rs. 311/-" or "25 km". */
const QUANTITY_PATTERN = /^(?![.,])[^\d-]*(\d+(?:[.,]\d+)*)\D*$/;
const THOUSANDS_SEPARATOR_PATTERN = /,(?=\d{3})/g;

function parseQuantity(text: string, min: number, max: number): number | null {
  const digits = QUANTITY_PATTERN.exec(normalizeDigits(text).trim())?.[1];
  // Some keypads offer a comma as the decimal separator.
  const value = Number(digits?.replace(THOUSANDS_SEPARATOR_PATTERN, '').replace(',', '.'));
  return value >= min && value <= max ? value : null;
}

export const fuelCostSchema = z.object({
  kmPerLitre: createTextSchema((text) => parseQuantity(text, 5, 100), 'fuel.invalidKmPerLitre'),
  pricePerLitreLkr: createTextSchema((text) => parseQuantity(text, 100, 2000), 'fuel.invalidPrice'),
});
