import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { playHaptic } from '@/shared/haptics';

import { useDayStart } from '../application/useDayStart';
import { findNearestBar, type ChartBar } from '../domain/chartBars';
import { HOUR_MS } from '../domain/period';
import { ChartAxis } from './ChartAxis';
import { ChartPlot } from './ChartPlot';
import { ChartStepper } from './ChartStepper';

type BarTexts = Record<'period' | 'amount' | 'trips', string>;

interface EarningsChartProps {
  range: EarningsRange;
  bars: ChartBar[];
}

/** A tap, a sideways drag or the stepper selects a bar. The latest one is selected at first. */
export function EarningsChart({ range, bars }: EarningsChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney, formatTime } = useFormatters();
  const dayStart = useDayStart();
  const [plotWidth, setPlotWidth] = useState(1);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);

  const selectableBars = bars.filter(({ tripCount }) => tripCount > 0);
  const selectedBar =
    selectableBars.find(({ startTime }) => startTime === selectedTime) ?? selectableBars.at(-1);
  if (!selectedBar) return null;
  const selectedIndex = selectableBars.indexOf(selectedBar);
  const earlierBar = selectableBars[selectedIndex - 1];
  const laterBar = selectableBars[selectedIndex + 1];

  function selectBar(bar: ChartBar | undefined): void {
    if (!bar || bar === selectedBar) return;
    playHaptic('selection');
    setSelectedTime(bar.startTime);
  }

  function handleTouch({ x }: { x: number }): void {
    selectBar(findNearestBar(bars, x / plotWidth));
  }

  function formatBar({ startTime, netLkr, tripCount }: ChartBar): BarTexts {
    const period =
      range === 'today'
        ? t('format.range', { first: formatTime(startTime), last: formatTime(startTime + HOUR_MS) })
        : formatDayHeading(startTime, dayStart);
    const trips = t('earnings.tripCount', { count: tripCount });
    return { period, amount: formatMoney(netLkr), trips };
  }

  // A vertical drag activates neither gesture, so the list still scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-spacing.sm, spacing.sm])
      .failOffsetY([-spacing.sm, spacing.sm])
      .runOnJS(true)
      .onUpdate(handleTouch),
    Gesture.Tap().maxDistance(spacing.sm).runOnJS(true).onStart(handleTouch),
  );
  const { period, amount, trips } = formatBar(selectedBar);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
          <ChartPlot
            bars={bars}
            selectedBar={selectedBar}
            describeBar={(bar) => t('earnings.chart.bar', formatBar(bar))}
          />
          <ChartAxis range={range} bars={bars} />
        </View>
      </GestureDetector>
      <ChartStepper
        title={period}
        value={t('earnings.chart.selection', { amount, trips })}
        onEarlier={earlierBar && (() => selectBar(earlierBar))}
        onLater={laterBar && (() => selectBar(laterBar))}
      />
    </>
  );
}
