import type { QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '@/core/device/adapters';
import type { Earnings } from '@/core/http/generated/types.gen';
import { createPersistedStore } from '@/core/storage/createPersistedStore';

import { getPagesKey, type EarningsPages } from './earningsQueries';

/**
 * Restores today's first page as stale data, and stores each later version, so that today's total
 * survives a restart without signal. Clearing `queryClient` also clears the stored page.
 */
export async function persistTodayEarnings(
  storage: KeyValueStorage,
  queryClient: QueryClient,
): Promise<void> {
  const queryKey = getPagesKey('today');
  const store = createPersistedStore<{ page: Earnings | null }>(storage, 'today-earnings', {
    page: null,
  });

  await store.load();
  const storedPage = store.getState().page;
  if (storedPage) {
    const data: EarningsPages = { pages: [storedPage], pageParams: [''] };
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }

  queryClient.getQueryCache().subscribe(() => {
    const page = queryClient.getQueryData<EarningsPages>(queryKey)?.pages[0] ?? null;
    if (page !== store.getState().page) store.setState({ page });
  });
}
