import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { useBidding } from '../application/biddingService';
import { useWithdrawBid } from '../application/bidMutations';
import { getActiveFareLkr, type ActiveBid } from '../domain/biddingState';

/** Replaces the fare controls until the driver withdraws a bid or one closes. */
export function BidLimitList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeBids = useStore(useBidding().store, (state) => state.activeBids);

  return (
    <Card padding="none">
      <Text variant="smallStrong" color="warning" style={styles.notice}>
        {t('errors.bid_limit_reached')}
      </Text>
      {activeBids.map((activeBid) => (
        <ActiveBidRow key={activeBid.request.id} activeBid={activeBid} />
      ))}
    </Card>
  );
}

function ActiveBidRow({ activeBid }: { activeBid: ActiveBid }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const withdrawal = useWithdrawBid();
  const { request, openBid, write } = activeBid;
  const name = request.passengerFirstName;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="smallStrong">
          {t('alert.openBid', { amount: formatMoney(getActiveFareLkr(activeBid)), name })}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {request.dropoff.label}
        </Text>
      </View>
      <Button
        variant="text"
        label={t('bids.withdraw')}
        aria-label={t('bids.withdrawLabel', { name })}
        haptic="impact"
        isLoading={write !== null}
        onPress={() => openBid && withdrawal.mutate(openBid.id)}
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
