import { estimateFuelCostLkr } from './fuel';

test.each([
  [0, 0],
  [25, 311],
  [4.3, 53],
])('%d km at 25 km per litre and Rs. 311 a litre cost Rs. %d', (distanceKm, expected) => {
  expect(estimateFuelCostLkr(distanceKm, { kmPerLitre: 25, pricePerLitreLkr: 311 })).toBe(expected);
});
