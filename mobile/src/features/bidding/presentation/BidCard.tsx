import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useSubmitBid, useWithdrawBid } from '../application/bidMutations';
import { getActiveFareLkr } from '../domain/biddingState';
import { BidProgress } from './BidProgress';
import { ChangePriceSheet } from './ChangePriceSheet';
import type { BidRow } from './useBidsLayout';

export function BidCard({ row }: { row: BidRow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { request, openBid, write, layoutKey } = row;
  const submission = useSubmitBid(request.id);
  const withdrawal = useWithdrawBid();
  const isGuarded = useTapGuard(layoutKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUnconfirmed = write?.isSending === false;
  const name = request.passengerFirstName;
  const buttonProps = { isCompact: true, isGuarded, isDisabled: write?.isSending };

  function withdrawBid(): void {
    if (openBid) withdrawal.mutate(openBid.id);
  }

  function repeatWrite(): void {
    if (write?.body) submission.mutate(write.body.fareLkr);
    else withdrawBid();
  }

  function changePrice(fareLkr: number): void {
    setIsSheetOpen(false);
    submission.mutate(fareLkr);
  }

  return (
    <Card testID="bid-card" style={[styles.card, isUnconfirmed && styles.unconfirmed]}>
      <View accessible style={styles.summary}>
        <View style={styles.stops}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {request.pickup.label}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {t('bids.destination', { dropoff: request.dropoff.label })}
          </Text>
        </View>
        <Text variant="figure">{formatMoney(getActiveFareLkr(row))}</Text>
      </View>
      <BidProgress activeBid={row} />
      {isUnconfirmed ? (
        <Button
          {...buttonProps}
          variant="outline"
          label={t('common.retry')}
          onPress={repeatWrite}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            {...buttonProps}
            variant="text"
            color="textSecondary"
            label={t('bids.withdraw')}
            aria-label={t('bids.withdrawLabel', { name })}
            haptic="impact"
            style={styles.withdraw}
            onPress={withdrawBid}
          />
          <Button
            {...buttonProps}
            variant="tonal"
            label={t('bids.change.action')}
            aria-label={t('bids.change.actionLabel', { name })}
            style={styles.changePrice}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && openBid && (
        <ChangePriceSheet
          request={request}
          currentFareLkr={openBid.fareLkr}
          onSubmit={changePrice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderWidth: 2, borderColor: colors.primary },
  unconfirmed: { borderColor: colors.warning },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The row wraps between the two names before it wraps inside one.
  stops: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  withdraw: { flexGrow: 1 },
  changePrice: { flexGrow: 2, paddingHorizontal: spacing.sm },
}));
