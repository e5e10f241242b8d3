import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera, MapRoute } from '@/core/device/mapView';
import { decodePolyline } from '@/core/geo/geometry';
import type { Trip } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { MapCredit } from '@/shared/components/MapCredit';
import { MapView } from '@/shared/components/MapView';
import { StopList } from '@/shared/components/StopList';

import { useIsTripUnsynced } from '../application/useIsTripUnsynced';

const MAP_HEIGHT = 188;
/** The bottom padding keeps the markers above the credit. */
const MAP_PADDING = { top: 0, right: 0, bottom: 20, left: 0 };

function buildMapScene(
  { routePolyline, pickup, dropoff }: Trip,
  isUnsynced: boolean,
): {
  camera: MapCamera;
  route: MapRoute;
} {
  const recordedPath = decodePolyline(routePolyline);
  // The server stores a straight line when it has neither a track nor a road route.
  const isApproximate = recordedPath.length <= 2;
  const path = isApproximate ? [pickup, dropoff] : recordedPath;
  return {
    camera: { mode: 'fit', locations: [pickup, ...path, dropoff] },
    route: { path, isApproximate: isApproximate || isUnsynced },
  };
}

export function TripRouteCard({ trip }: { trip: Trip }): ReactNode {
  const isUnsynced = useIsTripUnsynced(trip.id);
  const scene = useMemo(() => buildMapScene(trip, isUnsynced), [trip, isUnsynced]);

  return (
    <Card padding="none">
      <View style={styles.map}>
        <MapView {...scene} padding={MAP_PADDING} pickup={trip.pickup} dropoff={trip.dropoff} />
        <View style={styles.credit}>
          <MapCredit />
        </View>
      </View>
      <StopList
        pickupLabel={trip.pickup.label}
        dropoffLabel={trip.dropoff.label}
        style={styles.stops}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  credit: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  stops: { padding: spacing.lg },
});
