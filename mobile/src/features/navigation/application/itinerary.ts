import type { Stop } from '@/core/http/generated/types.gen';

/** A leg is named after the stop at which it ends. */
export type Leg = 'pickup' | 'dropoff';

/** What navigation needs to know about a trip. */
export interface Itinerary extends Record<Leg, Stop> {
  tripId: string;
  /** Null while the driver waits at the pickup. */
  activeLeg: Leg | null;
}
