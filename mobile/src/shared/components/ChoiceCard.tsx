import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  illustration: ReactNode;
  /** Tiles have the title below the illustration, and share the width of their row. */
  layout?: 'row' | 'tile';
  isSelected: boolean;
  onSelect: () => void;
}

/** A radio button with a picture. */
export function ChoiceCard({
  title,
  subtitle,
  illustration,
  layout = 'row',
  isSelected,
  onSelect,
}: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  const isTile = layout === 'tile';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={isTile && styles.fill}
    >
      <View style={[styles.card, styles[layout], isSelected && styles.selected]}>
        <View aria-hidden>{illustration}</View>
        <View style={!isTile && styles.fill}>
          <Text variant={isTile ? 'bodyStrong' : 'largeStrong'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <View style={isTile && styles.cornerMark}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'outline'}
          />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  // The padding gives way to the thicker selected border, so that the content does not move.
  card: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.md + 1,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md, borderColor: colors.divider },
  tile: { gap: spacing.xs, borderColor: colors.outline },
  selected: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  cornerMark: { position: 'absolute', top: 6, right: 6 },
}));
