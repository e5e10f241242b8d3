import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useCommissionBalanceQuery } from '@/core/money/commissionBalanceQuery';
import { useTrip } from '@/features/trip/application/tripService';

import { addUncountedTrips, type LocalBalance } from '../domain/addUncountedTrips';

interface BalanceResult {
  /** Undefined while `query` has no data. */
  balance: LocalBalance | undefined;
  query: UseQueryResult;
}

export function useCommissionBalance(): BalanceResult {
  const query = useCommissionBalanceQuery();
  const trips = useStore(useTrip().store, (state) => state.trips);
  return { balance: query.data && addUncountedTrips(query.data, trips), query };
}
