import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/core/http/apiClient';
import type {
  CommissionBalance,
  Earnings,
  EarningsRange,
  GetEarningsData,
  Trip,
} from '@/core/http/generated/types.gen';
import { zCommissionBalance, zEarnings, zTrip } from '@/core/http/generated/zod.gen';

export type EarningsPages = InfiniteData<Earnings>;

/** The prefix of every query of this feature. */
export const EARNINGS_KEY = ['earnings'];
const PAGES_KEY = [...EARNINGS_KEY, 'pages'];

/** Long, because earnings change only when a trip ends, which invalidates them. */
const PAGES_STALE_TIME_MS = 10 * 60_000;

export function getPagesKey(range: EarningsRange): QueryKey {
  return [...PAGES_KEY, range];
}

export function useEarningsQuery(range: EarningsRange): UseInfiniteQueryResult<EarningsPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getPagesKey(range),
    queryFn: ({ pageParam }) => {
      const params: GetEarningsData['query'] = { range, cursor: pageParam };
      return api.request(zEarnings, { url: '/earnings', params });
    },
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    staleTime: PAGES_STALE_TIME_MS,
    // No screen observes the query during a trip, and the trip may end without signal.
    gcTime: Infinity,
  });
}

export function useCommissionBalanceQuery(): UseQueryResult<CommissionBalance> {
  const api = useApi();
  return useQuery({
    queryKey: [...EARNINGS_KEY, 'commission-balance'],
    queryFn: () => api.request(zCommissionBalance, { url: '/commission-balance' }),
    // No event announces a payment, and a driver opens the balance to see that it was recorded.
    refetchOnMount: 'always',
  });
}

export function useTripQuery(tripId: string, isEnabled: boolean): UseQueryResult<Trip> {
  const api = useApi();
  return useQuery({
    queryKey: [...EARNINGS_KEY, 'trip', tripId],
    queryFn: () => api.request(zTrip, { url: `/trips/${encodeURIComponent(tripId)}` }),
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
