import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { useTrip } from '@/features/trip/application/tripService';

import { useEarningsQuery, type EarningsPages } from '../data/earningsQueries';
import { buildEarningsReport, type EarningsReport } from '../domain/earningsReport';
import { formatApiDate, isInPeriod, selectPeriod } from '../domain/period';
import { useEarningsService } from './earningsService';
import { useDayStart } from './useDayStart';

export interface EarningsResult {
  /** While `query` has no data, it holds only the trips that are stored on the phone. */
  report: EarningsReport;
  query: UseInfiniteQueryResult<EarningsPages>;
  /** The period contains today. */
  isCurrent: boolean;
}

/** `date` selects an earlier period. */
export function useEarnings(range: EarningsRange, date?: string): EarningsResult {
  const dayStart = useDayStart();
  const period = useMemo(() => selectPeriod(range, date, dayStart), [range, date, dayStart]);
  const isCurrent = isInPeriod(dayStart, period);
  const firstDate = isCurrent ? undefined : formatApiDate(period.startTime);
  const query = useEarningsQuery(range, firstDate, useEarningsService().todayStore);
  const { store } = useTrip();
  // Each queued ping rebuilds these arrays with the same elements.
  const trips = useStore(
    store,
    useShallow((state) => state.trips),
  );
  const unsyncedTripIds = useStore(
    store,
    useShallow((state) => state.unsyncedTripIds),
  );
  const pages = query.data?.pages;

  const report = useMemo(
    () => buildEarningsReport(period, pages ?? [], { trips, unsyncedTripIds }),
    [period, pages, trips, unsyncedTripIds],
  );
  return { report, query, isCurrent };
}
