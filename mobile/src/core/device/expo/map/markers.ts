import type { VehicleType } from '@/core/http/generated/types.gen';

import type { MapVehicle } from '../../mapView';

export interface MarkerImage {
  source: number;
  sizeDp: number;
}

/** Every image is square and centred on its location. */
export const MARKERS = {
  pickup: { source: require('@assets/markers/pickup.png'), sizeDp: 36 },
  dropoff: { source: require('@assets/markers/dropoff.png'), sizeDp: 36 },
  closure: { source: require('@assets/markers/closure.png'), sizeDp: 28 },
} satisfies Record<string, MarkerImage>;

const VEHICLE_SOURCES: Record<VehicleType, { onDuty: number; offDuty: number }> = {
  tuk: {
    onDuty: require('@assets/markers/tuk-on-duty.png'),
    offDuty: require('@assets/markers/tuk-off-duty.png'),
  },
  bike: {
    onDuty: require('@assets/markers/bike-on-duty.png'),
    offDuty: require('@assets/markers/bike-off-duty.png'),
  },
};

/** Returns the vehicle seen from above, pointing up. */
export function getVehicleMarker({ type, isOnDuty }: MapVehicle): MarkerImage {
  const { onDuty, offDuty } = VEHICLE_SOURCES[type];
  return { source: isOnDuty ? onDuty : offDuty, sizeDp: 60 };
}
