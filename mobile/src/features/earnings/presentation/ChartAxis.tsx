import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { Text } from '@/shared/components/Text';

import type { ChartBar } from '../domain/chartBars';

const LABELLED_HOURS = [4, 12, 20];
const LABELLED_DAYS = [1, 8, 15, 22, 29];
const LABEL_WIDTH = 96;

interface ChartAxisProps {
  range: EarningsRange;
  bars: ChartBar[];
}

/** Screen readers skip it, since each bar's label names its time. */
export function ChartAxis({ range, bars }: ChartAxisProps): ReactNode {
  const { formatTime, formatWeekdayInitial } = useFormatters();

  function getLabel({ startTime }: ChartBar, index: number): string | null {
    switch (range) {
      case 'today':
        return LABELLED_HOURS.includes(index) ? formatTime(startTime) : null;
      case 'week':
        return formatWeekdayInitial(startTime);
      case 'month':
        return LABELLED_DAYS.includes(index + 1) ? String(index + 1) : null;
    }
  }

  return (
    <View aria-hidden style={styles.axis}>
      {bars.map((bar, index) => {
        const label = getLabel(bar, index);
        if (label === null) return null;
        return (
          <Text
            key={bar.startTime}
            variant="caption"
            color="onBrandSecondary"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[styles.label, { left: `${((index + 0.5) / bars.length) * 100}%` }]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22 },
  label: { position: 'absolute', top: 4, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
