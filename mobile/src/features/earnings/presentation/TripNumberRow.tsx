import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

/** The number by which the operator finds a trip, beside the way to call. */
export function TripNumberRow({ tripNumber }: { tripNumber: number }): ReactNode {
  const { t } = useTranslation();
  const callOffice = useCallOffice();
  // Release 1.0.0 stored its trips without a number.
  if (tripNumber === 0) return null;

  return (
    <Card style={styles.row}>
      <View accessible style={styles.number}>
        <Text variant="caption" color="textSecondary">
          {t('tripDetail.number')}
        </Text>
        <Text variant="figureSmall">{String(tripNumber)}</Text>
      </View>
      {callOffice && (
        <Button variant="text" icon="call" label={t('common.callOffice')} onPress={callOffice} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  number: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
