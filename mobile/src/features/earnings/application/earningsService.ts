import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Payment } from '@/core/http/generated/types.gen';
import { getFormatters } from '@/core/i18n/formatters';
import { i18n } from '@/core/i18n/i18n';
import { COMMISSION_BALANCE_KEY, EARNINGS_KEY } from '@/core/money/commissionBalanceQuery';
import type { ApplySnapshot, SnapshotConsumer } from '@/core/resync/snapshotConsumer';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';
import { showToast } from '@/core/toast/toastStore';
import type { TripService, TripsState } from '@/features/trip/application/tripService';
import { isTripActive } from '@/features/trip/domain/tripRules';

import { invalidateEarnings } from '../data/earningsQueries';
import { TODAY_EARNINGS_RECORD, type TodayEarnings } from '../data/todayEarningsRecord';

/** Refetches the earnings once the server has a trip's end or a payment. */
export interface EarningsService extends SnapshotConsumer {
  todayStore: StoreApi<TodayEarnings>;
  reset: () => void;
  /** Does nothing while the app is not on screen. */
  refetchStaleQueries: () => void;
  applyPayment: (payment: Payment) => void;
}

export const useEarningsService = createServiceHook('earnings');

interface Dependencies {
  device: DeviceAdapters;
  queryClient: QueryClient;
  records: RecordStorage;
  trip: TripService;
}

function listSyncedEndedTripIds({ trips, unsyncedTripIds }: TripsState): string[] {
  return trips
    .filter((trip) => !isTripActive(trip) && !unsyncedTripIds.includes(trip.id))
    .map(({ id }) => id);
}

export function createEarningsService(dependencies: Dependencies): EarningsService {
  const { device, queryClient, records, trip } = dependencies;
  const todayStore = records.session.addRecord(TODAY_EARNINGS_RECORD);
  let balanceVersion: number | undefined;

  function refetchStaleQueries(): void {
    if (!device.appLifecycle.isForeground()) return;
    void queryClient.refetchQueries(
      { queryKey: EARNINGS_KEY, type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }

  /** Invalidation alone lets a query's first fetch finish, although it may predate the change. */
  async function restartQueries(queryKey: QueryKey): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function applyPayment({ amountLkr, voidedAt }: Payment): void {
    const amount = getFormatters().formatMoney(amountLkr);
    if (voidedAt) showToast(i18n.t('commission.paymentVoided', { amount }));
    else showToast(i18n.t('commission.paymentRecorded', { amount }), 'success');
    void restartQueries(COMMISSION_BALANCE_KEY);
  }

  /** A new version may stand for a payment or a completion whose event was missed. */
  const applySnapshot: ApplySnapshot = (snapshot) => {
    if (snapshot.balanceVersion === balanceVersion) return;
    balanceVersion = snapshot.balanceVersion;
    // Unlike `invalidateEarnings`, this keeps the later pages and so the list's position.
    void restartQueries(EARNINGS_KEY);
  };

  function reset(): void {
    balanceVersion = undefined;
  }

  trip.store.subscribe((state, previousState) => {
    const previousIds = listSyncedEndedTripIds(previousState);
    const hasTripEnded = listSyncedEndedTripIds(state).some((id) => !previousIds.includes(id));
    if (hasTripEnded) void invalidateEarnings(queryClient);
  });

  return {
    todayStore,
    reset,
    refetchStaleQueries,
    applyPayment,
    prepareForSnapshot: () => applySnapshot,
  };
}
