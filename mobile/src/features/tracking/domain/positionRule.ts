import type { LocationFix } from '@/core/geo/locationFix';
import type { Location } from '@/core/http/generated/types.gen';

const MAX_ACCURACY_M = 100;
/** A trip command is judged by a fix of at most this age. */
export const MAX_TRUSTED_FIX_AGE_MS = 30_000;
/** No distance is shown from an older fix. */
export const MAX_RECENT_FIX_AGE_MS = 120_000;

/** A receiver without a position can report 0,0. */
export function hasPosition({ lat, lng }: Location): boolean {
  return lat !== 0 || lng !== 0;
}

/** Reports whether a fix or a ping can stand for the driver's position. The server agrees. */
export function isAccurate(fix: Location & { accuracyM?: number }): boolean {
  return hasPosition(fix) && (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** Returns `fix`, or null if it is older than `maxAgeMs`. */
export function limitFixAge(
  fix: LocationFix | null,
  maxAgeMs: number,
  now: number,
): LocationFix | null {
  // A correction of the clock offset can leave the fix in the future.
  return fix && Math.abs(now - fix.at) <= maxAgeMs ? fix : null;
}
