import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';

export const BANNER_ICON_SIZE = 56;
const MAX_LINE_COUNT = 4;

const CONTENT_COLORS = {
  brand: 'onBrand',
  pickup: 'onStop',
} satisfies Partial<Record<ColorName, ColorName>>;

interface MapBannerProps {
  icon: ReactNode;
  title: string;
  titleVariant?: 'heading' | 'title' | 'figureLarge';
  message?: string;
  /** The name of a road or stop. */
  detail?: string;
  fill?: keyof typeof CONTENT_COLORS;
  actions?: ReactNode;
}

/** The content of the card at the top of the map. */
export function MapBanner({
  icon,
  title,
  titleVariant = 'heading',
  message,
  detail,
  fill = 'brand',
  actions,
}: MapBannerProps): ReactNode {
  const { colors } = useTheme();
  const color = CONTENT_COLORS[fill];

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View accessible style={styles.content}>
        {icon}
        <View style={styles.texts}>
          <Text variant={titleVariant} color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="large" color={color} numberOfLines={MAX_LINE_COUNT}>
              {message}
            </Text>
          )}
          {Boolean(detail) && (
            <Text variant="smallStrong" color={color} numberOfLines={MAX_LINE_COUNT}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/** One of a banner's two actions. */
export function BannerButton({
  isPrimary = false,
  ...props
}: ButtonProps & { isPrimary?: boolean }): ReactNode {
  return (
    <Button
      isCompact
      variant={isPrimary ? 'accent' : 'outline'}
      color={isPrimary ? undefined : 'onBrand'}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 100,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
