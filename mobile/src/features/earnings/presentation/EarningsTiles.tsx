import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import { useCommissionBalance } from '../application/useCommissionBalance';
import { useNetAfterFuel } from '../application/useNetAfterFuel';
import type { EarningsReport } from '../domain/earningsReport';

interface EarningsTilesProps {
  report: EarningsReport;
  /** Under an earlier period, the present balance would read as that period's. */
  isCurrent: boolean;
}

/** The after-fuel estimate and the commission balance, each leading to its screen. */
export function EarningsTiles({ report, isCurrent }: EarningsTilesProps): ReactNode {
  const { distances, rows } = report;
  const hasDriven = distances.some(({ drivenKm }) => drivenKm > 0);
  const isDistanceKnown = !rows.some((row) => row.isUnsynced);
  return (
    <View style={styles.tiles}>
      {hasDriven && isDistanceKnown && <FuelTile report={report} />}
      {isCurrent && <CommissionTile />}
    </View>
  );
}

function FuelTile({ report }: { report: EarningsReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const afterFuelLkr = useNetAfterFuel(report.totals.netLkr, report.distances);

  return (
    <Tile label={t('earnings.afterFuel')} onPress={() => router.navigate('/settings/fuel')}>
      <Text variant="bodyStrong" color={afterFuelLkr === null ? 'primary' : 'text'}>
        {afterFuelLkr === null
          ? t('earnings.addFuelCost')
          : t('earnings.approximately', { amount: formatMoney(afterFuelLkr) })}
      </Text>
    </Tile>
  );
}

function CommissionTile(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { balance, query } = useCommissionBalance();
  if (balance?.commissionLkr === 0 && balance.paidLkr === 0) return null;
  const isInCredit = balance !== undefined && balance.balanceLkr < 0;

  return (
    <Tile
      label={t(isInCredit ? 'commission.credit' : 'commission.owed')}
      onPress={() => router.navigate('/commission')}
    >
      {query.isPending ? (
        <Skeleton height={22} width={72} />
      ) : (
        <Text variant="bodyStrong" color={balance ? 'text' : 'textSecondary'}>
          {balance ? formatMoney(Math.abs(balance.balanceLkr)) : t('earnings.unavailable')}
        </Text>
      )}
    </Tile>
  );
}

interface TileProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ label, onPress, children }: TileProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          {children}
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '46%' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.sm + 2,
    paddingRight: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
