import { parseColomboTime } from '@test/earningsRecords';

import { buildChartBars, findNearestBar } from './chartBars';
import { getPeriod } from './period';

const now = parseColomboTime('2027-02-10T22:00');

function buildBucket(dateTime: string, netLkr = 450, tripCount = 1) {
  return { startsAt: new Date(parseColomboTime(dateTime)).toISOString(), netLkr, tripCount };
}

test.each([
  ['today', 24],
  ['week', 7],
  ['month', 28],
] as const)('%s has %d bars even without trips', (range, expected) => {
  expect(buildChartBars(getPeriod(range, now), [])).toHaveLength(expected);
});

test("an unsynced trip joins the server's bucket of its Colombo hour", () => {
  const buckets = [buildBucket('2027-02-10T09:00', 600, 2), buildBucket('2027-02-10T09:59')];

  const bars = buildChartBars(getPeriod('today', now), buckets);

  expect(bars[9]).toMatchObject({ netLkr: 1050, tripCount: 3 });
});

test("a week's bars start on Monday", () => {
  const buckets = [buildBucket('2027-02-08T00:00', 100), buildBucket('2027-02-10T00:00', 300)];

  const bars = buildChartBars(getPeriod('week', now), buckets);

  expect(bars.map(({ netLkr }) => netLkr)).toEqual([100, 0, 300, 0, 0, 0, 0]);
});

test.each([
  [-0.1, 8],
  [12.9 / 24, 8],
  [13.1 / 24, 17],
  [1.2, 17],
])('a touch at %d of the width selects the nearest bar with trips, hour %d', (fraction, hour) => {
  const buckets = [buildBucket('2027-02-10T08:00'), buildBucket('2027-02-10T17:00')];
  const bars = buildChartBars(getPeriod('today', now), buckets);

  expect(findNearestBar(bars, fraction)).toBe(bars[hour]);
});
