import type { Camera, LatLng } from 'react-native-maps';

import type { Location } from '@/core/http/generated/types.gen';

import { getMetersPerDp, type Viewport } from './viewport';

/** The time between fixes. The iOS marker truncates a duration to whole seconds. */
export const FIX_ANIMATION_MS = 1000;

/** Half of MapKit's vertical field of view, which Apple does not document; about 15 degrees. */
const HALF_FIELD_OF_VIEW_RAD = Math.PI / 12;

export function toLatLng({ lat, lng }: Location): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function toNativeCamera({ center, zoom, headingDeg }: Viewport, heightDp: number): Camera {
  const halfHeightM = (getMetersPerDp(zoom) * heightDp) / 2;
  return {
    center: toLatLng(center),
    heading: headingDeg,
    pitch: 0,
    zoom,
    altitude: halfHeightM / Math.tan(HALF_FIELD_OF_VIEW_RAD),
  };
}
