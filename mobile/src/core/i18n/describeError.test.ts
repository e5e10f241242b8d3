import { ApiError } from '@/core/http/apiError';
import { zErrorCode } from '@/core/http/generated/zod.gen';

import { describeError } from './describeError';

function createError(code, details = {}) {
  return new ApiError(422, { code, message: 'technical message', ...details });
}

it.each(zErrorCode.options)('has a complete sentence for %s', (code) => {
  expect(describeError(createError(code))).toMatch(/^[A-Z][^{}_]+\.$/);
});

it('hides the text of an error that is not an ApiError', () => {
  const actual = describeError(new TypeError('trip is undefined'));

  expect(actual).toBe('Something went wrong. Try again.');
});

it.each([
  [4, 'Wrong code. You have 4 tries left.'],
  [1, 'Wrong code. You have 1 try left.'],
  [0, 'Too many wrong tries. Ask for a new code.'],
])('describes an incorrect code with %d remaining attempts', (remainingAttemptCount, expected) => {
  expect(describeError(createError('code_incorrect', { remainingAttemptCount }))).toBe(expected);
});

it.each([
  [42, 'Too many tries. Try again in 42\u00A0s.'],
  [61, 'Too many tries. Try again in 2\u00A0min.'],
])('describes a rate limit of %d seconds', (retryAfterSeconds, expected) => {
  expect(describeError(createError('rate_limited', { retryAfterSeconds }))).toBe(expected);
});

it('rounds a rejected distance up', () => {
  const actual = describeError(createError('too_far_from_pickup', { distanceM: 153 }));

  expect(actual).toBe('You’re 160\u00A0m from the pickup. Get within 150\u00A0m.');
});
