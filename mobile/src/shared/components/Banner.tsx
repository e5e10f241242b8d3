import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { Button, type ButtonProps } from './Button';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { fill: 'primaryTint', content: 'primary', defaultIcon: 'information-circle' },
  success: { fill: 'successTint', content: 'success', defaultIcon: 'checkmark-circle' },
  warning: { fill: 'warningTint', content: 'warning', defaultIcon: 'warning' },
  danger: { fill: 'dangerTint', content: 'danger', defaultIcon: 'alert-circle' },
} satisfies Record<string, { fill: ColorName; content: ColorName; defaultIcon: IconName }>;

interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content, defaultIcon } = TONES[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <FirstLineSlot variant={title === undefined ? 'small' : 'bodyStrong'}>
        <Icon name={icon ?? defaultIcon} color={content} />
      </FirstLineSlot>
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={content}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="small">{message}</Text>}
        {action && <Button variant="text" align="left" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  // The margins cancel the button's padding, so that its label aligns with the message.
  action: {
    alignSelf: 'flex-start',
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
