import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { usePreference } from '@/features/settings/application/preferencesService';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

const STATUS_MARKS = {
  failing: { icon: 'notifications-off', fill: 'dangerOnBrand' },
  untested: { icon: 'notifications', fill: 'accent' },
  passing: { icon: 'checkmark-sharp', fill: 'successOnBrand' },
} as const;

export function PhoneCheckSummary({ unmetCount }: { unmetCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const readyStatus = usePreference('lockTestResult') === 'passed' ? 'passing' : 'untested';
  const status = unmetCount > 0 ? 'failing' : readyStatus;
  const { icon, fill } = STATUS_MARKS[status];

  return (
    <Card accessible aria-live="polite" variant="brand" style={styles.card}>
      <View style={styles.heading}>
        <View style={[styles.mark, { backgroundColor: colors[fill] }]}>
          <Icon name={icon} color="onAccent" />
        </View>
        <Text variant="heading" color="onBrand" style={styles.title}>
          {t(`phoneCheck.${status}.title`, { count: unmetCount })}
        </Text>
      </View>
      <Text variant="small" color="onBrandSecondary">
        {t(`phoneCheck.${status}.message`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
  },
  title: { flex: 1 },
});
