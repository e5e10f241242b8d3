import plateCases from '../../../../../server/api/testdata/plates.json';
import { parsePlate } from './plate';

test.each(plateCases)('%j has the same result as on the server', ({ input, expected = null }) => {
  expect(parsePlate(input)).toBe(expected);
});
