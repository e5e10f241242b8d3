import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Text } from '@/shared/components/Text';

import type { ActiveBid, BidWrite } from '../domain/biddingState';
import { useRemainingTime } from './useRemainingTime';

const STATUS_COLORS = {
  waiting: 'primary',
  sending: 'textSecondary',
  withdrawing: 'textSecondary',
  checkingBid: 'warning',
  checkingChange: 'warning',
  checkingWithdrawal: 'warning',
  checkingResult: 'warning',
} as const;

function getStatus(write: BidWrite | null, remainingMs: number): keyof typeof STATUS_COLORS {
  // Only the server knows whether the passenger accepted before the deadline.
  if (!write) return remainingMs > 0 ? 'waiting' : 'checkingResult';
  if (!write.body) return write.isSending ? 'withdrawing' : 'checkingWithdrawal';
  if (write.isSending) return 'sending';
  return write.body.replacesBidId ? 'checkingChange' : 'checkingBid';
}

/** The bid's status and the time that the passenger has left. It renders every second. */
export function BidProgress({
  activeBid: { request, write },
}: {
  activeBid: ActiveBid;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatCountdown, formatMoney } = useFormatters();
  const { remainingMs, remainingFraction } = useRemainingTime(
    Date.parse(request.createdAt),
    Date.parse(request.expiresAt),
  );
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  const status = getStatus(write, remainingMs);
  const color = STATUS_COLORS[status];

  return (
    <View style={styles.progress}>
      <View accessible style={styles.row}>
        <Text aria-live="polite" variant="smallStrong" color={color} style={styles.label}>
          {t(`bids.status.${status}`, {
            name: request.passengerFirstName,
            amount: write?.body && formatMoney(write.body.fareLkr),
          })}
        </Text>
        <Text role="timer" variant="smallStrong" color={color} style={styles.countdown}>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, barStyle]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  progress: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { height: spacing.xs, transformOrigin: 'left' },
}));
