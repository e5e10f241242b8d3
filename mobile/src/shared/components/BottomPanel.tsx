import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

import { useBottomInset } from '../hooks/useBottomInset';

/**
 * The rounded surface at the bottom of a screen. Render it after a map or brand header, whose last
 * `radii.sheet` dp it overlaps.
 */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;
  return <View style={[styles.panel, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
}));
