import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import type { Haptic } from '../haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'accent' | 'success' | 'danger' | 'outline' | 'text';

interface ButtonColors {
  fill?: ColorName;
  content: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryTint', content: 'primary' },
  accent: { fill: 'accent', content: 'onAccent' },
  success: { fill: 'success', content: 'onSuccess' },
  danger: { fill: 'danger', content: 'onDanger' },
  outline: { content: 'text' },
  text: { content: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Replaces the label's colour, as in a destructive `outline` or `text` button. */
  color?: ColorName;
  /** Aligns the lines of a label that wraps. */
  align?: 'left' | 'center';
  icon?: IconName;
  haptic?: Haptic;
  /** 48 dp high instead of 56. A `text` button always is. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled; see `useTapGuard`. */
  isGuarded?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color,
  align = 'center',
  icon,
  haptic,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  isGuarded = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = getButtonColors(variant, isDisabled, color);

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isGuarded}
      haptic={haptic}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.mainAction,
        variant === 'outline' && styles.outline,
        (variant === 'text' || icon) && styles.narrowPadding,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isCompact || !fill ? 'bodyStrong' : 'largeStrong'}
        color={content}
        align={align}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
  color?: ColorName,
): ButtonColors {
  const { fill, content } = VARIANT_COLORS[variant];
  if (isDisabled) return { fill: fill && 'track', content: 'textSecondary' };
  return { fill, content: color ?? content };
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  mainAction: { minHeight: sizes.mainAction },
  outline: { borderWidth: 1, borderColor: colors.outline },
  narrowPadding: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
