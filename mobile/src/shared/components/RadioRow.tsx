import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/core/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  /** Shows a lock. Give the reason in `subtitle`. */
  isDisabled?: boolean;
  onSelect: () => void;
}

export function RadioRow({
  title,
  subtitle,
  isSelected,
  isDisabled = false,
  onSelect,
}: RadioRowProps): ReactNode {
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onSelect}
      style={styles.row}
    >
      <Icon
        name={isDisabled ? 'lock-closed-outline' : radioIcon}
        size={26}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.texts}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isDisabled ? 'textSecondary' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
