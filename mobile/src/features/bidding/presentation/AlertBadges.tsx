import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';

import { useBidding } from '../application/biddingService';

/** A badge floats over the map, so that it takes no height from the request when it appears. */
export function AlertBadges(): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useBidding().store, (state) => state.queuedRequests.length);

  return (
    <View aria-live="polite" style={styles.badges}>
      {count > 0 && <Badge tone="accent" label={t('alert.queued', { count })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xs,
  },
});
