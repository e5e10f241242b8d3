import type { Location } from '@/core/http/generated/types.gen';

/** Returns "lat,lng", the form that GET /route and links to maps apps take. */
export function formatCoordinates({ lat, lng }: Location): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
