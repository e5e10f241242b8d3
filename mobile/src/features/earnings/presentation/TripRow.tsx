import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import type { EarningsRow } from '../domain/earningsReport';

interface TripRowProps {
  row: EarningsRow;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The list is flat so that rows can be recycled; each draws its own part of the day's card. */
export function TripRow({ row, isFirstOfDay, isLastOfDay }: TripRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const styles = useStyles();
  const isCancelled = row.state === 'cancelled';
  const texts = {
    dropoff: row.dropoffLabel,
    time: formatTime(row.endedAt),
    gross: formatMoney(row.fareLkr),
    commission: formatMoney(row.commissionLkr),
    net: formatMoney(row.netLkr),
  };
  const description = t(isCancelled ? 'earnings.row.cancelled' : 'earnings.row.completed', texts);

  return (
    <View style={[styles.segment, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      {!isFirstOfDay && <View style={styles.divider} />}
      <Touchable
        aria-label={row.isUnsynced ? t('earnings.row.unsynced', { description }) : description}
        onPress={() => router.navigate(`/trips/${row.id}`)}
        style={styles.row}
      >
        <View style={styles.lines}>
          <View style={[styles.line, styles.titleLine]}>
            <Text
              variant="bodyStrong"
              color={isCancelled ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={styles.dropoff}
            >
              {texts.dropoff}
            </Text>
            {isCancelled ? (
              <Badge label={t('earnings.cancelled')} style={styles.cancelledBadge} />
            ) : (
              <Text variant="figureSmall" maxFontSizeMultiplier={1.6}>
                {texts.net}
              </Text>
            )}
          </View>
          <View style={[styles.line, styles.details]}>
            <Text variant="small" color="textSecondary">
              {texts.time}
            </Text>
            {!isCancelled && (
              <Text variant="small" color="textSecondary">
                {t('earnings.row.split', texts)}
              </Text>
            )}
          </View>
          {row.isUnsynced && (
            <Badge
              tone="warning"
              icon="cloud-offline"
              label={t('earnings.unsynced')}
              style={styles.unsyncedBadge}
            />
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  // Equal for a badge and an amount: FlashList ignores a 1 px difference, and rows would overlap.
  titleLine: { minHeight: 26 },
  details: { flexWrap: 'wrap', justifyContent: 'space-between' },
  dropoff: { flex: 1 },
  cancelledBadge: { alignSelf: 'center' },
  unsyncedBadge: { marginTop: spacing.xs },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
