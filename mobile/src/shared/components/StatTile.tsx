import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/core/theme/theme';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  /** `muted` suits a sheet, and `outlined` the screen's background. */
  variant?: 'muted' | 'outlined';
}

/** Tiles in one row share its width equally. */
export function StatTile({ label, value, variant = 'muted' }: StatTileProps): ReactNode {
  return (
    <Card accessible variant={variant} style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="figureSmall">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingRight: spacing.xs },
});
