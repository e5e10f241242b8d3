import nameCases from '../../../../../server/api/testdata/names.json';
import { parseName } from './name';

const validCases = nameCases.filter(({ expected }) => expected);
const invalidCases = nameCases.filter(({ errorCode }) => errorCode);

test.each(validCases)('%j is accepted as on the server', ({ input, expected }) => {
  expect(parseName(input)).toBe(expected);
});

test.each(invalidCases)('%j is rejected as on the server', ({ input }) => {
  expect(parseName(input)).toBeNull();
});
