import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: { fill: 'track', content: 'textSecondary' },
  info: { fill: 'primaryTint', content: 'primary' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
  danger: { fill: 'dangerTint', content: 'danger' },
  accent: { fill: 'accent', content: 'onAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

/** A larger floating badge would hide the map under it. */
const MAX_FLOATING_SCALE = 1.15;

export type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  /** Larger and with a shadow, for a status over the map. */
  isFloating?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isFloating = false,
  maxFontScale = isFloating ? MAX_FLOATING_SCALE : undefined,
  style,
}: BadgeProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[fill] },
        isFloating && [styles.floating, { boxShadow: shadows.floating }],
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isFloating ? 18 : 14} color={content} />}
      <Text
        variant={isFloating ? 'smallStrong' : 'captionStrong'}
        color={content}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  floating: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});
