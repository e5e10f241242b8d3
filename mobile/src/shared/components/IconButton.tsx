import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { radii } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'floating' | 'success';

const VARIANT_COLORS: Record<IconButtonVariant, { fill?: ColorName; content: ColorName }> = {
  plain: { content: 'text' },
  floating: { fill: 'surfaceRaised', content: 'text' },
  success: { fill: 'successTint', content: 'success' },
};

interface IconButtonProps {
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `floating` is for controls over the map. */
  variant?: IconButtonVariant;
  isDisabled?: boolean;
  /** A short text in place of `icon`. */
  children?: ReactNode;
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  isDisabled = false,
  children,
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        variant === 'floating' && { boxShadow: shadows.floating },
      ]}
    >
      {icon ? <Icon name={icon} size={24} color={isDisabled ? 'divider' : content} /> : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { minWidth: 52, minHeight: 52 },
});
