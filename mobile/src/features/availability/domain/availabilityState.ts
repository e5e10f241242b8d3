import type { OnlineRequirement } from './onlineRequirements';

/** Why the driver is offline without having chosen it. */
export type OfflineCause =
  | { kind: 'requirement_unmet'; requirement: OnlineRequirement }
  | { kind: 'no_fix' }
  | { kind: 'call_failed'; error: unknown }
  | { kind: 'connection_lost' }
  /** The server gave no reason, as after the restoration of a backup. */
  | { kind: 'unexplained' };

export type AvailabilityStatus = 'offline' | 'going_online' | 'online';

/** A phase is what Home tells the driver. Its status decides tracking and alerts. */
export const PHASE_STATUSES = {
  offline: 'offline',
  /** The driver chose to go offline, and the server has not confirmed it. */
  going_offline: 'offline',
  locating: 'going_online',
  /** POST /online is in flight. */
  sending: 'going_online',
  /** POST /online got no response, and the next snapshot tells whether it arrived. */
  checking: 'going_online',
  online: 'online',
  /** The server has been unreachable for longer than it keeps a driver online. */
  no_signal: 'online',
  /** The server set the driver offline in an outage, and the app is undoing that. */
  resuming: 'online',
} as const satisfies Record<string, AvailabilityStatus>;

export type AvailabilityPhase = keyof typeof PHASE_STATUSES;

export interface AvailabilityState {
  status: AvailabilityStatus;
  phase: AvailabilityPhase;
  offlineCause: OfflineCause | null;
}
