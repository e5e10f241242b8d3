import type { Location } from '@/core/http/generated/types.gen';

/** One reading of the phone's location provider. */
export interface LocationFix extends Location {
  /** Milliseconds since the epoch. */
  at: number;
  accuracyM: number;
  speedMps: number;
  /** Degrees clockwise from north, or null when the provider has no course. */
  headingDeg: number | null;
  isMocked: boolean;
}
