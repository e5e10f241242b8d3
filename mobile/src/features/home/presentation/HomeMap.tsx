import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { MapCamera } from '@/core/device/mapView';
import { getDistanceM, TOWN_CENTER } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';
import { radii, spacing } from '@/core/theme/theme';
import { useVehicleType } from '@/features/account/application/useVehicleType';
import { useBidding } from '@/features/bidding/application/biddingService';
import { listAvailableRequests } from '@/features/bidding/domain/biddingState';
import { useRoadClosures } from '@/features/navigation/application/useRoadClosures';
import { useTracking } from '@/features/tracking/application/trackingService';
import { IconButton } from '@/shared/components/IconButton';
import { MapView } from '@/shared/components/MapView';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

import { OnlinePulse } from './OnlinePulse';
import { useDisplayedPhase } from './useDisplayedPhase';

const MAX_ZOOM = 15.5;
/** What the map shows around its centre at `MAX_ZOOM`, above a panel with large text. */
const VISIBLE_RADIUS_M = { shortScreen: 210, tallScreen: 400 };

/** Zooms out until every pickup shows, in half levels so that the scale rarely changes. */
function getZoom(center: Location, pickups: Location[], visibleRadiusM: number): number {
  const radiusM = Math.max(
    visibleRadiusM,
    ...pickups.map((pickup) => getDistanceM(center, pickup)),
  );
  return MAX_ZOOM - Math.ceil(2 * Math.log2(radiusM / visibleRadiusM)) / 2;
}

/** Fills its parent. `topPadding` is the height that the status bar and the top controls cover. */
export function HomeMap({ topPadding }: { topPadding: number }): ReactNode {
  const { t } = useTranslation();
  const fix = useStore(useTracking().store, (state) => state.accurateFix ?? state.fix);
  const type = useVehicleType();
  const roadClosures = useRoadClosures();
  const pickups = useStore(
    useBidding().store,
    useShallow((state) => listAvailableRequests(state).map(({ pickup }) => pickup)),
  );
  const isOnDuty = useDisplayedPhase() === 'online';
  const visibleRadiusM = VISIBLE_RADIUS_M[useIsShortScreen() ? 'shortScreen' : 'tallScreen'];
  const isFocused = useIsFocused();
  const [isFollowing, setIsFollowing] = useState(true);

  const padding = { top: topPadding, right: 0, bottom: radii.sheet, left: 0 };
  const center = fix ?? TOWN_CENTER;
  const camera: MapCamera = isFollowing
    ? { mode: 'follow', center, headingDeg: 0, zoom: getZoom(center, pickups, visibleRadiusM) }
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
        requestPickups={pickups}
        roadClosures={roadClosures}
        onGesture={() => setIsFollowing(false)}
      />
      {isVehicleCentered && isOnDuty && (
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
