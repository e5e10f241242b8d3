import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a back button and makes the title smaller. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, trailing }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.texts}>
        <Text role="heading" variant={onBack ? 'heading' : 'title'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  withBackButton: { paddingLeft: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
