import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '@/core/device/deviceContext';
import type { MapCamera, MapRoute, MapVehicle, MapViewProps } from '@/core/device/mapView';
import { decodePolyline } from '@/core/geo/geometry';
import type { RideRequest } from '@/core/http/generated/types.gen';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { useVehicleType } from '@/features/account/application/useVehicleType';
import { useTracking } from '@/features/tracking/application/trackingService';
import { MapCredit } from '@/shared/components/MapCredit';

/** The bottom edge lies under the bid panel. */
const PADDING = { top: 0, right: spacing.sm, bottom: radii.sheet, left: spacing.sm };
/** Keeps the stops above the map's credit. */
const FIT_PADDING = { ...PADDING, bottom: radii.sheet + spacing.lg };
const PICKUP_ZOOM = 14;

/** Below each height, that marker would be clipped or would cover another. */
const MIN_HEIGHTS = { pickup: 68, dropoff: 110, vehicle: 220 };

/** Takes the height that the bid panel leaves, and shows as many markers as fit. */
export function AlertMap({ request }: { request: RideRequest }): ReactNode {
  const styles = useStyles();
  const { MapView } = useDevice();
  const tracking = useTracking();
  const hasFix = useStore(tracking.store, (state) => state.fix !== null);
  // Following later fixes would keep the camera moving while the driver reads the map.
  const fix = useMemo(() => (hasFix ? tracking.store.getState().fix : null), [hasFix, tracking]);
  const type = useVehicleType();
  const vehicle = fix
    ? { type, location: fix, headingDeg: fix.headingDeg ?? 0, isOnDuty: true }
    : undefined;
  const [height, setHeight] = useState(0);
  const { polyline, isApproximate } = request;
  const route = useMemo(
    () => ({ path: decodePolyline(polyline), isApproximate }),
    [polyline, isApproximate],
  );
  const mapProps =
    height < MIN_HEIGHTS.pickup ? null : getMapProps(request, route, vehicle, height);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.frame, mapProps && styles.land]}
    >
      {mapProps && <MapView {...mapProps} />}
      {mapProps && (
        <View style={styles.credit}>
          <MapCredit />
        </View>
      )}
    </View>
  );
}

function getMapProps(
  { pickup, dropoff }: RideRequest,
  route: MapRoute,
  currentVehicle: MapVehicle | undefined,
  height: number,
): MapViewProps {
  if (height < MIN_HEIGHTS.dropoff) {
    const camera: MapCamera = { mode: 'follow', center: pickup, headingDeg: 0, zoom: PICKUP_ZOOM };
    return { camera, padding: PADDING, route, pickup };
  }
  const vehicle = height >= MIN_HEIGHTS.vehicle ? currentVehicle : undefined;
  const locations = [vehicle?.location ?? pickup, pickup, dropoff, ...route.path];
  return {
    camera: { mode: 'fit', locations },
    padding: FIT_PADDING,
    route,
    pickup,
    dropoff,
    vehicle,
  };
}

const useStyles = createStyleHook(({ map }) => ({
  frame: {
    flex: 1,
    minHeight: radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  land: { backgroundColor: map.land },
  credit: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + 2 },
}));
