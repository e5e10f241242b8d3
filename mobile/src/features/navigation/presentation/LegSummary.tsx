import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceM } from '@/core/geo/geometry';
import type { Stop } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { useServerClock } from '@/core/time/serverClock';
import { useLocationFix } from '@/features/tracking/application/trackingService';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';

import type { Leg } from '../application/itinerary';
import { useLegState } from '../application/navigationService';

/** Keeps the distance on the first line at 320 dp. */
const MAX_DISTANCE_FONT_SCALE = 1.15;

interface Summary {
  /** Absent while the route is loading. */
  title?: string;
  distance?: string;
  detail: string;
}

function useSummary(leg: Leg, destination: Stop): Summary {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const clock = useServerClock();
  const fix = useLocationFix();
  const { guidance, hasFetchFailed } = useLegState((state) => state);
  const stop = destination.label;

  if (guidance?.hasArrived) {
    return {
      title: t(`navigation.summary.arrived.${leg}`),
      detail: t(`navigation.summary.prompt.${leg}`),
    };
  }
  if (guidance) {
    const time = formatTime(clock.now() + guidance.remainingDurationMin * 60_000);
    return {
      title: formatDuration(guidance.remainingDurationMin),
      distance: formatDistance(guidance.remainingDistanceM),
      detail: t('navigation.summary.arrivalTime', { time, stop }),
    };
  }
  if (hasFetchFailed && fix) {
    const distance = formatDistance(getDistanceM(fix, destination));
    return {
      title: t('navigation.summary.straightLine', { distance }),
      detail: t('navigation.summary.straightLineTo', { stop }),
    };
  }
  return { detail: stop };
}

interface LegSummaryProps {
  leg: Leg;
  destination: Stop;
  /** Shown at the end of the first line. */
  trailing: ReactNode;
}

/** The remaining time and distance, and the time of arrival. */
export function LegSummary({ leg, destination, trailing }: LegSummaryProps): ReactNode {
  const { title, distance, detail } = useSummary(leg, destination);

  return (
    <View style={styles.lines}>
      <View style={styles.firstLine}>
        <View accessible style={styles.figures}>
          {title ? <Text variant="figure">{title}</Text> : <Skeleton width={140} height={29} />}
          {distance !== undefined && (
            <Text
              variant="bodyStrong"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}
            >
              {distance}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  // In front of the second line, which the touch area of `trailing` overlaps.
  firstLine: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
