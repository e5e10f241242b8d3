import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDevice } from '@/core/device/deviceContext';
import { decodePolyline } from '@/core/geo/geometry';
import type { RideRequest } from '@/core/http/generated/types.gen';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { MapCredit } from '@/features/navigation/presentation/MapCredit';
import { useTracking } from '@/features/tracking/application/trackingService';

/** The bottom edge lies under the bid panel and the map's credit. */
const PADDING = { top: 0, right: spacing.sm, bottom: radii.sheet + spacing.lg, left: spacing.sm };
/** A lower map could not show both stops, so it is hidden. */
const MIN_VISIBLE_HEIGHT = 110;
/** On a lower map the vehicle's marker would cover the pickup. */
const MIN_HEIGHT_WITH_VEHICLE = 220;

/** Takes the height that the bid panel leaves. */
export function AlertMap({ request }: { request: RideRequest }): ReactNode {
  const styles = useStyles();
  const { MapView } = useDevice();
  const tracking = useTracking();
  // Following later fixes would keep the camera moving while the driver reads the map.
  const [fix] = useState(() => tracking.store.getState().fix);
  const [height, setHeight] = useState(0);
  const { pickup, dropoff, polyline, isApproximate } = request;
  const route = useMemo(
    () => ({ path: decodePolyline(polyline), isApproximate }),
    [polyline, isApproximate],
  );

  const vehicle =
    fix && height >= MIN_HEIGHT_WITH_VEHICLE
      ? { location: fix, headingDeg: fix.headingDeg ?? 0, isOnDuty: true }
      : undefined;
  const locations = [vehicle?.location ?? pickup, pickup, dropoff, ...route.path];

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.frame, height < MIN_VISIBLE_HEIGHT && styles.hidden]}
    >
      <MapView
        camera={{ mode: 'fit', locations }}
        padding={PADDING}
        vehicle={vehicle}
        route={route}
        pickup={pickup}
        dropoff={dropoff}
      />
      <View style={styles.credit}>
        <MapCredit />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ map }) => ({
  frame: {
    flex: 1,
    minHeight: radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: map.land,
  },
  hidden: { opacity: 0 },
  credit: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + 2 },
}));
