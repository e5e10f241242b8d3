import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';

import { useIsTripUnsynced } from '../application/useIsTripUnsynced';
import { useNetAfterFuel } from '../application/useNetAfterFuel';
import { getTripDistance } from '../domain/earningsReport';
import { ValueRow } from './ValueRow';

interface FareBreakdownProps {
  trip: Trip;
  isCompact?: boolean;
}

export function FareBreakdown({ trip, isCompact = false }: FareBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const isUnsynced = useIsTripUnsynced(trip.id);
  const afterFuelLkr = useNetAfterFuel(trip.netLkr, [getTripDistance(trip)]);

  return (
    <Card style={isCompact && styles.compact}>
      <ValueRow label={t('earnings.gross')} value={formatMoney(trip.fareLkr)} />
      <ValueRow
        label={t('earnings.commissionAtRate', { rate: formatPercent(trip.commissionRate) })}
        value={formatMoney(-trip.commissionLkr)}
      />
      <Divider />
      <View>
        <ValueRow variant="total" label={t('earnings.net')} value={formatMoney(trip.netLkr)} />
        {afterFuelLkr !== null && !isUnsynced && (
          <ValueRow
            variant="note"
            label={t('earnings.afterFuel')}
            value={t('earnings.approximately', { amount: formatMoney(afterFuelLkr) })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.xs, paddingVertical: spacing.sm },
});
