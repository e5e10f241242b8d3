import type {
  DailyDistance,
  Earnings,
  EarningsBucket,
  EarningsTrip,
  Trip,
} from '@/core/http/generated/types.gen';

import { isInPeriod, type Period } from './period';

export type EarningsTotals = Pick<Earnings, 'grossLkr' | 'commissionLkr' | 'netLkr' | 'tripCount'>;

export interface EarningsRow extends EarningsTrip {
  isUnsynced: boolean;
}

/** The server's figures for a period, plus the trips that they do not include yet. */
export interface EarningsReport {
  period: Period;
  totals: EarningsTotals;
  /** Unordered. A trip that the server has not counted is a bucket of its own. */
  buckets: EarningsBucket[];
  /** Like `buckets`, for the distances driven. */
  distances: DailyDistance[];
  /** The loaded trips, newest first. */
  rows: EarningsRow[];
}

interface LocalTrips {
  trips: Trip[];
  unsyncedTripIds: string[];
}

const ZERO_TOTALS: EarningsTotals = {
  grossLkr: 0,
  commissionLkr: 0,
  netLkr: 0,
  tripCount: 0,
};

export function getEndedAt({ timestamps }: Trip): string {
  return timestamps.completed ?? timestamps.cancelled ?? timestamps.accepted;
}

export function getTripDistance(trip: Trip): DailyDistance {
  return { startsAt: getEndedAt(trip), drivenKm: trip.pickupDistanceKm + trip.distanceKm };
}

function toEarningsTrip(trip: Trip): EarningsTrip {
  return {
    ...trip,
    dropoffLabel: trip.dropoff.label,
    // Unlike `trip.fareLkr`, this is 0 for a cancelled trip.
    fareLkr: trip.commissionLkr + trip.netLkr,
    endedAt: getEndedAt(trip),
  };
}

function toBucket(trip: Trip): EarningsBucket {
  return { startsAt: getEndedAt(trip), netLkr: trip.netLkr, tripCount: 1 };
}

function addToTotals(totals: EarningsTotals, trip: Trip): EarningsTotals {
  return {
    grossLkr: totals.grossLkr + trip.fareLkr,
    commissionLkr: totals.commissionLkr + trip.commissionLkr,
    netLkr: totals.netLkr + trip.netLkr,
    tripCount: totals.tripCount + 1,
  };
}

function hasEndedInPeriod(trip: Trip, period: Period): boolean {
  const hasEnded = trip.state === 'completed' || trip.state === 'cancelled';
  return hasEnded && isInPeriod(Date.parse(getEndedAt(trip)), period);
}

/**
 * A page's totals and rows come from one database snapshot, so its rows tell what it has counted.
 * The sync queue cannot: an acknowledgement may be lost, or be newer than the page.
 */
function isIncludedByServer(trip: Trip, firstPage: Earnings): boolean {
  const serverRow = firstPage.trips.find(({ id }) => id === trip.id);
  // A queued start overrides a cancellation that the server has already listed.
  if (serverRow) return serverRow.state === 'completed' || trip.state === 'cancelled';

  const lastRow = firstPage.trips.at(-1);
  if (!firstPage.nextCursor || !lastRow) return false;
  const isOnLaterPage = Date.parse(getEndedAt(trip)) <= Date.parse(lastRow.endedAt);
  return isOnLaterPage;
}

/** Merges `localTrips` into `pages`, each trip once. Pages of another period are ignored. */
export function buildEarningsReport(
  period: Period,
  pages: Earnings[],
  { trips, unsyncedTripIds }: LocalTrips,
): EarningsReport {
  const isCurrent = pages[0] !== undefined && Date.parse(pages[0].startsAt) === period.startTime;
  const currentPages = isCurrent ? pages : [];
  const [firstPage] = currentPages;
  const missingTrips = trips
    .filter((trip) => hasEndedInPeriod(trip, period))
    .filter((trip) => !firstPage || !isIncludedByServer(trip, firstPage));
  const uncountedTrips = missingTrips.filter(({ state }) => state === 'completed');
  const serverRows = currentPages
    .flatMap((page) => page.trips)
    .filter((row) => !missingTrips.some(({ id }) => id === row.id));

  return {
    period,
    totals: uncountedTrips.reduce(addToTotals, firstPage ?? ZERO_TOTALS),
    buckets: [...(firstPage?.buckets ?? []), ...uncountedTrips.map(toBucket)],
    distances: [...(firstPage?.dailyDistances ?? []), ...uncountedTrips.map(getTripDistance)],
    rows: [...missingTrips.map(toEarningsTrip), ...serverRows]
      .sort((first, second) => Date.parse(second.endedAt) - Date.parse(first.endedAt))
      .map((row) => ({ ...row, isUnsynced: unsyncedTripIds.includes(row.id) })),
  };
}
