import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { radii, spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Banner } from '@/shared/components/Banner';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

import { useDayStart } from '../application/useDayStart';
import { useTripDetail } from '../application/useTripDetail';
import { getEndedAt } from '../domain/earningsReport';
import { FareBreakdown } from './FareBreakdown';
import { LoadError } from './LoadError';
import { SkeletonGroup } from './SkeletonGroup';
import { TripNumberRow } from './TripNumberRow';
import { TripRouteCard } from './TripRouteCard';
import { TripStats } from './TripStats';
import { TripTimeline } from './TripTimeline';

const ROUTE_CARD_HEIGHT = 264;

export function TripDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trip, isUnsynced, query } = useTripDetail(id);

  if (trip) return <LoadedTripScreen trip={trip} isUnsynced={isUnsynced} />;

  return (
    <Screen title={t('tripDetail.title')} onBack={router.back}>
      {query.isError ? (
        <LoadError
          title={t('tripDetail.errorTitle')}
          error={query.error}
          onRetry={() => void query.refetch()}
        />
      ) : (
        <SkeletonGroup rowCount={4}>
          <Skeleton height={ROUTE_CARD_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

function LoadedTripScreen({ trip, isUnsynced }: { trip: Trip; isUnsynced: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading, formatTime } = useFormatters();
  const dayStart = useDayStart();
  const isShortScreen = useIsShortScreen();
  const endedAt = getEndedAt(trip);
  const isCompleted = trip.state === 'completed';
  const stateBadge = isCompleted ? (
    <Badge tone="success" label={t('earnings.completed')} />
  ) : (
    <Badge tone="danger" label={t('earnings.cancelled')} />
  );

  return (
    <Screen
      title={formatDayHeading(endedAt, dayStart)}
      subtitle={t('tripDetail.subtitle', {
        time: formatTime(endedAt),
        passenger: trip.passengerFirstName,
      })}
      onBack={router.back}
      // On a small phone a Tamil date needs the whole width. The timeline also gives the state.
      headerTrailing={!isShortScreen && stateBadge}
    >
      <View style={styles.cards}>
        {isUnsynced && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('earnings.unsynced')}
            message={t('tripDetail.unsyncedHint')}
          />
        )}
        <CancellationBanner trip={trip} />
        {trip.isCompletedByOperator && (
          <Banner tone="info" title={t('tripDetail.completedByOperator')} />
        )}
        <TripRouteCard trip={trip} />
        {isCompleted && <TripStats trip={trip} variant="outlined" />}
        {isCompleted && <FareBreakdown trip={trip} />}
        <TripNumberRow tripNumber={trip.tripNumber} />
        <TripTimeline timestamps={trip.timestamps} endedAt={endedAt} />
      </View>
    </Screen>
  );
}

function CancellationBanner({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (!trip.cancelledBy) return null;

  const lines = [
    trip.cancelReason &&
      t('tripDetail.cancelReason', { reason: t(`trip.cancel.reason.${trip.cancelReason}`) }),
    t('tripDetail.nothingOwed', { fare: formatMoney(trip.fareLkr) }),
  ];
  return (
    <Banner
      tone="info"
      title={t(`tripDetail.cancelledBy.${trip.cancelledBy}`)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingTop: spacing.xs },
});
