import type { TFunction } from 'i18next';

import { getFormatters } from '@/core/i18n/formatters';
import { estimateFuelCostLkr, type FuelCost } from '@/core/money/fuel';

/** "Rs. 12 per km" */
export function formatCostPerKm(t: TFunction, fuelCost: FuelCost): string {
  const amount = getFormatters(t).formatMoney(estimateFuelCostLkr(1, fuelCost));
  return t('fuel.perKm', { amount });
}
