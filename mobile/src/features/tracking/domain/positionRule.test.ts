import accuracyCases from '../../../../../server/api/testdata/fix-accuracy.json';
import { isAccurate } from './positionRule';

test.each(accuracyCases)('$name is judged as on the server', ({ fix, isAccurate: expected }) => {
  expect(isAccurate(fix)).toBe(expected);
});
