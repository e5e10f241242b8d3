import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import { useBidding } from '../application/biddingService';
import type { RequestAlert } from '../domain/biddingState';
import { CountdownRing } from './CountdownRing';

const DETAIL_TEXT_PROPS = {
  variant: 'small',
  color: 'onBrandSecondary',
  maxFontSizeMultiplier: 1.15,
  numberOfLines: 1,
} as const;

export function AlertHeader({ alert }: { alert: RequestAlert }): ReactNode {
  const { t } = useTranslation();
  const { request, shouldRing, startedAt, endsAt } = alert;
  const [height, setHeight] = useState(0);
  // A toast about another bid must not cover the countdown.
  useToastTopOffset(height);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.header}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading" color="onBrand" maxFontSizeMultiplier={1.3}>
            {t(shouldRing ? `alert.title.${request.vehicleType}` : 'alert.title.opened')}
          </Text>
          <PassengerLine request={request} />
        </View>
        <CountdownRing startedAt={startedAt} endsAt={endsAt} />
      </View>
      <StatusBadges />
    </View>
  );
}

function PassengerLine({ request }: { request: RideRequest }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.wrappingRow}>
      <Text {...DETAIL_TEXT_PROPS} style={styles.name}>
        {t('alert.passenger', { name: request.passengerFirstName })}
      </Text>
      {request.passengerVerified && (
        <View style={styles.verification}>
          <Icon name="checkmark-circle" size={15} color="successOnBrand" />
          <Text {...DETAIL_TEXT_PROPS}>{t('common.verified')}</Text>
        </View>
      )}
    </View>
  );
}

function StatusBadges(): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useBidding().store, (state) => state.queuedRequests.length);
  const isReconnecting = useIsReconnecting();

  return (
    <View aria-live="polite" style={styles.wrappingRow}>
      {isReconnecting && (
        <Badge
          tone="warning"
          icon="cloud-offline"
          label={t('common.reconnecting')}
          style={styles.badge}
        />
      )}
      {count > 0 && (
        <Badge tone="accent" label={t('alert.queued', { count })} style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  verification: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  badge: { marginTop: spacing.xs },
});
