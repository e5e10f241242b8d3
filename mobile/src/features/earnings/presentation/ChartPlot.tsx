import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '@/core/theme/createStyleHook';

import type { ChartBar } from '../domain/chartBars';

const PLOT_HEIGHT = 72;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 8;

interface ChartPlotProps {
  bars: ChartBar[];
  selectedBar: ChartBar;
  /** Returns a bar's text for screen readers. They skip bars without trips. */
  describeBar: (bar: ChartBar) => string;
}

export function ChartPlot({ bars, selectedBar, describeBar }: ChartPlotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scaleY = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));
  const maxNetLkr = Math.max(1, ...bars.map(({ netLkr }) => netLkr));

  useEffect(() => {
    scaleY.set(withTiming(1));
  }, [scaleY]);

  function renderBar(bar: ChartBar): ReactNode {
    if (bar.tripCount === 0) return <View style={styles.bar} />;
    const height = Math.max(MIN_BAR_HEIGHT, (bar.netLkr / maxNetLkr) * PLOT_HEIGHT);
    return (
      <View
        accessible
        role="img"
        aria-label={describeBar(bar)}
        style={[
          styles.bar,
          bar === selectedBar ? styles.selectedBar : styles.filledBar,
          { height },
        ]}
      />
    );
  }

  return (
    <Animated.View
      role="list"
      aria-label={t('earnings.chart.label')}
      style={[styles.plot, growthStyle]}
    >
      {bars.map((bar) => (
        <View key={bar.startTime} style={styles.column}>
          {renderBar(bar)}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, transformOrigin: 'bottom' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '74%',
    height: EMPTY_BAR_HEIGHT,
    borderRadius: 5,
    backgroundColor: colors.brandMuted,
  },
  filledBar: { backgroundColor: colors.onBrandSecondary, opacity: 0.55 },
  selectedBar: { backgroundColor: colors.accent },
}));
