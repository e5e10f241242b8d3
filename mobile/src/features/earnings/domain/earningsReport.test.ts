import {
  buildCompletedTrip,
  buildEarningsPage,
  cancelTrip,
  parseColomboTime,
} from '@test/earningsRecords';
import { buildTrip } from '@test/records';

import { buildEarningsReport } from './earningsReport';
import { getPeriod } from './period';

const today = getPeriod('today', parseColomboTime('2027-01-08T12:00'));
const earlierTrip = buildCompletedTrip('2027-01-08T08:00');
const trip = buildCompletedTrip('2027-01-08T11:00');
const unsynced = { trips: [trip], unsyncedTripIds: [trip.id] };
const acknowledged = { trips: [trip], unsyncedTripIds: [] };

test.each([
  ['it has not reached the server', unsynced, [earlierTrip]],
  ['the server has it but the acknowledgement was lost', unsynced, [trip, earlierTrip]],
  ['it is acknowledged but the page is not refetched', acknowledged, [earlierTrip]],
  ['it is acknowledged and the page is refetched', acknowledged, [trip, earlierTrip]],
  ['the server still lists it as cancelled', unsynced, [cancelTrip(trip), earlierTrip]],
])('a completed trip is listed and counted once when %s', (_, localTrips, serverTrips) => {
  const actual = buildEarningsReport(today, [buildEarningsPage(today, serverTrips)], localTrips);

  expect(actual.rows).toMatchObject([{ id: trip.id, state: 'completed' }, { id: earlierTrip.id }]);
  expect(actual.buckets).toHaveLength(2);
  expect(actual.distances).toHaveLength(2);
  expect(actual.totals).toMatchObject({
    grossLkr: 1000,
    commissionLkr: 100,
    netLkr: 900,
    tripCount: 2,
  });
});

test('only a trip with queued commands is marked as unsynced', () => {
  const { rows } = buildEarningsReport(today, [buildEarningsPage(today, [earlierTrip])], unsynced);

  expect(rows.map(({ isUnsynced }) => isUnsynced)).toEqual([true, false]);
});

test('an unsynced trip is listed and counted when no page could be loaded', () => {
  const actual = buildEarningsReport(today, [], unsynced);

  expect(actual).toMatchObject({ rows: [{ id: trip.id }], totals: { netLkr: 450, tripCount: 1 } });
});

test('a trip on a page that is not loaded is not counted again', () => {
  const wholeDay = buildEarningsPage(today, [trip, earlierTrip]);
  const firstPage = { ...wholeDay, trips: wholeDay.trips.slice(0, 1), nextCursor: 'next' };

  const { totals } = buildEarningsReport(today, [firstPage], {
    trips: [earlierTrip],
    unsyncedTripIds: [],
  });

  expect(totals.tripCount).toBe(2);
});

test('an unsynced cancellation is listed and earns nothing', () => {
  const actual = buildEarningsReport(today, [], { ...unsynced, trips: [cancelTrip(trip)] });

  expect(actual.rows).toMatchObject([{ state: 'cancelled', fareLkr: 0, isUnsynced: true }]);
  expect(actual.totals).toMatchObject({ grossLkr: 0, tripCount: 0 });
});

test('an active trip is not listed', () => {
  const activeTrip = buildTrip({ timestamps: { accepted: trip.timestamps.accepted } });

  const { rows } = buildEarningsReport(today, [], { trips: [activeTrip], unsyncedTripIds: [] });

  expect(rows).toEqual([]);
});

test("yesterday's page adds nothing to today", () => {
  const yesterday = getPeriod('today', today.startTime - 1);
  const page = buildEarningsPage(yesterday, [buildCompletedTrip('2027-01-07T20:00')]);

  const { totals } = buildEarningsReport(today, [page], unsynced);

  expect(totals.netLkr).toBe(450);
});

test.each(['today', 'week', 'month'] as const)(
  'unsynced trips at 23:59, 00:01 and 05:29 are each in their Colombo period for %s',
  (range) => {
    const trips = ['2027-03-01T05:29', '2027-03-01T00:01', '2027-02-28T23:59'].map(
      buildCompletedTrip,
    );
    const tripIds = trips.map(({ id }) => id);
    const listTripIds = (dateTime: string) =>
      buildEarningsReport(getPeriod(range, parseColomboTime(dateTime)), [], {
        trips,
        unsyncedTripIds: tripIds,
      }).rows.map(({ id }) => id);

    expect(listTripIds('2027-02-28T23:59')).toEqual(tripIds.slice(2));
    expect(listTripIds('2027-03-01T06:00')).toEqual(tripIds.slice(0, 2));
  },
);
