import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'muted' | 'brand';
  /** `rows` suits ListRow and RadioRow, which bring their own vertical padding. */
  padding?: 'all' | 'rows' | 'none';
}

export function Card({
  variant = 'outlined',
  padding = 'all',
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], styles[padding], style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  brand: { backgroundColor: colors.brand },
  all: { gap: spacing.md, padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  none: { overflow: 'hidden' },
}));
