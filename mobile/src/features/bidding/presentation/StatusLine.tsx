import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

interface StatusLineProps {
  tone: 'warning' | 'danger';
  icon: IconName;
  message: string;
}

/** A warning for the alert, where a `Banner` would take too much of the height. */
export function StatusLine({ tone, icon, message }: StatusLineProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];

  return (
    <View accessible aria-live="polite" style={[styles.line, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="smallStrong" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.inner,
  },
  message: { flex: 1 },
});
