import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Text } from '@/shared/components/Text';

export const BANNER_ICON_SIZE = 56;

/** The text is large already, and any larger would leave no room for the map. */
export const BANNER_MAX_FONT_SCALE = 1.1;

const CONTENT_COLORS = {
  brand: 'onBrand',
  pickup: 'onStop',
} satisfies Partial<Record<ColorName, ColorName>>;

interface MapBannerProps {
  icon: ReactNode;
  title: string;
  titleVariant?: 'heading' | 'figureLarge';
  message?: string;
  /** The name of a road or stop, on one line. */
  detail?: string;
  fill?: keyof typeof CONTENT_COLORS;
  actions?: ReactNode;
}

/** The card at the top of the map. */
export function MapBanner({
  icon,
  title,
  titleVariant = 'heading',
  message,
  detail,
  fill = 'brand',
  actions,
}: MapBannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[fill];

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View accessible style={styles.content}>
        {icon}
        <View style={styles.texts}>
          <Text variant={titleVariant} color={color} maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}>
            {title}
          </Text>
          {message !== undefined && (
            <Text
              variant="large"
              color={color}
              numberOfLines={2}
              maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
            >
              {message}
            </Text>
          )}
          {Boolean(detail) && (
            <Text
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  banner: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 100,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
}));
