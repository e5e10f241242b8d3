import { parseColomboTime } from '@test/earningsRecords';

import { changeFuelCost, findPastFuelCost } from './fuelCostHistory';

/** Returns the price that applies at `dateTime` after each `[dateTime, price]` was saved. */
function getPrice(changes: [string, number][], dateTime: string) {
  const history = changes.reduce(
    (current, [savedAt, pricePerLitreLkr]) =>
      changeFuelCost(current, { kmPerLitre: 25, pricePerLitreLkr }, parseColomboTime(savedAt)),
    changeFuelCost({ fuelCost: null, fuelCostSavedAt: 0, pastFuelCosts: [] }, null, 0),
  );
  const cost = findPastFuelCost(history.pastFuelCosts, parseColomboTime(dateTime));
  return (cost ?? history.fuelCost)?.pricePerLitreLkr;
}

test.each([
  ['2026-12-01T12:00', 300],
  ['2027-01-04T23:59', 300],
  ['2027-01-05T00:00', 320],
  ['2027-01-08T06:00', 350],
])('at %s the price of that day applies', (dateTime, expected) => {
  const changes: [string, number][] = [
    ['2027-01-01T09:00', 300],
    ['2027-01-05T09:00', 320],
    ['2027-01-08T09:00', 350],
  ];

  expect(getPrice(changes, dateTime)).toBe(expected);
});

test('a typing error that is corrected on the same day leaves no trace', () => {
  const changes: [string, number][] = [
    ['2027-01-08T09:00', 1300],
    ['2027-01-08T09:01', 300],
  ];

  expect(getPrice(changes, '2027-01-07T12:00')).toBe(300);
});
