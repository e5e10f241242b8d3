import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Bid } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';

import { getBidOutcome } from '../domain/bidOutcome';

export function BidResults({ bids }: { bids: Bid[] }): ReactNode {
  return (
    <Card padding="none">
      {bids.map((bid, index) => (
        <Fragment key={bid.id}>
          {index > 0 && <Divider />}
          <ResultRow bid={bid} />
        </Fragment>
      ))}
    </Card>
  );
}

function ResultRow({ bid }: { bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const outcome = getBidOutcome(bid);
  if (!outcome) return null;

  const { fareLkr, winningFareLkr, dropoffLabel } = bid;
  const hasWon = outcome === 'won';

  return (
    <View accessible style={styles.row}>
      <View style={styles.bid}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {/* The label is erased if the winner deletes their account. */}
          {dropoffLabel || t('alert.leg.dropoff')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('bids.results.fare', { amount: formatMoney(fareLkr) })}
        </Text>
      </View>
      <View style={styles.outcome}>
        <Text
          variant={hasWon ? 'smallStrong' : 'small'}
          color={hasWon ? 'success' : 'textSecondary'}
          align="right"
        >
          {t(`bids.results.${outcome}`)}
        </Text>
        {outcome === 'lost' && winningFareLkr !== undefined && (
          <Text variant="smallStrong" align="right">
            {t('bids.results.winningFare', { amount: formatMoney(winningFareLkr) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  bid: { flex: 1 },
  outcome: { maxWidth: '46%' },
});
