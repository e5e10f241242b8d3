import { countRecentCancellations, isNextCancellationBlocking } from './cancellations';

test('a cancellation stops counting after 24 hours', () => {
  const cancellationTimes = ['2027-01-07T09:00:00Z', '2027-01-07T09:00:01Z'];

  expect(countRecentCancellations(cancellationTimes, Date.parse('2027-01-08T09:00:00Z'))).toBe(1);
});

test('the fifth cancellation is the first that blocks', () => {
  expect([3, 4].map(isNextCancellationBlocking)).toEqual([false, true]);
});
