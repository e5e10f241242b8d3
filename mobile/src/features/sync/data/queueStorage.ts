import type { KeyValueStorage } from '@/core/device/adapters';
import { createSerialRunner } from '@/core/services/createSerialRunner';

import type { QueueEntry } from '../domain/queueEntry';

const FORMAT_VERSION = 1;

/** One driver's queue, stored as a row for each entry because Android limits a row to 2 MB. */
export interface QueueStorage {
  readEntries: () => Promise<QueueEntry[]>;
  /** Makes the stored rows equal `entries`, touching only those that differ. */
  writeEntries: (entries: QueueEntry[]) => Promise<void>;
}

export function createQueueStorage(storage: KeyValueStorage, driverId: string): QueueStorage {
  const keyPrefix = `syncQueue/v${FORMAT_VERSION}/${driverId}/`;
  const storedEntries = new Map<number, QueueEntry>();
  const runSerially = createSerialRunner();

  async function readEntries(): Promise<QueueEntry[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const rows = await Promise.all(keys.map((key) => storage.getItem(key)));
    const entries = rows.flatMap((row) => (row ? [JSON.parse(row) as QueueEntry] : []));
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
