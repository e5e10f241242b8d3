import { parseColomboTime } from '@test/earningsRecords';

import { getPeriod } from './period';

// 28 February 2027 is a Sunday, so the day, week and month all end at its midnight.
test.each([
  ['2027-02-28T23:59', 'today', '2027-02-28', '2027-03-01'],
  ['2027-02-28T23:59', 'week', '2027-02-22', '2027-03-01'],
  ['2027-02-28T23:59', 'month', '2027-02-01', '2027-03-01'],
  ['2027-03-01T00:01', 'today', '2027-03-01', '2027-03-02'],
  ['2027-03-01T00:01', 'week', '2027-03-01', '2027-03-08'],
  ['2027-03-01T00:01', 'month', '2027-03-01', '2027-04-01'],
  ['2027-03-01T05:29', 'today', '2027-03-01', '2027-03-02'],
  ['2027-03-01T05:29', 'week', '2027-03-01', '2027-03-08'],
  ['2027-03-01T05:29', 'month', '2027-03-01', '2027-04-01'],
  ['2027-01-01T12:00', 'week', '2026-12-28', '2027-01-04'],
] as const)('at %s in Colombo, %s runs from %s until %s', (dateTime, range, startDate, endDate) => {
  const actual = getPeriod(range, parseColomboTime(dateTime));

  expect(actual).toMatchObject({
    startTime: parseColomboTime(`${startDate}T00:00`),
    endTime: parseColomboTime(`${endDate}T00:00`),
  });
});

test('a phone on Dubai time starts the day with Colombo, before its own midnight', () => {
  const time = parseColomboTime('2027-03-01T00:01');

  const { startTime } = getPeriod('today', time);

  expect(new Date(startTime).toString()).toContain('Feb 28 2027 22:30:00 GMT+0400');
});
