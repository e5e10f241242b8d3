import phoneCases from '../../../../server/api/testdata/phones.json';
import { mobilePhoneSchema } from './mobilePhone';

const validCases = phoneCases.filter(({ expected }) => expected);
const invalidCases = phoneCases.filter(({ errorCode }) => errorCode);

test.each(validCases)('"$input" gives $expected, as on the server', ({ input, expected }) => {
  expect(mobilePhoneSchema.parse(input)).toBe(expected);
});

test.each(invalidCases)('%j is rejected as on the server', ({ input, errorCode }) => {
  const actual = mobilePhoneSchema.safeParse(input).error?.issues;

  expect(actual).toMatchObject([{ message: `errors.${errorCode}` }]);
});
