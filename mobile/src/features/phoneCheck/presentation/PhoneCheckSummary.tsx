import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { usePreference } from '@/features/settings/application/preferencesService';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

export function PhoneCheckSummary({ unmetCount }: { unmetCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReady = unmetCount === 0;
  const readyState = usePreference('lockTestResult') === 'passed' ? 'passing' : 'untested';

  return (
    <Card accessible aria-live="polite" variant="brand" style={styles.card}>
      <View style={[styles.iconCircle, !isReady && styles.failingCircle]}>
        <Icon name={isReady ? 'notifications' : 'notifications-off'} size={28} color="onAccent" />
      </View>
      <View style={styles.texts}>
        <Text variant="heading" color="onBrand">
          {isReady
            ? t(`phoneCheck.${readyState}.title`)
            : t('phoneCheck.failing.title', { count: unmetCount })}
        </Text>
        <Text variant="small" color="onBrandSecondary">
          {isReady ? t(`phoneCheck.${readyState}.message`) : t('phoneCheck.failing.message')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mainAction,
    height: sizes.mainAction,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  failingCircle: { backgroundColor: colors.dangerOnBrand },
  texts: { flex: 1, gap: spacing.xs },
}));
