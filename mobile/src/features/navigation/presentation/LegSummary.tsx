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

/** Keeps each word whole beside the panel's buttons at 320 dp. */
const MAX_FIGURE_FONT_SCALE = 1.15;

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

/** The remaining time and distance. It takes the width that its row leaves. */
export function LegSummary(props: LegSummaryProps): ReactNode {
  const { title, distance, detail } = useSummary(props);

  return (
    <View style={styles.lines}>
      <View accessible style={styles.figures}>
        {title ? (
          <Text variant="heading" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
            {title}
          </Text>
        ) : (
          <Skeleton width={130} height={27} />
        )}
        {distance !== undefined && (
          <Text
            variant="bodyStrong"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          >
            {distance}
          </Text>
        )}
      </View>
      <Text variant="small" color="textSecondary" numberOfLines={3}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
