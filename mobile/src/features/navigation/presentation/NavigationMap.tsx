import type { ReactNode } from 'react';

import { useVehicleType } from '@/features/account/application/useVehicleType';
import { useLocationFix } from '@/features/tracking/application/trackingService';
import { MapView } from '@/shared/components/MapView';

import type { Itinerary } from '../application/itinerary';
import { useLegState } from '../application/navigationService';
import { useRoadClosures } from '../application/useRoadClosures';
import {
  getMapCamera,
  getMapPadding,
  getMapVehicle,
  getStraightRoute,
  type CameraMode,
  type MapLayout,
} from './mapScene';
import { useRoadRoute } from './useRoadRoute';

interface NavigationMapProps {
  itinerary: Itinerary;
  cameraMode: CameraMode;
  layout: MapLayout;
  onGesture: () => void;
}

export function NavigationMap({
  itinerary,
  cameraMode,
  layout,
  onGesture,
}: NavigationMapProps): ReactNode {
  const fix = useLocationFix();
  const { guidance, hasFetchFailed } = useLegState((state) => state);
  const roadRoute = useRoadRoute(guidance);
  const roadClosures = useRoadClosures();
  const vehicleType = useVehicleType();

  const isToDropoff = itinerary.activeLeg === 'dropoff';
  const destination = isToDropoff ? itinerary.dropoff : itinerary.pickup;
  const vehicle = getMapVehicle(fix, guidance, vehicleType);
  const route = hasFetchFailed && !roadRoute ? getStraightRoute(vehicle, destination) : roadRoute;
  // Without a new route, the driver needs to see the old one to find the way back to it.
  const hasRerouteFailed = guidance?.isOffRoute && hasFetchFailed;
  const mode = hasRerouteFailed && cameraMode === 'follow' ? 'overview' : cameraMode;
  const camera = getMapCamera(mode, { guidance, vehicle, route, destination });

  return (
    <MapView
      camera={camera}
      padding={getMapPadding(camera, layout)}
      vehicle={vehicle}
      route={route}
      pickup={isToDropoff ? undefined : itinerary.pickup}
      dropoff={itinerary.dropoff}
      roadClosures={roadClosures}
      onGesture={onGesture}
    />
  );
}
