import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDevice } from '@/core/device/deviceContext';
import { decodePolyline } from '@/core/geo/geometry';
import type { RideRequest } from '@/core/http/generated/types.gen';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { MapCredit } from '@/features/navigation/presentation/MapCredit';

const PADDING = { top: 0, right: 0, bottom: radii.sheet, left: 0 };
/** A lower map could not show both stops, so it is hidden. */
const MIN_VISIBLE_HEIGHT = 64 + PADDING.bottom;

/** Takes the height that the bid panel leaves. */
export function AlertMap({ request }: { request: RideRequest }): ReactNode {
  const styles = useStyles();
  const { MapView } = useDevice();
  const [isHidden, setIsHidden] = useState(false);
  const { pickup, dropoff, polyline, isApproximate } = request;
  const route = useMemo(
    () => ({ path: decodePolyline(polyline), isApproximate }),
    [polyline, isApproximate],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setIsHidden(nativeEvent.layout.height < MIN_VISIBLE_HEIGHT)}
      style={[styles.frame, isHidden && styles.hidden]}
    >
      <MapView
        camera={{ mode: 'fit', locations: [pickup, dropoff, ...route.path] }}
        padding={PADDING}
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
    minHeight: PADDING.bottom,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: map.land,
  },
  hidden: { opacity: 0 },
  credit: { position: 'absolute', right: spacing.lg, bottom: PADDING.bottom + spacing.xs },
}));
