import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

interface PanelLinkProps {
  color: 'primary' | 'warning';
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

/** A notice in Home's panel that opens another screen. */
export function PanelLink({ color, icon, title, message, onPress }: PanelLinkProps): ReactNode {
  const backgroundColor = useTheme().colors[`${color}Tint`];

  return (
    <Touchable onPress={onPress} style={[styles.link, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        <Text variant="small">{message}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
