import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';

interface ChoiceGroupProps {
  /** The group's name for screen readers. */
  label: string;
  children: ReactNode;
}

export function ChoiceGroup({ label, children }: ChoiceGroupProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
