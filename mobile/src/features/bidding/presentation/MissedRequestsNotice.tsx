import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDevice } from '@/core/device/deviceContext';
import { showToast } from '@/core/toast/toastStore';

import { useBidding } from '../application/biddingService';
import { useOpenBidsTab } from '../application/useOpenBidsTab';
import { countAvailableRequests } from '../domain/biddingState';

const SUMMARY_PATH = '/trip-summary';
const PATHS_WITH_COUNT = ['/', '/bids', SUMMARY_PATH];
/** These show the cash to collect or why a trip ended, so only the driver may dismiss them. */
const TRIP_PATHS = ['/trip', SUMMARY_PATH];

/**
 * Leads from the sound for missed requests to their list: through a toast while the app is on
 * screen, and directly when the driver opens it after the notification.
 */
export function MissedRequestsNotice(): null {
  const { t } = useTranslation();
  const { appLifecycle } = useDevice();
  const bidding = useBidding();
  const isPending = useStore(bidding.store, (state) => state.hasPendingNotice);
  const openBidsTab = useOpenBidsTab();
  const pathname = usePathname();

  useEffect(() => {
    if (!isPending) return undefined;
    if (!appLifecycle.isForeground()) {
      return appLifecycle.onChange(() => {
        if (!appLifecycle.isForeground()) return;
        bidding.clearPendingNotice();
        if (!TRIP_PATHS.includes(pathname)) openBidsTab();
      });
    }
    bidding.clearPendingNotice();
    if (PATHS_WITH_COUNT.includes(pathname)) return undefined;
    const count = countAvailableRequests(bidding.store.getState());
    const action = { label: t('bids.nearby.view'), onPress: openBidsTab };
    showToast(t('bids.nearby.count', { count }), 'info', action);
    return undefined;
  }, [isPending, appLifecycle, bidding, openBidsTab, pathname, t]);

  return null;
}
