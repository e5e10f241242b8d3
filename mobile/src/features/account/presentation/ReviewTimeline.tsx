import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Driver } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { useServerTime } from '@/core/time/useServerTime';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

const STEP_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'time', color: 'primary' },
  failed: { name: 'close-circle', color: 'danger' },
  upcoming: { name: 'ellipse-outline', color: 'outline' },
} as const;

const DAY_CHECK_INTERVAL_MS = 60_000;

export function ReviewTimeline({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading, formatTime } = useFormatters();
  const styles = useStyles();
  const now = useServerTime(DAY_CHECK_INTERVAL_MS);
  const isPending = driver.status === 'pending';
  const isApproved = driver.status === 'approved';
  const decisionState = isApproved ? 'done' : 'failed';

  return (
    <Card style={styles.card}>
      <TimelineStep
        state="done"
        title={t('review.steps.sent')}
        detail={t('format.dateTime', {
          date: formatDayHeading(driver.submittedAt, now),
          time: formatTime(driver.submittedAt),
        })}
      />
      <TimelineStep
        state={isPending ? 'current' : decisionState}
        title={t(isPending ? 'review.steps.review' : 'review.steps.reviewed')}
        detail={`${t(`vehicle.${driver.vehicleType}`)} · ${driver.plate}`}
      />
      <TimelineStep
        isLast
        state={isApproved ? 'done' : 'upcoming'}
        title={t('review.steps.ready')}
      />
    </Card>
  );
}

interface TimelineStepProps {
  state: keyof typeof STEP_ICONS;
  title: string;
  detail?: string;
  isLast?: boolean;
}

function TimelineStep({ state, title, detail, isLast = false }: TimelineStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={t(`review.stepStates.${state}`, { step: title })}
      accessibilityHint={detail}
      style={styles.step}
    >
      <View style={styles.marker}>
        <Icon size={26} {...STEP_ICONS[state]} />
        {!isLast && <View style={[styles.line, state === 'done' && styles.doneLine]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text variant="bodyStrong" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.divider },
  doneLine: { backgroundColor: colors.success },
  texts: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: spacing.md },
}));
