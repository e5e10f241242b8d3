import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { useApi } from '@/core/http/apiClient';
import type { Earnings, EarningsRange, Trip } from '@/core/http/generated/types.gen';
import { EARNINGS_KEY } from '@/core/money/commissionBalanceQuery';

import type { TodayEarnings } from './todayEarningsRecord';

export type EarningsPages = InfiniteData<Earnings>;

const PAGES_KEY = [...EARNINGS_KEY, 'pages'];

/** Long, because earnings change only when a trip ends, which invalidates them. */
const PAGES_STALE_TIME_MS = 10 * 60_000;

/** `date` is a day of the period, or undefined for the current period. */
export function useEarningsQuery(
  range: EarningsRange,
  date: string | undefined,
  todayStore: StoreApi<TodayEarnings>,
): UseInfiniteQueryResult<EarningsPages> {
  const api = useApi();
  const isToday = range === 'today' && date === undefined;
  return useInfiniteQuery({
    queryKey: [...PAGES_KEY, range, date],
    queryFn: async ({ pageParam: cursor }) => {
      const { data: page } = await api.getEarnings({ query: { range, date, cursor } });
      if (isToday && cursor === '') todayStore.setState({ page });
      return page;
    },
    initialData: (): InfiniteData<Earnings, string> | undefined => {
      const { page } = todayStore.getState();
      return isToday && page ? { pages: [page], pageParams: [''] } : undefined;
    },
    initialDataUpdatedAt: 0,
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    staleTime: PAGES_STALE_TIME_MS,
    // No screen observes the query during a trip, and the trip may end without signal.
    gcTime: date === undefined ? Infinity : PAGES_STALE_TIME_MS,
  });
}

export function useTripQuery(tripId: string, isEnabled: boolean): UseQueryResult<Trip> {
  const api = useApi();
  return useQuery({
    queryKey: [...EARNINGS_KEY, 'trip', tripId],
    queryFn: async () => (await api.getTrip({ path: { id: tripId } })).data,
    enabled: isEnabled,
    staleTime: Infinity,
  });
}

/** Refetches what is on screen. Later pages are dropped first, or each would be downloaded again. */
export function invalidateEarnings(queryClient: QueryClient): Promise<void> {
  queryClient.setQueriesData<EarningsPages>({ queryKey: PAGES_KEY }, (data) => {
    // Returning undefined leaves the query as it is, with its error.
    if (!data || data.pages.length === 1) return undefined;
    return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  });
  return queryClient.invalidateQueries({ queryKey: EARNINGS_KEY });
}
