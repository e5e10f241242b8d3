import { z } from 'zod';

import type { KeyValueStorage } from '@/core/device/adapters';
import { getDriverKeyPrefix } from '@/core/storage/recordStorage';
import { parseRow, serializeRow } from '@/core/storage/storedRecord';
import {
  DRIVER_PREFERENCES_RECORD,
  PHONE_PREFERENCES_RECORD,
} from '@/features/settings/data/preferencesRecords';

const KEY = 'preferences';
const combinedRowSchema = z.object({ version: z.literal(1) });

/**
 * Release 1.0.0 stored the driver's preferences in the phone's row. This moves them to `driverId`,
 * who is signed in. Without one their owner is unknown, so they are dropped.
 */
export async function splitPreferences(
  storage: KeyValueStorage,
  driverId: string | undefined,
): Promise<void> {
  const row = await storage.getItem(KEY);
  if (!row || !combinedRowSchema.safeParse(JSON.parse(row)).success) return;

  if (driverId) {
    const state = parseRow(DRIVER_PREFERENCES_RECORD, row);
    const driverKey = getDriverKeyPrefix(driverId) + KEY;
    await storage.setItem(driverKey, serializeRow(DRIVER_PREFERENCES_RECORD, state));
  }
  // Written last, so that the next launch repeats an interrupted move.
  const state = parseRow(PHONE_PREFERENCES_RECORD, row);
  await storage.setItem(KEY, serializeRow(PHONE_PREFERENCES_RECORD, state));
}
