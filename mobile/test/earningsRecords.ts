import type { Earnings, Trip } from '@/core/http/generated/types.gen';
import type { Period } from '@/features/earnings/domain/period';

import { buildTrip } from './records';

/** Parses a date and time on Colombo's clock, such as "2027-01-08T09:30". */
export function parseColomboTime(dateTime: string): number {
  return Date.parse(`${dateTime}:00+05:30`);
}

/** A trip of Rs. 500 gross, Rs. 50 commission and Rs. 450 net. */
export function buildCompletedTrip(dateTime: string): Trip {
  const at = new Date(parseColomboTime(dateTime)).toISOString();
  return buildTrip({ state: 'completed', timestamps: { accepted: at, completed: at } });
}

export function cancelTrip(trip: Trip): Trip {
  const { accepted } = trip.timestamps;
  const timestamps = { accepted, cancelled: accepted };
  return { ...trip, state: 'cancelled', commissionLkr: 0, netLkr: 0, timestamps };
}

/** The server's page for `trips`, which are newest first and each in a bucket of its own. */
export function buildEarningsPage(period: Period, trips: Trip[]): Earnings {
  const rows = trips.map((trip) => ({
    ...trip,
    dropoffLabel: trip.dropoff.label,
    fareLkr: trip.commissionLkr + trip.netLkr,
    endedAt: trip.timestamps.accepted,
  }));
  const completedRows = rows.filter(({ state }) => state === 'completed');
  const tripCount = completedRows.length;
  return {
    startsAt: new Date(period.startTime).toISOString(),
    endsAt: new Date(period.endTime).toISOString(),
    grossLkr: 500 * tripCount,
    commissionLkr: 50 * tripCount,
    netLkr: 450 * tripCount,
    tripCount,
    drivenKm: 4.3 * tripCount,
    dailyDistances: completedRows.map(({ endedAt }) => ({ startsAt: endedAt, drivenKm: 4.3 })),
    buckets: completedRows.map(({ endedAt, netLkr }) => ({
      startsAt: endedAt,
      netLkr,
      tripCount: 1,
    })),
    trips: rows,
  };
}
