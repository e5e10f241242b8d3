import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Icon } from '@/shared/components/Icon';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import { useEarnings } from '../application/useEarnings';

/** Today's net over Home's map. It leads to Earnings. */
export function TodayEarningsPill(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const { report, query } = useEarnings('today');
  const { netLkr, tripCount } = report.totals;
  const isUnavailable = query.isLoadingError && tripCount === 0;
  const caption =
    query.data && tripCount > 0
      ? t('earnings.pill.caption', { trips: t('earnings.tripCount', { count: tripCount }) })
      : t('common.today');

  function describeAmount(): string {
    if (query.isPending) return t('common.loading');
    if (isUnavailable) return t('earnings.unavailable');
    const amount = formatMoney(netLkr);
    return query.isLoadingError ? t('earnings.atLeast', { amount }) : amount;
  }

  return (
    <Touchable
      aria-label={t('earnings.pill.label', { amount: describeAmount() })}
      onPress={() =>
        router.navigate({ pathname: '/earnings', params: { range: 'today', date: '' } })
      }
      style={styles.pill}
    >
      <View style={styles.icon}>
        <Icon name={query.isLoadingError ? 'cloud-offline' : 'wallet'} size={20} color="onAccent" />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
        {query.isPending ? (
          <Skeleton width={72} height={20} />
        ) : (
          <Text variant={isUnavailable ? 'smallStrong' : 'figureSmall'} maxFontSizeMultiplier={1.3}>
            {describeAmount()}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { flexShrink: 1 },
}));
