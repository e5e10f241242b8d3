import { buildCompletedTrip, buildEarningsPage, parseColomboTime } from '@test/earningsRecords';

import type { Earnings } from '@/core/http/generated/types.gen';

import { buildEarningsReport } from './earningsReport';
import { groupRowsByDay } from './groupRowsByDay';
import { getPeriod } from './period';

const week = getPeriod('week', parseColomboTime('2027-01-08T12:00'));
const trips = ['2027-01-08T05:29', '2027-01-08T00:01', '2027-01-07T23:59'].map(buildCompletedTrip);
const wholeWeek = buildEarningsPage(week, trips);
const firstPage = { ...wholeWeek, trips: wholeWeek.trips.slice(0, 1), nextCursor: 'next' };
const secondPage = { ...wholeWeek, trips: wholeWeek.trips.slice(1) };

function groupPages(pages: Earnings[]) {
  return groupRowsByDay(buildEarningsReport(week, pages, { trips: [], unsyncedTripIds: [] }));
}

test('rows are grouped under their Colombo day', () => {
  expect(groupPages([wholeWeek])).toMatchObject([
    { kind: 'day', dayStart: parseColomboTime('2027-01-08T00:00'), netLkr: 900 },
    { kind: 'trip', isFirstOfDay: true, isLastOfDay: false },
    { kind: 'trip', isFirstOfDay: false, isLastOfDay: true },
    { kind: 'day', dayStart: parseColomboTime('2027-01-07T00:00'), netLkr: 450 },
    { kind: 'trip', isFirstOfDay: true, isLastOfDay: true },
  ]);
});

test("a day's total includes its trips on a page that is not loaded", () => {
  expect(groupPages([firstPage])).toMatchObject([{ kind: 'day', netLkr: 900 }, { kind: 'trip' }]);
});

test('a day that spans two pages has one heading', () => {
  expect(groupPages([firstPage, secondPage])).toEqual(groupPages([wholeWeek]));
});
