import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import { useBidding } from '../application/biddingService';
import type { RequestAlert } from '../domain/biddingState';
import { CountdownRing } from './CountdownRing';

export function AlertHeader({ alert }: { alert: RequestAlert }): ReactNode {
  const { t } = useTranslation();
  const queuedCount = useStore(useBidding().store, (state) => state.queuedRequests.length);
  const hasQueue = queuedCount > 0;
  const [height, setHeight] = useState(0);
  // A toast about another bid must not cover the countdown.
  useToastTopOffset(height);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.header}
    >
      <View style={styles.texts}>
        <Text role="heading" variant="heading" color="onBrand" maxFontSizeMultiplier={1.3}>
          {t(`alert.title.${alert.request.vehicleType}`)}
        </Text>
        <Text
          aria-live="polite"
          variant={hasQueue ? 'smallStrong' : 'small'}
          color={hasQueue ? 'accent' : 'onBrandSecondary'}
          maxFontSizeMultiplier={1.1}
        >
          {hasQueue ? t('alert.queued', { count: queuedCount }) : t('alert.subtitle')}
        </Text>
      </View>
      <CountdownRing startedAt={alert.startedAt} endsAt={alert.endsAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
});
