import { ApiError } from '@/core/http/apiError';

import { extractCode, isNewCodeRequired } from './signInCode';

test.each([
  ['a typed digit is appended', '48', '482', '482'],
  ['a deleted digit is removed', '482', '48', '48'],
  ['a Tamil digit is converted', '48', '48௨', '482'],
  ['a letter is ignored', '48', '48a', '48'],
  ['a seventh digit is ignored', '482913', '4829137', '482913'],
  ['a pasted code may contain a space', '', '482 913', '482913'],
  ['a pasted SMS gives its code', '', 'Valid for 5 minutes: 482913.', '482913'],
  ['a pasted code replaces the typed digits', '11', '11482913', '482913'],
  ['autofill completes the typed digits', '48', '482913', '482913'],
])('%s', (_, previousCode, text, expected) => {
  expect(extractCode(text, previousCode)).toBe(expected);
});

test.each([
  [{ code: 'code_expired' }, true],
  [{ code: 'code_attempts_exhausted' }, true],
  [{ code: 'code_incorrect', remainingAttemptCount: 0 }, true],
  [{ code: 'code_incorrect', remainingAttemptCount: 1 }, false],
  [{ code: 'network_unavailable' }, false],
] as const)('%j requires a new code: %s', (body, expected) => {
  expect(isNewCodeRequired(new ApiError(422, { message: '', ...body }))).toBe(expected);
});
