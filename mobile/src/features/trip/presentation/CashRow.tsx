import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

export function CashRow({ fareLkr }: { fareLkr: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Card accessible variant="muted" style={styles.row}>
      <Icon name="cash" color="success" />
      <Text style={styles.label}>{t('trip.collectCash')}</Text>
      <Text variant="figureSmall">{formatMoney(fareLkr)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  label: { flex: 1 },
});
