import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MapCamera } from '@/core/device/mapView';
import { TOWN_CENTER } from '@/core/geo/geometry';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { radii, spacing } from '@/core/theme/theme';
import { useVehicleType } from '@/features/account/application/useVehicleType';
import { useAvailability } from '@/features/availability/application/availabilityService';
import { useRoadClosures } from '@/features/navigation/application/useRoadClosures';
import { useTracking } from '@/features/tracking/application/trackingService';
import { IconButton } from '@/shared/components/IconButton';
import { MapView } from '@/shared/components/MapView';

import { OnlinePulse } from './OnlinePulse';

const ZOOM = 15.5;

/** Fills its parent. `topPadding` is the height that the status bar and the top controls cover. */
export function HomeMap({ topPadding }: { topPadding: number }): ReactNode {
  const { t } = useTranslation();
  const fix = useStore(useTracking().store, (state) => state.accurateFix ?? state.fix);
  const type = useVehicleType();
  const roadClosures = useRoadClosures();
  const isOnDuty = useStore(useAvailability().store, ({ status }) => status === 'online');
  const isReconnecting = useIsReconnecting();
  const isFocused = useIsFocused();
  const [isFollowing, setIsFollowing] = useState(true);

  const padding = { top: topPadding, right: 0, bottom: radii.sheet, left: 0 };
  const camera: MapCamera = isFollowing
    ? { mode: 'follow', center: fix ?? TOWN_CENTER, headingDeg: 0, zoom: ZOOM }
    : { mode: 'free' };
  const isVehicleCentered = isFocused && isFollowing && fix !== null;

  return (
    <>
      <MapView
        camera={camera}
        padding={padding}
        vehicle={
          fix ? { type, location: fix, headingDeg: fix.headingDeg ?? 0, isOnDuty } : undefined
        }
        roadClosures={roadClosures}
        onGesture={() => setIsFollowing(false)}
      />
      {isVehicleCentered && isOnDuty && !isReconnecting && (
        <View style={[styles.paddedArea, padding]}>
          <OnlinePulse />
        </View>
      )}
      {!isFollowing && (
        <View style={styles.recenter}>
          <IconButton
            variant="floating"
            icon="locate"
            label={t('home.recenter')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paddedArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  recenter: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.lg },
});
