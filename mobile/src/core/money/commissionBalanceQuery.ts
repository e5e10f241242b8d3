import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/core/http/apiClient';
import type { CommissionBalance } from '@/core/http/generated/types.gen';

/** The prefix of every query that the end of a trip changes. */
export const EARNINGS_KEY = ['earnings'];
export const COMMISSION_BALANCE_KEY = [...EARNINGS_KEY, 'commission-balance'];

export function useCommissionBalanceQuery(): UseQueryResult<CommissionBalance> {
  const api = useApi();
  return useQuery({
    queryKey: COMMISSION_BALANCE_KEY,
    queryFn: async () => (await api.getCommissionBalance()).data,
    // A driver opens the balance to settle it, and the socket may have dropped unnoticed.
    refetchOnMount: 'always',
  });
}
