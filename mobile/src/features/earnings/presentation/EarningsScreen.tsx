import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zEarningsRange } from '@/core/http/generated/zod.gen';
import { spacing } from '@/core/theme/theme';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import { useEarnings } from '../application/useEarnings';
import { EarningsList } from './EarningsList';
import { EarningsOverview } from './EarningsOverview';

const rangeSchema = zEarningsRange.catch('today');

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const range = rangeSchema.parse(useLocalSearchParams().range);
  const earnings = useEarnings(range);
  const options = zEarningsRange.options.map((value) => ({
    value,
    label: t(`earnings.range.${value}`),
  }));

  return (
    <Screen title={t('earnings.title')} isScrollable={false}>
      <View style={styles.ranges}>
        <SegmentedControl
          label={t('earnings.period')}
          options={options}
          value={range}
          onChange={(value) => router.setParams({ range: value })}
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
  ranges: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
