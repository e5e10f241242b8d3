import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { useServerTime } from '@/core/time/useServerTime';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useBidding } from '../application/biddingService';
import { useSubmitBid } from '../application/bidMutations';
import { findById, isAtBidLimit } from '../domain/biddingState';
import { RequestDetails } from './RequestDetails';
import type { RequestRow } from './useBidsLayout';

/** A request that closes while a finger holds the list keeps its card, disabled, until the release. */
export function RequestCard({ row }: { row: RequestRow }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const bidding = useBidding();
  const { id, passengerFirstName: name, suggestedFare } = row.request;
  const isClosed = useStore(bidding.store, (state) => !findById(state.openRequests, id));
  const isLimited = useStore(bidding.store, isAtBidLimit);
  const submission = useSubmitBid(id);
  const isGuarded = useTapGuard(row.layoutKey);
  const amount = formatMoney(suggestedFare.defaultLkr);
  const openProps = { disabled: isGuarded || isClosed, onPress: () => bidding.openRequest(id) };

  return (
    <Card testID="request-card" padding="none" style={isClosed && styles.closed}>
      <Touchable
        {...openProps}
        accessibilityHint={t('bids.nearby.openHint')}
        style={styles.details}
      >
        <RequestDetails {...row} isCompact />
      </Touchable>
      <View style={styles.footer}>
        <Touchable {...openProps} style={styles.deadline}>
          <Icon name="time-outline" size={16} color="textSecondary" />
          <RemainingTime request={row.request} />
        </Touchable>
        <Button
          isCompact
          variant="accent"
          label={t('bids.nearby.bid', { amount })}
          aria-label={t('bids.nearby.bidLabel', { amount, name })}
          haptic="impact"
          isDisabled={isLimited || isClosed}
          isGuarded={isGuarded}
          style={styles.bid}
          onPress={() => submission.mutate(suggestedFare.defaultLkr)}
        />
      </View>
    </Card>
  );
}

function RemainingTime({ request }: { request: RideRequest }): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatCountdown(Date.parse(request.expiresAt) - useServerTime());

  return (
    <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.time}>
      {t('bids.nearby.remaining', { time, name: request.passengerFirstName })}
    </Text>
  );
}

const styles = StyleSheet.create({
  closed: { opacity: 0.5 },
  details: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  // The deadline takes the free width, unless large text moves the button to its own row.
  deadline: {
    flexBasis: 100,
    flexGrow: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  bid: { flexGrow: 1, maxWidth: '100%' },
});
