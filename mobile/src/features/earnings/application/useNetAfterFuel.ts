import type { DailyDistance } from '@/core/http/generated/types.gen';
import { estimateFuelCostLkr } from '@/core/money/fuel';
import { usePreference } from '@/features/settings/application/preferencesService';
import { findPastFuelCost } from '@/features/settings/domain/fuelCostHistory';

/**
 * Returns the estimate in rupees, with each distance at the fuel cost of its day, or null until the
 * driver has entered one.
 */
export function useNetAfterFuel(netLkr: number, distances: DailyDistance[]): number | null {
  const fuelCost = usePreference('fuelCost');
  const pastFuelCosts = usePreference('pastFuelCosts');
  if (!fuelCost) return null;

  return distances.reduce((remainderLkr, { startsAt, drivenKm }) => {
    const costOfDay = findPastFuelCost(pastFuelCosts, startsAt) ?? fuelCost;
    return remainderLkr - estimateFuelCostLkr(drivenKm, costOfDay);
  }, netLkr);
}
