import { Platform } from 'react-native';

import { formatCoordinates } from '@/core/geo/formatCoordinates';
import type { Location } from '@/core/http/generated/types.gen';

/** Returns the URL that opens `destination` in the phone's maps app. */
export function createMapsUrl(destination: Location): string {
  const coordinates = formatCoordinates(destination);
  return Platform.OS === 'ios'
    ? `maps://?daddr=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`;
}
