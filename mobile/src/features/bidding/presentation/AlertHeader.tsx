import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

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
      <View style={styles.texts}>
        <TitleLine
          title={t(shouldRing ? `alert.title.${request.vehicleType}` : 'alert.title.opened')}
        />
        <PassengerLine request={request} />
      </View>
      <CountdownRing startedAt={startedAt} endsAt={endsAt} />
    </View>
  );
}

/** "Reconnecting" is drawn over the hidden title, so that it moves no control. */
function TitleLine({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const isReconnecting = useIsReconnecting();

  return (
    <View>
      <Text
        role="heading"
        variant="heading"
        color="onBrand"
        style={isReconnecting && styles.hidden}
      >
        {title}
      </Text>
      <View aria-live="polite" style={styles.overlay}>
        {isReconnecting && (
          <Badge
            tone="warning"
            icon="cloud-offline"
            label={t('common.reconnecting')}
            maxFontScale={DETAIL_TEXT_PROPS.maxFontSizeMultiplier}
          />
        )}
      </View>
    </View>
  );
}

function PassengerLine({ request }: { request: RideRequest }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.passenger}>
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

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
  hidden: { opacity: 0 },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  passenger: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  verification: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
