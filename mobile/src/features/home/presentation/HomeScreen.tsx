import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { radii, spacing } from '@/core/theme/theme';
import { useBidding } from '@/features/bidding/application/biddingService';
import { TodayEarningsPill } from '@/features/earnings/presentation/TodayEarningsPill';
import { SosButton } from '@/features/safety/presentation/SosButton';
import { Badge } from '@/shared/components/Badge';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import { HomeMap } from './HomeMap';
import { HomePanel } from './HomePanel';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isReconnecting = useIsReconnecting();
  const [controlsHeight, setControlsHeight] = useState(0);
  const isFocused = useIsFocused();
  const isAlertOpen = useStore(useBidding().store, ({ alert }) => alert !== null);
  // Neither a toast nor a tall panel may cover the SOS button.
  useToastTopOffset(controlsHeight - insets.top, isFocused && !isAlertOpen);
  const minHeight = controlsHeight + spacing.md + radii.sheet;

  return (
    <View style={styles.screen}>
      <View style={[styles.mapArea, { minHeight }]}>
        <HomeMap topPadding={controlsHeight} />
        <View
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}
        >
          <View style={styles.controlRow}>
            <TodayEarningsPill />
            <SosButton />
          </View>
          {isReconnecting && (
            <Badge isFloating tone="accent" icon="cloud-offline" label={t('common.reconnecting')} />
          )}
        </View>
      </View>
      <HomePanel />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapArea: { flex: 1, overflow: 'hidden' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
