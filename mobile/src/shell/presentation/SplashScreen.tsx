import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Wordmark } from '@/shared/components/Wordmark';
import { HillsIllustration } from '@/shared/illustrations/HillsIllustration';

export function SplashScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.content}>
        <Wordmark align="center" />
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      </View>
      <HillsIllustration />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    marginTop: 2 * spacing.xxl,
    padding: spacing.lg,
  },
}));
