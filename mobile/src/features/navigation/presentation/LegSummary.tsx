import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceM } from '@/core/geo/geometry';
import type { Stop } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { useServerClock } from '@/core/time/serverClock';
import { useRecentFix } from '@/features/tracking/application/trackingService';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';

import type { Leg } from '../application/itinerary';
import { useLegState } from '../application/navigationService';

/** A longer second line moves below the buttons, where it has the panel's full width. */
const MAX_INLINE_DETAIL_LENGTH = 44;

interface Summary {
  /** Absent while the route or the first fix is awaited. */
  title?: string;
  distance?: string;
  detail: string;
}

interface LegSummaryProps {
  leg: Leg;
  destination: Stop;
  /** The second line on the way. The default is the time of arrival and the stop. */
  drivingDetail?: string;
  /** The second line at the stop. */
  arrivedDetail: string;
  buttons: ReactNode;
}

function useSummary({ leg, destination, drivingDetail, arrivedDetail }: LegSummaryProps): Summary {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const clock = useServerClock();
  const fix = useRecentFix();
  const { guidance, hasFetchFailed, hasNoWayRound } = useLegState((state) => state);
  const stop = destination.label;

  if (!fix) {
    return { title: guidance ? t('navigation.gpsLost') : undefined, detail: drivingDetail ?? stop };
  }
  if (guidance?.hasArrived) {
    return { title: t(`navigation.summary.arrived.${leg}`), detail: arrivedDetail };
  }
  if (hasNoWayRound || (hasFetchFailed && (!guidance || guidance.isOffRoute))) {
    const distance = formatDistance(getDistanceM(fix, destination));
    return {
      title: t('navigation.summary.straightLine', { distance }),
      detail: t('navigation.summary.straightLineTo', { stop }),
    };
  }
  if (!guidance) return { detail: drivingDetail ?? stop };
  const time = formatTime(clock.now() + guidance.remainingDurationMin * 60_000);
  return {
    title: formatDuration(guidance.remainingDurationMin),
    distance: formatDistance(guidance.remainingDistanceM),
    detail: drivingDetail ?? t('navigation.summary.arrivalTime', { time, stop }),
  };
}

/** The remaining time and distance, beside `buttons`. */
export function LegSummary(props: LegSummaryProps): ReactNode {
  const { title, distance, detail } = useSummary(props);
  const isDetailInline = detail.length <= MAX_INLINE_DETAIL_LENGTH;
  const detailText = (
    <Text variant="small" color="textSecondary">
      {detail}
    </Text>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.lines}>
          <View accessible style={styles.figures}>
            {title ? <Text variant="heading">{title}</Text> : <Skeleton width={120} height={27} />}
            {distance !== undefined && (
              <Text variant="bodyStrong" color="textSecondary">
                {distance}
              </Text>
            )}
          </View>
          {isDetailInline && detailText}
        </View>
        {props.buttons}
      </View>
      {!isDetailInline && detailText}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  // The buttons stay at the top, where a panel that scrolls still shows them.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  lines: { flex: 1, alignSelf: 'center', gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
