import { parseColomboTime } from '@test/earningsRecords';

import periodCases from '../../../../../server/api/testdata/periods.json';
import { getPeriod } from './period';

test.each(periodCases)(
  '$range at $now is the period that the server uses',
  ({ range, now, expected }) => {
    expect(getPeriod(range, Date.parse(now))).toMatchObject({
      startTime: Date.parse(expected.startsAt),
      endTime: Date.parse(expected.endsAt),
    });
  },
);

test('a phone on Dubai time starts the day with Colombo, before its own midnight', () => {
  const time = parseColomboTime('2027-03-01T00:01');

  const { startTime } = getPeriod('today', time);

  expect(new Date(startTime).toString()).toContain('Feb 28 2027 22:30:00 GMT+0400');
});
