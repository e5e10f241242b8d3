import { getDayOffset, type Instant } from '@/core/i18n/colomboTime';
import type { FuelCost } from '@/core/money/fuel';

export interface FuelCostHistory {
  fuelCost: FuelCost | null;
  /** Milliseconds since the epoch. */
  fuelCostSavedAt: number;
  /** Oldest first. Each applies to the Colombo days before the day of `replacedAt`. */
  pastFuelCosts: (FuelCost & { replacedAt: number })[];
}

/** Applies `fuelCost` from the start of today. A second change on one day corrects the first. */
export function changeFuelCost(
  history: FuelCostHistory,
  fuelCost: FuelCost | null,
  now: number,
): FuelCostHistory {
  const pastFuelCosts = [...history.pastFuelCosts];
  if (history.fuelCost && getDayOffset(history.fuelCostSavedAt, now) < 0) {
    pastFuelCosts.push({ ...history.fuelCost, replacedAt: now });
  }
  return { fuelCost, fuelCostSavedAt: now, pastFuelCosts };
}

/** Returns undefined if the current cost applies at `time`. */
export function findPastFuelCost(
  pastFuelCosts: FuelCostHistory['pastFuelCosts'],
  time: Instant,
): FuelCost | undefined {
  return pastFuelCosts.find(({ replacedAt }) => getDayOffset(time, replacedAt) < 0);
}
