import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { spacing } from '@/core/theme/theme';

import { FirstLineSlot } from './FirstLineSlot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Details below `message`. */
  children?: ReactNode;
}

/** One point of an explanation. */
export function InfoRow({
  icon,
  iconColor = 'primary',
  title,
  message,
  children,
}: InfoRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <FirstLineSlot variant="bodyStrong">
        <Icon name={icon} color={iconColor} />
      </FirstLineSlot>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
