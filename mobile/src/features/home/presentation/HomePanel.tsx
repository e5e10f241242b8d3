import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Driver } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { useDriver } from '@/features/account/application/useDriver';
import { useAvailability } from '@/features/availability/application/availabilityService';
import { useBidding } from '@/features/bidding/application/biddingService';
import { countOpenBids } from '@/features/bidding/domain/biddingState';
import { OpenRequestsLink } from '@/features/bidding/presentation/OpenRequestsLink';
import { useIsPhoneReady } from '@/features/phoneCheck/application/useIsPhoneReady';
import { useOpenSettings } from '@/features/phoneCheck/application/useOpenSettings';
import { BottomPanel } from '@/shared/components/BottomPanel';
import { Button } from '@/shared/components/Button';

import { AvailabilityHeading } from './AvailabilityHeading';
import { BlockBanner } from './BlockBanner';
import { OfflineCauseBanner } from './OfflineCauseBanner';
import { OldPositionBanner } from './OldPositionBanner';
import { OnlineControl } from './OnlineControl';
import { PanelLink } from './PanelLink';

export function HomePanel(): ReactNode {
  const { t } = useTranslation();
  const driver = useDriver();
  const offlineCause = useStore(useAvailability().store, (state) => state.offlineCause);
  const openSettings = useOpenSettings();
  if (!driver) return null;

  const isBlocked = driver.status === 'blocked';
  const cause = isBlocked ? null : offlineCause;

  return (
    <BottomPanel>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isBlocked && <BlockBanner driver={driver} />}
        {cause && <OfflineCauseBanner cause={cause} />}
        {!isBlocked && !cause && <AvailabilitySummary driver={driver} />}
      </ScrollView>
      {cause?.kind === 'requirement_unmet' && (
        <Button
          variant="accent"
          label={t('common.openSettings')}
          onPress={() => openSettings(cause.requirement)}
        />
      )}
      <OpenRequestsLink />
      <OnlineControl isBlocked={isBlocked} />
    </BottomPanel>
  );
}

function AvailabilitySummary({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const openBidCount = useStore(useBidding().store, countOpenBids);
  const isGoingOffline = useStore(
    useAvailability().store,
    ({ phase }) => phase === 'going_offline',
  );
  const isPhoneReady = useIsPhoneReady();

  return (
    <>
      <AvailabilityHeading driver={driver} />
      <OldPositionBanner />
      {openBidCount > 0 && (
        <PanelLink
          color="primary"
          icon="pricetags"
          title={t('home.openBids.title', { count: openBidCount })}
          message={t(isGoingOffline ? 'home.openBids.canStillWin' : 'home.openBids.message')}
          onPress={() => router.navigate('/bids')}
        />
      )}
      {!isPhoneReady && (
        <PanelLink
          color="warning"
          icon="notifications-off"
          title={t('home.phoneWarning.title')}
          message={t('home.phoneWarning.message')}
          onPress={() => router.navigate('/phone-check')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
