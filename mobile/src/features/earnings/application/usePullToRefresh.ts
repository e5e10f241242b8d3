import { useState } from 'react';

interface PullToRefresh {
  /** False during a background refetch, which must not move the content. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh: handleRefresh };
}
