import { estimateFuelCostLkr } from '@/core/money/fuel';
import { usePreference } from '@/features/settings/application/preferencesService';

/** Returns the estimate in rupees, or null until the driver has entered a fuel cost. */
export function useNetAfterFuel(netLkr: number, drivenKm: number): number | null {
  const fuelCost = usePreference('fuelCost');
  return fuelCost ? netLkr - estimateFuelCostLkr(drivenKm, fuelCost) : null;
}
