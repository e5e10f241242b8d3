import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripTimestamps } from '@/core/http/generated/types.gen';
import { getDayOffset } from '@/core/i18n/colomboTime';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';

import { ValueRow } from './ValueRow';

const EVENT_NAMES = ['accepted', 'arrived', 'started', 'completed', 'cancelled'] as const;

interface TripTimelineProps {
  timestamps: TripTimestamps;
  /** The screen's title names this day, so a time on another day gets its date. */
  endedAt: string;
}

export function TripTimeline({ timestamps, endedAt }: TripTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const styles = useStyles();
  const events = EVENT_NAMES.flatMap((name) => {
    const at = timestamps[name];
    return at === undefined ? [] : [{ name, at }];
  }).sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  return (
    <Card style={styles.card}>
      {events.map(({ name, at }, index) => (
        <View key={name} style={styles.event}>
          <View style={styles.track}>
            <View style={[styles.line, index === 0 && styles.hiddenLine]} />
            {name === 'cancelled' ? (
              <Icon name="close-circle" size={20} color="danger" />
            ) : (
              <Icon name="checkmark-circle" size={20} color="success" />
            )}
            <View style={[styles.line, index === events.length - 1 && styles.hiddenLine]} />
          </View>
          <ValueRow
            variant="note"
            label={t(`tripDetail.event.${name}`)}
            value={getDayOffset(at, endedAt) === 0 ? formatTime(at) : formatDateTime(at)}
            style={styles.texts}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  event: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  hiddenLine: { opacity: 0 },
  texts: { flex: 1, paddingVertical: 6 },
}));
