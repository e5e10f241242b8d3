import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useOfflineToast } from '@/features/availability/application/useOfflineToast';
import { useBidding } from '@/features/bidding/application/biddingService';
import { countAvailableRequests, countOpenBids } from '@/features/bidding/domain/biddingState';
import { TabBar } from '@/shared/components/TabBar';

export function DriverTabs(): ReactElement {
  const rowCount = useStore(
    useBidding().store,
    (state) => countOpenBids(state) + countAvailableRequests(state),
  );
  useOfflineToast();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="bids" options={{ tabBarBadge: rowCount || undefined }} />
      <Tabs.Screen name="earnings" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
