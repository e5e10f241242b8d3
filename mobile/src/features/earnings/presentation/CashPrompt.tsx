import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import { useIsTripUnsynced } from '../application/useIsTripUnsynced';

interface CashPromptProps {
  trip: Trip;
  /** Shrinks the check mark, for a short screen. */
  isCompact: boolean;
}

/** The top of the trip summary: the fare to collect, and whether the server has the trip. */
export function CashPrompt({ trip, isCompact }: CashPromptProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fare = useFormatters().formatMoney(trip.fareLkr);
  const isUnsynced = useIsTripUnsynced(trip.id);
  const syncColor = isUnsynced ? 'accent' : 'onBrandSecondary';
  const syncedKey = trip.isCompletedByOperator
    ? 'tripDetail.completedByOperator'
    : 'tripSummary.synced';
  const [height, setHeight] = useState(0);
  // A toast must cover neither the fare nor the SOS button.
  useToastTopOffset(height);
  useAnnouncement(t('tripSummary.announcement', { fare }));

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.prompt}
    >
      <Animated.View
        entering={ZoomIn.springify()}
        style={isCompact ? styles.compactMark : styles.mark}
      >
        <View style={styles.halo} />
        <View style={styles.disc}>
          <Icon name="checkmark-sharp" size={isCompact ? 24 : 40} color="onAccent" />
        </View>
      </Animated.View>
      <View accessible role="heading">
        <Text color="onBrandSecondary" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {t('tripSummary.collect', { name: trip.passengerFirstName })}
        </Text>
        <Text variant="figureHero" color="onBrand" align="center" allowFontScaling={false}>
          {fare}
        </Text>
      </View>
      <View aria-live="polite" style={styles.syncStatus}>
        <Icon name={isUnsynced ? 'cloud-offline' : 'cloud-done'} size={16} color={syncColor} />
        <Text
          variant="captionStrong"
          color={syncColor}
          maxFontSizeMultiplier={1.15}
          style={styles.syncLabel}
        >
          {t(isUnsynced ? 'tripSummary.unsynced' : syncedKey)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  mark: { width: 92, height: 92, marginBottom: spacing.sm, padding: 10 },
  // As high as the SOS button beside it, so that the text below clears both.
  compactMark: { width: 52, height: 52, marginBottom: 2, padding: 5 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  syncStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.control,
    backgroundColor: colors.brandDeep,
  },
  syncLabel: { flexShrink: 1 },
}));
