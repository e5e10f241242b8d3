import pLimit from 'p-limit';
import { z } from 'zod';

import type { KeyValueStorage } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import { storedLocationSchema } from '@/core/storage/storedRecord';

import type { QueueEntry } from '../domain/queueEntry';

/** Part of each key. A release that raises it must also read the rows of the earlier versions. */
const FORMAT_VERSION = 1;

const pingSchema = storedLocationSchema.extend({
  tripId: z.string().optional(),
  speed: z.number().optional(),
  accuracyM: z.number().optional(),
  isMocked: z.boolean().optional(),
  at: z.string(),
});

const commandSchema = z.looseObject({
  tripId: z.string(),
  action: z.enum(['arrive', 'start', 'complete', 'cancel']),
  at: z.string(),
  location: storedLocationSchema.optional(),
  reason: z.enum(['passenger_no_show', 'vehicle_problem', 'other']).optional(),
});

const entrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pings'), pings: z.array(pingSchema), sequence: z.int() }),
  z.object({ kind: z.literal('command'), command: commandSchema, sequence: z.int() }),
]);

type StoredEntry = z.output<typeof entrySchema>;

/** One driver's queue, stored as a row for each entry because Android limits a row to 2 MB. */
export interface QueueStorage {
  /** A bad row is reported and skipped. */
  readEntries: () => Promise<QueueEntry[]>;
  /** Makes the stored rows equal `entries`, touching only those that differ. */
  writeEntries: (entries: QueueEntry[]) => Promise<void>;
}

export function createQueueStorage(
  storage: KeyValueStorage,
  driverId: string,
  diagnostics: Diagnostics,
): QueueStorage {
  const keyPrefix = `syncQueue/v${FORMAT_VERSION}/${driverId}/`;
  const storedEntries = new Map<number, StoredEntry>();
  const runSerially = pLimit(1);

  async function readEntry(key: string): Promise<QueueEntry | null> {
    try {
      const row = await storage.getItem(key);
      return row === null ? null : entrySchema.parse(JSON.parse(row));
    } catch (error) {
      diagnostics.reportError(error);
      return null;
    }
  }

  async function readEntries(): Promise<QueueEntry[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = (await Promise.all(keys.map(readEntry))).filter((entry) => entry !== null);
    entries.sort((first, second) => first.sequence - second.sequence);
    entries.forEach((entry) => storedEntries.set(entry.sequence, entry));
    return entries;
  }

  async function writeEntries(entries: QueueEntry[]): Promise<void> {
    const sequences = new Set(entries.map((entry) => entry.sequence));
    for (const sequence of storedEntries.keys()) {
      if (sequences.has(sequence)) continue;
      await storage.removeItem(keyPrefix + sequence);
      storedEntries.delete(sequence);
    }
    for (const entry of entries) {
      if (storedEntries.get(entry.sequence) === entry) continue;
      await storage.setItem(keyPrefix + entry.sequence, JSON.stringify(entry));
      storedEntries.set(entry.sequence, entry);
    }
  }

  return { readEntries, writeEntries: (entries) => runSerially(() => writeEntries(entries)) };
}
