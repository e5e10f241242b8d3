import type { Ping, TripCommand } from '@/core/http/generated/types.gen';

/** Keeps an upload under 8 kB, which a 2G uplink of 10 kbit/s sends within the request timeout. */
const MAX_PINGS_PER_ENTRY = 40;

export type QueueItem =
  { kind: 'pings'; pings: Ping[] } | { kind: 'command'; command: TripCommand };

/** One storage row and one upload. Entries are sent in the order of `sequence`. */
export type QueueEntry = QueueItem & { sequence: number };

function appendItem(entries: QueueEntry[], item: QueueItem): QueueEntry[] {
  const lastSequence = entries.at(-1)?.sequence ?? 0;
  return [...entries, { ...item, sequence: lastSequence + 1 }];
}

function isIdleEntry(entry: QueueEntry): boolean {
  return entry.kind === 'pings' && entry.pings.every((ping) => !ping.tripId);
}

export function appendCommand(entries: QueueEntry[], command: TripCommand): QueueEntry[] {
  return appendItem(entries, { kind: 'command', command });
}

/**
 * Appends a ping. An idle ping replaces the earlier idle pings. A trip ping joins the last entry,
 * unless that is `inFlightEntry`, which would then be uploaded again.
 */
export function appendPing(
  entries: QueueEntry[],
  ping: Ping,
  inFlightEntry: QueueEntry | undefined,
): QueueEntry[] {
  const item: QueueItem = { kind: 'pings', pings: [ping] };
  if (!ping.tripId) {
    const tripEntries = entries.filter((entry) => !isIdleEntry(entry));
    return appendItem(tripEntries, item);
  }

  const lastEntry = entries.at(-1);
  const canJoinLastEntry =
    lastEntry?.kind === 'pings' &&
    lastEntry !== inFlightEntry &&
    !isIdleEntry(lastEntry) &&
    lastEntry.pings.length < MAX_PINGS_PER_ENTRY;
  if (!canJoinLastEntry) return appendItem(entries, item);
  return [...entries.slice(0, -1), { ...lastEntry, pings: [...lastEntry.pings, ping] }];
}

export function isCommandOfTrip(entry: QueueEntry, tripId: string): boolean {
  return entry.kind === 'command' && entry.command.tripId === tripId;
}

export function listTripCommands(entries: QueueEntry[], tripId: string): TripCommand[] {
  return entries
    .flatMap((entry) => (entry.kind === 'command' ? [entry.command] : []))
    .filter((command) => command.tripId === tripId);
}
