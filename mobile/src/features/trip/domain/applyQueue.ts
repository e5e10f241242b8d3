import type { Location, Trip, TripCommand } from '@/core/http/generated/types.gen';
import { splitFare } from '@/core/money/commission';
import type { QueueEntry } from '@/features/sync/domain/queueEntry';

import { isActionAllowed, isNearPickup } from './tripRules';

function startWaitIfNear(trip: Trip, location: Location | undefined, at: string): Trip {
  if (trip.state !== 'arrived' || trip.waitStartedAt) return trip;
  return location && isNearPickup(trip, location) ? { ...trip, waitStartedAt: at } : trip;
}

/** A start or a completion that precedes the passenger's or operator's cancellation prevails. */
function undoLaterCancellation(trip: Trip, { action, at }: TripCommand): Trip {
  const { cancelled, ...timestamps } = trip.timestamps;
  const isCancelledLater = cancelled !== undefined && Date.parse(at) < Date.parse(cancelled);
  if (!isCancelledLater || trip.cancelledBy === 'driver') return trip;
  if (action !== 'start' && action !== 'complete') return trip;
  const state = timestamps.started ? 'in_progress' : 'arrived';
  const fareSplit = splitFare(trip.fareLkr, trip.commissionRate);
  return { ...trip, ...fareSplit, state, cancelledBy: undefined, timestamps };
}

function applyTransition(trip: Trip, { action, at, location, reason }: TripCommand): Trip {
  const { timestamps } = trip;
  switch (action) {
    case 'arrive':
      return startWaitIfNear(
        { ...trip, state: 'arrived', timestamps: { ...timestamps, arrived: at } },
        location,
        at,
      );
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

function applyEntry(trip: Trip, entry: QueueEntry): Trip {
  if (entry.kind === 'pings') {
    return entry.pings
      .filter((ping) => ping.tripId === trip.id)
      .reduce((result, ping) => startWaitIfNear(result, ping, ping.at), trip);
  }
  const { command } = entry;
  if (command.tripId !== trip.id) return trip;
  const baseTrip = undoLaterCancellation(trip, command);
  return isActionAllowed(baseTrip, command.action) ? applyTransition(baseTrip, command) : trip;
}

/** Returns the trip as the server will have it once the queue has synced. */
export function applyQueue(confirmedTrip: Trip, entries: QueueEntry[]): Trip {
  return entries.reduce(applyEntry, confirmedTrip);
}
