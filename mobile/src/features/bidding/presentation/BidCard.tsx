import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Bid } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { splitFare } from '@/core/money/commission';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { StopList } from '@/shared/components/StopList';
import { Text } from '@/shared/components/Text';

import { useBidding } from '../application/biddingService';
import { useCommissionRate } from '../application/useCommissionRate';
import { useWithdrawBid } from '../application/useWithdrawBid';
import { BidStatusBar } from './BidStatusBar';
import { NetFare } from './NetFare';

interface BidCardProps {
  /** An open bid, or a withdrawn one that can be replaced. */
  bid: Bid;
  isGuarded: boolean;
}

export function BidCard({ bid, isGuarded }: BidCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const bidding = useBidding();
  const request = useStore(bidding.store, (state) => state.requests[bid.requestId]);
  const { netLkr } = splitFare(bid.fareLkr, useCommissionRate());
  const withdrawal = useWithdrawBid();
  if (!request) return null;

  const isWithdrawn = bid.status === 'withdrawn';
  const openStatus = withdrawal.isPending ? 'withdrawing' : 'open';

  return (
    <Card padding="none">
      <BidStatusBar request={request} bidStatus={isWithdrawn ? 'withdrawn' : openStatus} />
      <View style={styles.body}>
        <StopList pickupLabel={request.pickup.label} dropoffLabel={request.dropoff.label} />
        <View style={styles.footer}>
          <View accessible style={styles.amounts}>
            <Text
              variant="figure"
              color={isWithdrawn ? 'textSecondary' : 'text'}
              style={isWithdrawn && styles.withdrawnFare}
            >
              {formatMoney(bid.fareLkr)}
            </Text>
            {!isWithdrawn && <NetFare netLkr={netLkr} />}
          </View>
          {isWithdrawn ? (
            <Button
              isCompact
              label={t('bids.bidAgain')}
              isGuarded={isGuarded}
              style={styles.action}
              onPress={() => bidding.reopenRequest(request)}
            />
          ) : (
            <Button
              isCompact
              variant="outline"
              color="danger"
              label={t('bids.withdraw')}
              aria-label={t('bids.withdrawLabel', { name: request.passengerFirstName })}
              haptic="impact"
              isDisabled={withdrawal.isPending}
              isGuarded={isGuarded}
              style={styles.action}
              onPress={() => withdrawal.mutate(bid.id)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The amounts take the free width, unless large text moves the button to its own row.
  amounts: { flexGrow: 100, alignItems: 'flex-start' },
  action: { flexGrow: 1 },
  withdrawnFare: { textDecorationLine: 'line-through' },
});
