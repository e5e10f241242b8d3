import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/core/device/mapView';
import { decodePolyline } from '@/core/geo/geometry';
import type { RideRequest, Route } from '@/core/http/generated/types.gen';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { useVehicleType } from '@/features/account/application/useVehicleType';
import { useRoadClosures } from '@/features/navigation/application/useRoadClosures';
import { usePosition, useTracking } from '@/features/tracking/application/trackingService';
import { MapCredit } from '@/shared/components/MapCredit';
import { MapView } from '@/shared/components/MapView';

import { QueueBadge } from './QueueBadge';

/** Keeps the markers between the badge and the credit. The bottom edge lies under the bid panel. */
const TALL_PADDING = { top: spacing.lg, right: 40, bottom: radii.sheet + spacing.lg, left: 40 };
/** Keeps the markers to the left of the badge and the credit. */
const SHORT_PADDING = { top: 0, right: 140, bottom: radii.sheet + spacing.xs, left: spacing.xxl };
/** The least height at which the driver and the pickup can be told apart. */
const MIN_HEIGHT = 140;
/** Fitting both legs into less height would draw the vehicle over the pickup. */
const MIN_BOTH_LEGS_HEIGHT = 256;

interface AlertMapProps {
  request: RideRequest;
  pickupRoute: Route | undefined;
  canCollapse: boolean;
}

/** Takes the height that the bid panel leaves. */
export function AlertMap(props: AlertMapProps): ReactNode {
  const styles = useStyles();
  const roadClosures = useRoadClosures();
  const [height, setHeight] = useState(0);
  const scene = useMapScene(props, height >= MIN_BOTH_LEGS_HEIGHT);
  const isShown = Math.round(height) >= MIN_HEIGHT;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.frame,
        { minHeight: props.canCollapse ? radii.sheet : MIN_HEIGHT },
        isShown && styles.land,
      ]}
    >
      {isShown && <MapView {...scene} roadClosures={roadClosures} />}
      {isShown && <QueueBadge />}
      {isShown && (
        <View style={styles.credit}>
          <MapCredit />
        </View>
      )}
    </View>
  );
}

/** Reads the position only when a route changes: following each fix would keep the camera moving. */
function useMapScene(
  { request, pickupRoute }: AlertMapProps,
  canFitBothLegs: boolean,
): MapViewProps {
  const tracking = useTracking();
  const hasRecentFix = usePosition(({ getRecentFix }) => getRecentFix() !== null);
  const type = useVehicleType();

  return useMemo(() => {
    const { pickup, dropoff, polyline, isApproximate } = request;
    const fix = hasRecentFix ? tracking.getRecentFix() : null;
    const path = decodePolyline(polyline);
    const pickupLeg = fix
      ? [fix, ...decodePolyline(pickupRoute?.polyline ?? ''), pickup]
      : undefined;
    const tripLocations = canFitBothLegs || !pickupLeg ? [pickup, ...path, dropoff] : [];
    return {
      camera: { mode: 'fit', locations: [...(pickupLeg ?? []), ...tripLocations] },
      padding: canFitBothLegs ? TALL_PADDING : SHORT_PADDING,
      route: { path, isApproximate },
      pickup,
      dropoff,
      pickupLeg,
      vehicle: fix
        ? { type, location: fix, headingDeg: fix.headingDeg ?? 0, isOnDuty: true }
        : undefined,
    };
  }, [request, pickupRoute, canFitBothLegs, hasRecentFix, tracking, type]);
}

const useStyles = createStyleHook(({ map }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  land: { backgroundColor: map.land },
  credit: { position: 'absolute', right: spacing.md, bottom: radii.sheet + 2 },
}));
