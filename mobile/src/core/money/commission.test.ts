import commissionCases from '../../../../server/api/testdata/commissions.json';
import { splitFare } from './commission';

test.each(commissionCases)(
  'Rs. $fareLkr at a rate of $commissionRate splits as on the server',
  ({ fareLkr, commissionRate, expected }) => {
    expect(splitFare(fareLkr, commissionRate)).toEqual(expected);
  },
);
