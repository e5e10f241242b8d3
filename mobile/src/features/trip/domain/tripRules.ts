import { decodePolyline, getDistanceM } from '@/core/geo/geometry';
import { ApiError } from '@/core/http/apiError';
import type {
  Location,
  Trip,
  TripAction,
  TripCommand,
  TripState,
} from '@/core/http/generated/types.gen';

export const PICKUP_RADIUS_M = 150;
const DROPOFF_RADIUS_M = 300;
export const NO_SHOW_WAIT_MS = 5 * 60_000;

export const ACTIVE_STATES: TripState[] = ['to_pickup', 'arrived', 'in_progress'];

const SOURCE_STATES: Record<TripAction, TripState[]> = {
  arrive: ['to_pickup'],
  start: ['arrived'],
  complete: ['in_progress'],
  cancel: ACTIVE_STATES,
};

export function isTripActive(trip: Trip): boolean {
  return ACTIVE_STATES.includes(trip.state);
}

/** The operator can still complete such a trip. */
export function isCancelledAfterStart({ state, timestamps }: Trip): boolean {
  return state === 'cancelled' && timestamps.started !== undefined;
}

export function isActionAllowed(trip: Trip, action: TripAction): boolean {
  return SOURCE_STATES[action].includes(trip.state);
}

/** A stop is its pin and its nearest point by road, since some lanes are not on the map. */
function getStopDistanceM(location: Location, pin: Location, roadLocation = pin): number {
  return Math.min(getDistanceM(location, pin), getDistanceM(location, roadLocation));
}

export function getPickupDistanceM(trip: Trip, location: Location): number {
  return getStopDistanceM(location, trip.pickup, trip.pickupRoadLocation);
}

export function isNearPickup(trip: Trip, location: Location): boolean {
  return getPickupDistanceM(trip, location) <= PICKUP_RADIUS_M;
}

export function isNearDropoff(trip: Trip, location: Location): boolean {
  const roadLocation = decodePolyline(trip.routePolyline).at(-1);
  return getStopDistanceM(location, trip.dropoff, roadLocation) <= DROPOFF_RADIUS_M;
}

/** Returns `time`, or that of the trip's latest transition if the phone's clock was set back. */
export function clampCommandTime({ timestamps }: Trip, time: number): number {
  const { started, arrived, accepted } = timestamps;
  return Math.max(time, Date.parse(started ?? arrived ?? accepted));
}

/** Returns when a no-show can be reported, or null if the driver is not waiting at the pickup. */
export function getNoShowTime(trip: Trip): number | null {
  if (trip.state !== 'arrived' || !trip.waitStartedAt) return null;
  return Date.parse(trip.waitStartedAt) + NO_SHOW_WAIT_MS;
}

export function checkPickupDistance(trip: Trip, location: Location | undefined): ApiError | null {
  if (!location) {
    return new ApiError(422, { code: 'location_required', message: 'location is missing.' });
  }
  if (isNearPickup(trip, location)) return null;
  const distanceM = Math.round(getDistanceM(location, trip.pickup));
  const message = `location is ${distanceM} m from the pickup.`;
  return new ApiError(422, { code: 'too_far_from_pickup', message, distanceM });
}

function checkNoShowWait(trip: Trip, { at }: TripCommand): ApiError | null {
  const noShowTime = getNoShowTime(trip);
  if (noShowTime !== null && Date.parse(at) >= noShowTime) return null;
  const message = `at=${at} is less than 5 minutes after waitStartedAt.`;
  return new ApiError(422, { code: 'no_show_too_early', message });
}

export function needsPosition({ action, reason }: Pick<TripCommand, 'action' | 'reason'>): boolean {
  return action === 'start' || reason === 'passenger_no_show';
}

/** Returns the error that the server would give, so that the rules also hold without signal. */
export function checkCommand(trip: Trip, command: TripCommand): ApiError | null {
  if (command.action === 'start') return checkPickupDistance(trip, command.location);
  if (command.reason !== 'passenger_no_show') return null;
  return checkPickupDistance(trip, command.location) ?? checkNoShowWait(trip, command);
}
