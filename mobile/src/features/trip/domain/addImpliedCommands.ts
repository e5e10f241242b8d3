import type { Trip, TripCommand } from '@/core/http/generated/types.gen';

import { ACTIVE_STATES } from './tripRules';

/** The action that leaves each of `ACTIVE_STATES`. */
const ACTIONS = ['arrive', 'start', 'complete'] as const;

/**
 * Returns the queued `commands` of an active trip, with each arrival or start that a later command
 * implies. An added command has the pickup's location and the time of the step before it.
 */
export function addImpliedCommands(trip: Trip, commands: TripCommand[]): TripCommand[] {
  const { id: tripId, state, pickup, timestamps } = trip;
  const remainingActions = ACTIONS.slice(ACTIVE_STATES.indexOf(state));
  const location = { lat: pickup.lat, lng: pickup.lng };
  const allCommands: TripCommand[] = [];
  for (const command of commands) {
    const index = remainingActions.findIndex((action) => action === command.action);
    for (const action of remainingActions.slice(allCommands.length, Math.max(index, 0))) {
      const at = allCommands.at(-1)?.at ?? timestamps.arrived ?? timestamps.accepted;
      allCommands.push({ tripId, action, at, location });
    }
    allCommands.push(command);
  }
  return allCommands;
}
