export interface FuelCost {
  kmPerLitre: number;
  pricePerLitreLkr: number;
}

/** Returns whole rupees. For a trip, `distanceKm` includes the drive to the pickup. */
export function estimateFuelCostLkr(distanceKm: number, fuelCost: FuelCost): number {
  return Math.round((distanceKm / fuelCost.kmPerLitre) * fuelCost.pricePerLitreLkr);
}
