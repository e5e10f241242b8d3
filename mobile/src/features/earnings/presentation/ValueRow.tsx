import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { spacing } from '@/core/theme/theme';
import type { TextVariant } from '@/core/theme/typography';
import { Text } from '@/shared/components/Text';

interface TextAppearance {
  variant: TextVariant;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

const VARIANTS = {
  item: { label: { variant: 'body' }, value: { variant: 'bodyStrong' } },
  total: {
    label: { variant: 'bodyStrong' },
    value: { variant: 'figure', color: 'success', maxFontSizeMultiplier: 1.7 },
  },
  note: {
    label: { variant: 'small', color: 'textSecondary' },
    value: { variant: 'smallStrong', color: 'textSecondary' },
  },
  heading: {
    label: { variant: 'smallStrong', color: 'textSecondary' },
    value: { variant: 'smallStrong', color: 'textSecondary' },
  },
} satisfies Record<string, { label: TextAppearance; value: TextAppearance }>;

interface ValueRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

/** `value` moves below `label` when both do not fit on one line. */
export function ValueRow({ label, value, variant = 'item', style }: ValueRowProps): ReactNode {
  return (
    <View
      accessible
      role={variant === 'heading' ? 'heading' : undefined}
      testID="figure"
      style={[styles.row, style]}
    >
      <Text {...VARIANTS[variant].label} style={styles.label}>
        {label}
      </Text>
      <Text {...VARIANTS[variant].value} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1 },
});
