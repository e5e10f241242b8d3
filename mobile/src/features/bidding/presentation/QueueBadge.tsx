import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';

import { useBidding } from '../application/biddingService';

/** Floats over the map, so that it takes no height from the request when it appears. */
export function QueueBadge(): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useBidding().store, (state) => state.queuedRequests.length);

  return (
    <View aria-live="polite" style={styles.corner}>
      {count > 0 && <Badge tone="accent" label={t('alert.queued', { count })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
