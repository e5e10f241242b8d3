import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Bid } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { useBidding } from '../application/biddingService';
import { useWithdrawBid } from '../application/useWithdrawBid';
import { listOpenBids } from '../domain/biddingState';

/** Replaces the fare controls until the driver withdraws a bid or one closes. */
export function BidLimitList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openBids = useStore(useBidding().store, useShallow(listOpenBids));

  return (
    <Card padding="none">
      <Text variant="smallStrong" color="warning" maxFontSizeMultiplier={1.3} style={styles.notice}>
        {t('errors.bid_limit_reached')}
      </Text>
      {openBids.map((bid) => (
        <OpenBidRow key={bid.id} bid={bid} />
      ))}
    </Card>
  );
}

function OpenBidRow({ bid }: { bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const request = useStore(useBidding().store, (state) => state.requests[bid.requestId]);
  const withdrawal = useWithdrawBid();
  if (!request) return null;

  const name = request.passengerFirstName;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="smallStrong">
          {t('alert.openBid', { amount: formatMoney(bid.fareLkr), name })}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {request.dropoff.label}
        </Text>
      </View>
      <Button
        variant="text"
        color="danger"
        label={t('bids.withdraw')}
        aria-label={t('bids.withdrawLabel', { name })}
        haptic="impact"
        isLoading={withdrawal.isPending}
        onPress={() => withdrawal.mutate(bid.id)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
}));
