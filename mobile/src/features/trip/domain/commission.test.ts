import fc from 'fast-check';

import { splitFare } from './commission';

test('Rs. 180 at 17.5% rounds the commission up to Rs. 32', () => {
  expect(splitFare(180, 0.175)).toEqual({ commissionLkr: 32, netLkr: 148 });
});

test('commission and net add up to the fare at every rate', () => {
  const fares = fc.integer({ min: 100, max: 10_000 });
  const rates = fc.integer({ min: 0, max: 10_000 }).map((basisPoints) => basisPoints / 10_000);

  fc.assert(
    fc.property(fares, rates, (fareLkr, rate) => {
      const { commissionLkr, netLkr } = splitFare(fareLkr, rate);
      expect(commissionLkr + netLkr).toBe(fareLkr);
    }),
    { seed: 1 },
  );
});
