import { useStore } from 'zustand';

import { useResyncTrigger } from '@/core/resync/resyncTrigger';
import { useAccount, type AccountState } from '@/features/account/application/accountService';
import { useAuth } from '@/features/auth/application/authService';
import { useTrip, type TripsState } from '@/features/trip/application/tripService';

import { useAppUpdate } from '../appUpdateService';

type AccountStage = 'loading' | 'registration' | 'review' | 'home';
type TripStage = 'trip' | 'trip_summary';

/** The group of screens that the state calls for. No other group can be navigated to. */
export type AppStage =
  'storage_failed' | 'server_failed' | 'sign_in' | 'update' | AccountStage | TripStage;

function selectAccountStage({ settings, driver, isApprovalUnseen }: AccountState): AccountStage {
  if (!settings) return 'loading';
  if (!driver) return 'registration';
  const isUnderReview = driver.status === 'pending' || driver.status === 'rejected';
  return isUnderReview || isApprovalUnseen ? 'review' : 'home';
}

function selectTripStage({ currentTrip }: TripsState): TripStage | null {
  // The driver's own cancellation needs no notice.
  if (!currentTrip || currentTrip.cancelledBy === 'driver') return null;
  return currentTrip.state === 'completed' ? 'trip_summary' : 'trip';
}

export function useAppStage(): AppStage {
  const sessionStatus = useStore(useAuth().store, (session) => session.status);
  const hasResyncFailed = useStore(useResyncTrigger().store, (state) => state.hasResyncFailed);
  const isUpdateRequired = useStore(useAppUpdate().store, ({ reason }) => reason !== null);
  const accountStage = useStore(useAccount().store, selectAccountStage);
  const tripStage = useStore(useTrip().store, selectTripStage);

  if (sessionStatus === 'restoring') return 'loading';
  if (sessionStatus === 'restore_failed') return 'storage_failed';
  if (sessionStatus === 'signed_out') return 'sign_in';
  if (isUpdateRequired) return tripStage ?? 'update';
  if (accountStage === 'loading' && hasResyncFailed) return 'server_failed';
  return tripStage ?? accountStage;
}
