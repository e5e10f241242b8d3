import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flexShrink: 1 },
});
