import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';

interface FieldGroupProps {
  /** Set during an upload, whose success would discard a later edit. */
  isDisabled: boolean;
  children: ReactNode;
}

export function FieldGroup({ isDisabled, children }: FieldGroupProps): ReactNode {
  useEffect(() => {
    if (isDisabled) Keyboard.dismiss();
  }, [isDisabled]);

  return <View style={[styles.group, isDisabled && styles.disabled]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
