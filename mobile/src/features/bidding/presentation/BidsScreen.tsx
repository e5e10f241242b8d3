import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { useServerClock } from '@/core/time/serverClock';
import { Banner } from '@/shared/components/Banner';
import { Screen } from '@/shared/components/Screen';
import { StatusView } from '@/shared/components/StatusView';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useBidding } from '../application/biddingService';
import { countOpenBids, MAX_OPEN_BID_COUNT } from '../domain/biddingState';
import { listVisibleBids } from '../domain/listVisibleBids';
import { BidCard } from './BidCard';

export function BidsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useBidding();
  const clock = useServerClock();
  const bids = useStore(
    store,
    useShallow((state) => listVisibleBids(state, clock.now())),
  );
  const openCount = useStore(store, countOpenBids);
  const isReconnecting = useIsReconnecting();
  // Any change to the list can move another button under the driver's thumb.
  const isGuarded = useTapGuard(bids.map(({ id, status }) => id + status).join());
  const hasBids = bids.length > 0;

  return (
    <Screen
      title={t('bids.title')}
      subtitle={
        hasBids ? t('bids.openCount', { openCount, maxCount: MAX_OPEN_BID_COUNT }) : undefined
      }
    >
      {isReconnecting && openCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('common.reconnecting')}
          message={t('bids.reconnecting')}
        />
      )}
      {bids.map((bid) => (
        <Animated.View key={bid.requestId} entering={FadeIn} layout={LinearTransition}>
          <BidCard bid={bid} isGuarded={isGuarded} />
        </Animated.View>
      ))}
      {!hasBids && <EmptyBids />}
    </Screen>
  );
}

function EmptyBids(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useBidding().store, (state) => state.isAcceptingRequests);
  const homeAction = { label: t('bids.empty.goHome'), onPress: () => router.navigate('/') };

  return (
    <StatusView
      scene="noBids"
      title={t('bids.empty.title')}
      message={isOnline ? t('bids.empty.online') : t('bids.empty.offline')}
      action={isOnline ? undefined : homeAction}
    />
  );
}
