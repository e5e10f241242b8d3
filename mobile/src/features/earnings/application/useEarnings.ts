import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { useTrip } from '@/features/trip/application/tripService';

import { useEarningsQuery, type EarningsPages } from '../data/earningsQueries';
import { buildEarningsReport, type EarningsReport } from '../domain/earningsReport';
import { getPeriod } from '../domain/period';
import { useEarningsService } from './earningsService';
import { useDayStart } from './useDayStart';

export interface EarningsResult {
  /** While `query` has no data, it holds only the trips that are stored on the phone. */
  report: EarningsReport;
  query: UseInfiniteQueryResult<EarningsPages>;
}

export function useEarnings(range: EarningsRange): EarningsResult {
  const query = useEarningsQuery(range, useEarningsService().todayStore);
  const dayStart = useDayStart();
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
    () => buildEarningsReport(getPeriod(range, dayStart), pages ?? [], { trips, unsyncedTripIds }),
    [range, dayStart, pages, trips, unsyncedTripIds],
  );
  return { report, query };
}
