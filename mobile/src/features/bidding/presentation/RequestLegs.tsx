import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { StopMarker, type StopKind } from '@/shared/components/StopMarker';
import { Text } from '@/shared/components/Text';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

import type { PickupLeg } from '../domain/requestPreview';

/** Below this width at normal text size, the duration moves under the distance. */
const MIN_INLINE_WIDTH = 380;
const MAX_LARGE_LABEL_LENGTH = 24;

interface RequestLegsProps {
  request: RideRequest;
  pickupLeg: PickupLeg | null;
  /** Omits the captions, for a card in a list. */
  isCompact?: boolean;
}

/** The pickup and the drop-off, each with the distance and time to reach it. */
export function RequestLegs({
  request,
  pickupLeg,
  isCompact = false,
}: RequestLegsProps): ReactNode {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={{ gap: isShortScreen ? spacing.xs : spacing.sm }}>
      <LegRow
        kind="pickup"
        label={request.pickup.label}
        distanceKm={pickupLeg?.distanceKm}
        durationMin={pickupLeg?.route?.durationMin}
        isApproximate={!pickupLeg?.route}
        isCompact={isCompact}
      />
      <LegRow
        kind="dropoff"
        label={request.dropoff.label}
        distanceKm={request.distanceKm}
        durationMin={request.durationMin}
        isApproximate={request.isApproximate}
        isCompact={isCompact}
      />
    </View>
  );
}

interface LegRowProps {
  kind: StopKind;
  label: string;
  distanceKm: number | undefined;
  durationMin: number | undefined;
  isApproximate: boolean;
  isCompact: boolean;
}

function LegRow({
  kind,
  label,
  distanceKm,
  durationMin,
  isApproximate,
  isCompact,
}: LegRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  // Tamil and Sinhala units are about twice as wide as English ones.
  const isInline = i18n.language === 'en' && width / fontScale >= MIN_INLINE_WIDTH;
  const isLarge = isInline && !isCompact;
  const isShortScreen = useIsShortScreen();

  function describeDistance(): string {
    if (distanceKm === undefined) return '–';
    const distance = formatDistance(distanceKm * 1000);
    return isApproximate ? `~${distance}` : distance;
  }

  function describeDuration(): string {
    if (durationMin !== undefined) return formatDuration(durationMin);
    return t(distanceKm === undefined ? 'alert.noPosition' : 'alert.approximate');
  }

  return (
    <View accessible style={styles.row}>
      <StopMarker kind={kind} />
      <View style={styles.stop}>
        {!isCompact && (
          <Text variant="caption" color="textSecondary">
            {t(`alert.leg.${kind}`)}
          </Text>
        )}
        <Text
          variant={isLarge && label.length <= MAX_LARGE_LABEL_LENGTH ? 'largeStrong' : 'bodyStrong'}
          numberOfLines={isCompact || isShortScreen ? 2 : 4}
        >
          {label}
        </Text>
      </View>
      <View style={isInline ? styles.row : styles.stackedFigures}>
        <Text variant={isLarge ? 'figure' : 'figureSmall'}>{describeDistance()}</Text>
        <Text
          variant={isInline ? 'small' : 'caption'}
          color="textSecondary"
          align="right"
          style={styles.duration}
        >
          {describeDuration()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stop: { flex: 1 },
  stackedFigures: { alignItems: 'flex-end' },
  duration: { minWidth: 50 },
});
