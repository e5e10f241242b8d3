import type { Trip, TripCommand } from '@/core/http/generated/types.gen';
import { splitFare } from '@/core/money/commission';
import type { QueueEntry } from '@/features/sync/domain/queueEntry';

import { applyPingToWait } from './pickupWait';
import { isActionAllowed, isNearPickup } from './tripRules';

function applyTransition(trip: Trip, { action, at, location, reason }: TripCommand): Trip {
  const { timestamps } = trip;
  switch (action) {
    case 'arrive':
      return {
        ...trip,
        state: 'arrived',
        waitStartedAt: location && isNearPickup(trip, location) ? at : undefined,
        timestamps: { ...timestamps, arrived: at },
      };
    case 'start':
      return { ...trip, state: 'in_progress', timestamps: { ...timestamps, started: at } };
    case 'complete':
      return {
        ...trip,
        state: 'completed',
        durationMin: (Date.parse(at) - Date.parse(timestamps.started ?? at)) / 60_000,
        timestamps: { ...timestamps, completed: at },
      };
    case 'cancel':
      return {
        ...trip,
        state: 'cancelled',
        cancelledBy: 'driver',
        cancelReason: reason,
        commissionLkr: 0,
        netLkr: 0,
        timestamps: { ...timestamps, cancelled: at },
      };
  }
}

function removeCancellation(trip: Trip): Trip {
  return {
    ...trip,
    ...splitFare(trip.fareLkr, trip.commissionRate),
    cancelledBy: undefined,
    timestamps: { ...trip.timestamps, cancelled: undefined },
  };
}

/**
 * Applies a command that was given unaware of the passenger's or operator's cancellation. A start
 * before the cancellation reverses it. So does a completion, unless the cancellation came
 * during the ride.
 */
function applyToCancelledTrip(trip: Trip, cancelledAt: string, command: TripCommand): Trip {
  const { action, at } = command;
  const { timestamps } = trip;
  const precedesCancellation = (time: string): boolean =>
    Date.parse(time) < Date.parse(cancelledAt);

  if (action === 'arrive') return { ...trip, timestamps: { arrived: at, ...timestamps } };
  if (action === 'start' && !timestamps.started) {
    return precedesCancellation(at)
      ? applyTransition(removeCancellation(trip), command)
      : { ...trip, timestamps: { ...timestamps, started: at } };
  }
  if (action !== 'complete' || !timestamps.started) return trip;
  const isCancelledDuringRide =
    precedesCancellation(timestamps.started) && !precedesCancellation(at);
  return isCancelledDuringRide ? trip : applyTransition(removeCancellation(trip), command);
}

function applyEntry(trip: Trip, entry: QueueEntry): Trip {
  if (entry.kind === 'pings') {
    return entry.pings.filter((ping) => ping.tripId === trip.id).reduce(applyPingToWait, trip);
  }
  const { command } = entry;
  if (command.tripId !== trip.id) return trip;
  if (trip.timestamps.cancelled && trip.cancelledBy !== 'driver') {
    return applyToCancelledTrip(trip, trip.timestamps.cancelled, command);
  }
  return isActionAllowed(trip, command.action) ? applyTransition(trip, command) : trip;
}

/** Returns the trip as the server will have it once the queue has synced. */
export function applyQueue(confirmedTrip: Trip, entries: QueueEntry[]): Trip {
  return entries.reduce(applyEntry, confirmedTrip);
}
