import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

interface SegmentBarProps extends ViewProps {
  filledCount: number;
  segmentCount: number;
  color: ColorName;
}

export function SegmentBar({
  filledCount,
  segmentCount,
  color,
  ...viewProps
}: SegmentBarProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.bar} {...viewProps}>
      {Array.from({ length: segmentCount }, (_, index) => {
        const backgroundColor = index < filledCount ? colors[color] : colors.divider;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
