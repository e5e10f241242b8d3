export interface FuelCost {
  kmPerLitre: number;
  pricePerLitreLkr: number;
}
