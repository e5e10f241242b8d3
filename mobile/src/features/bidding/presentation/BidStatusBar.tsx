import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

import { useRemainingTime } from './useRemainingTime';

const STATUS_STYLES = {
  waiting: { icon: 'time', fill: 'primaryTint', content: 'primary' },
  checking: { icon: 'sync', fill: 'warningTint', content: 'warning' },
  withdrawing: { icon: 'sync', fill: 'surfaceMuted', content: 'textSecondary' },
  withdrawn: { icon: 'arrow-undo', fill: 'surfaceMuted', content: 'textSecondary' },
} as const;

interface BidStatusBarProps {
  request: RideRequest;
  bidStatus: 'open' | 'withdrawing' | 'withdrawn';
}

export function BidStatusBar({ request, bidStatus }: BidStatusBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCountdown } = useFormatters();
  const { remainingMs, remainingFraction } = useRemainingTime(
    Date.parse(request.createdAt),
    Date.parse(request.expiresAt),
  );
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));
  // Only the server knows whether the passenger accepted before the deadline.
  const openStatus = remainingMs > 0 ? 'waiting' : 'checking';
  const status = bidStatus === 'open' ? openStatus : bidStatus;
  const { icon, fill, content } = STATUS_STYLES[status];

  return (
    <View style={{ backgroundColor: colors[fill] }}>
      <View accessible style={styles.row}>
        <Icon name={icon} size={20} color={content} />
        <Text variant="smallStrong" color={content} numberOfLines={2} style={styles.label}>
          {t(`bids.${status}`, { name: request.passengerFirstName })}
        </Text>
        <Text role="timer" variant="bodyStrong" color={content} style={styles.countdown}>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
      <Animated.View
        style={[styles.progress, { backgroundColor: colors[content] }, progressStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
  progress: { height: spacing.xs, transformOrigin: 'left' },
});
