import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';

import { buildChartBars } from '../domain/chartBars';
import type { EarningsReport } from '../domain/earningsReport';
import { BrandFigures } from './BrandFigures';
import { EarningsChart } from './EarningsChart';

interface TotalsCardProps {
  range: EarningsRange;
  report: EarningsReport;
  /** The report lacks the server's figures, so its totals are a lower bound. */
  isPartial: boolean;
}

export function TotalsCard({ range, report, isPartial }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { period, totals, buckets } = report;
  const bars = useMemo(() => buildChartBars(period, buckets), [period, buckets]);
  const amount = formatMoney(totals.netLkr);
  const hasChart = !isPartial && totals.tripCount > 0;

  return (
    <Card variant="brand">
      <View accessible testID="figure" style={styles.net}>
        <View style={styles.captions}>
          <Text variant="small" color="onBrandSecondary">
            {t('earnings.net')}
          </Text>
          <Text variant="small" color="onBrandSecondary">
            {t('earnings.tripCount', { count: totals.tripCount })}
          </Text>
        </View>
        <Text variant="figureLarge" color="onBrand">
          {isPartial ? t('earnings.atLeast', { amount }) : amount}
        </Text>
      </View>
      {hasChart ? <EarningsChart range={range} bars={bars} /> : <Divider color="brandMuted" />}
      <BrandFigures
        figures={[
          { label: t('earnings.gross'), amountLkr: totals.grossLkr },
          { label: t('earnings.commission'), amountLkr: totals.commissionLkr },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  net: { gap: 2 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
