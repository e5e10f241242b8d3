import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { zEarningsRange } from '@/core/http/generated/zod.gen';
import { spacing } from '@/core/theme/theme';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import { useEarnings } from '../application/useEarnings';
import { formatApiDate } from '../domain/period';
import { EarningsList } from './EarningsList';
import { EarningsOverview } from './EarningsOverview';
import { PeriodStepper } from './PeriodStepper';

const paramsSchema = z.object({
  range: zEarningsRange.catch('today'),
  date: z.iso.date().optional().catch(undefined),
});

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const { range, date } = paramsSchema.parse(useLocalSearchParams());
  const earnings = useEarnings(range, date);
  const isEarlierDay = range === 'today' && !earnings.isCurrent;
  const options = zEarningsRange.options.map((value) => ({
    value,
    label: t(`earnings.range.${value === 'today' && isEarlierDay ? 'day' : value}`),
  }));

  return (
    <Screen title={t('earnings.title')} isScrollable={false}>
      <View style={styles.ranges}>
        <SegmentedControl
          label={t('earnings.period')}
          options={options}
          value={range}
          onChange={(value) => router.setParams({ range: value, date: '' })}
        />
        <PeriodStepper
          range={range}
          period={earnings.report.period}
          onChange={(time) => router.setParams({ date: time === null ? '' : formatApiDate(time) })}
        />
      </View>
      {/* The key resets the scroll position and the selected bar. */}
      <EarningsList
        key={range}
        {...earnings}
        header={<EarningsOverview range={range} {...earnings} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: spacing.lg, gap: spacing.xs },
});
