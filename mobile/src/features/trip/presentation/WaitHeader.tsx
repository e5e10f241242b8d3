import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { useServerTime } from '@/core/time/useServerTime';
import { Text } from '@/shared/components/Text';

import { NO_SHOW_WAIT_MS } from '../domain/tripRules';

interface WaitHeaderProps {
  passengerName: string;
  waitStartedAt: string;
}

export function WaitHeader({ passengerName, waitStartedAt }: WaitHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const styles = useStyles();
  // Whole seconds, so that the timer and the countdown always add up to the full wait.
  const elapsedMs = Math.floor((useServerTime() - Date.parse(waitStartedAt)) / 1000) * 1000;
  const elapsedTime = formatCountdown(elapsedMs);
  const isOverdue = elapsedMs >= NO_SHOW_WAIT_MS;

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('trip.waiting.title', { name: passengerName })}
        </Text>
        <Text variant="small" color="textSecondary">
          {isOverdue
            ? t('trip.waiting.noShowAvailable')
            : t('trip.waiting.noShowCountdown', {
                time: formatCountdown(NO_SHOW_WAIT_MS - elapsedMs),
              })}
        </Text>
      </View>
      <View
        accessible
        role="timer"
        aria-label={t('trip.waiting.timerLabel', { time: elapsedTime })}
        style={[styles.timer, isOverdue && styles.overdueTimer]}
      >
        <Text variant="figure" color={isOverdue ? 'warning' : 'text'}>
          {elapsedTime}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  timer: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  overdueTimer: { backgroundColor: colors.warningTint },
}));
