import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/core/toast/toastStore';
import { useAccount } from '@/features/account/application/accountService';

import { useAvailability } from './availabilityService';

const PATHS_WITH_STATUS = ['/', '/bids'];

/** Explains the offline sound on a screen that does not show the driver's status. */
export function useOfflineToast(): void {
  const account = useAccount();
  const { store } = useAvailability();
  const isStatusShown = PATHS_WITH_STATUS.includes(usePathname());

  useEffect(() => {
    if (isStatusShown) return undefined;
    return store.subscribe(({ status, phase }, previousState) => {
      const isSignedOut = !account.store.getState().driver;
      if (isSignedOut || previousState.status !== 'online' || phase === previousState.phase) return;
      if (status === 'offline') showToast(i18n.t('events.setOffline.title'), 'error');
      if (phase === 'no_signal') showToast(i18n.t('home.no_signal.title'), 'error');
    });
  }, [account, store, isStatusShown]);
}
