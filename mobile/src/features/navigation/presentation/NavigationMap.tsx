import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useVehicleType } from '@/features/account/application/useVehicleType';
import { useTracking } from '@/features/tracking/application/trackingService';
import { MapView } from '@/shared/components/MapView';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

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
  const fix = useStore(useTracking().store, (state) => state.accurateFix ?? state.fix);
  const { guidance, roadEnd, hasFetchFailed, hasNoWayRound } = useLegState((state) => state);
  const roadRoute = useRoadRoute(guidance);
  const roadClosures = useRoadClosures();
  const vehicleType = useVehicleType();
  const isShortScreen = useIsShortScreen();

  const isToDropoff = itinerary.activeLeg === 'dropoff';
  const destination = isToDropoff ? itinerary.dropoff : itinerary.pickup;
  const vehicle = getMapVehicle(fix, guidance, vehicleType);
  const isStraightLineShown = hasFetchFailed && !roadRoute && !hasNoWayRound;
  const route = isStraightLineShown ? getStraightRoute(vehicle, destination) : roadRoute;
  // Without a new route, the driver needs to see the old one to find the way back to it.
  const hasRerouteFailed = guidance?.isOffRoute && hasFetchFailed;
  const mode = hasRerouteFailed && cameraMode === 'follow' ? 'overview' : cameraMode;
  const camera = getMapCamera(mode, { guidance, vehicle, route, destination, isShortScreen });
  // The dotted line spans what no road is known for: the last metres, or the way from off the route.
  const dottedStart = hasRerouteFailed ? guidance.location : roadEnd;
  const { lat, lng } = destination;
  const dottedLeg = useMemo(
    () => (dottedStart ? [dottedStart, { lat, lng }] : undefined),
    [dottedStart, lat, lng],
  );

  return (
    <MapView
      camera={camera}
      padding={getMapPadding(camera, layout, guidance?.uTurn.phase === 'due')}
      vehicle={vehicle}
      route={route}
      pickup={isToDropoff ? undefined : itinerary.pickup}
      dropoff={itinerary.dropoff}
      pickupLeg={isToDropoff ? undefined : dottedLeg}
      dropoffLeg={isToDropoff ? dottedLeg : undefined}
      roadClosures={roadClosures}
      onGesture={onGesture}
    />
  );
}
