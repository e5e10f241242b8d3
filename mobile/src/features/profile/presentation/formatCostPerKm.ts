import type { TFunction } from 'i18next';

import { getFormatters } from '@/core/i18n/formatters';
import { estimateFuelCostLkr } from '@/features/earnings/domain/fuel';
import type { FuelCost } from '@/features/settings/domain/fuelCost';

/** "Rs. 12 per km" */
export function formatCostPerKm(t: TFunction, fuelCost: FuelCost): string {
  const amount = getFormatters(t).formatMoney(estimateFuelCostLkr(1, fuelCost));
  return t('fuel.perKm', { amount });
}
