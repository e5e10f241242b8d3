import type { MapVehicle } from '../../mapView';

export interface MarkerImage {
  source: number;
  sizeDp: number;
}

/** Every image is square and centred on its location. The vehicle points up. */
export const MARKERS = {
  vehicleOnDuty: { source: require('@assets/markers/vehicle-on-duty.png'), sizeDp: 52 },
  vehicleOffDuty: { source: require('@assets/markers/vehicle-off-duty.png'), sizeDp: 52 },
  pickup: { source: require('@assets/markers/pickup.png'), sizeDp: 36 },
  dropoff: { source: require('@assets/markers/dropoff.png'), sizeDp: 36 },
  closure: { source: require('@assets/markers/closure.png'), sizeDp: 28 },
} satisfies Record<string, MarkerImage>;

export function getVehicleMarker({ isOnDuty }: MapVehicle): MarkerImage {
  return isOnDuty ? MARKERS.vehicleOnDuty : MARKERS.vehicleOffDuty;
}
