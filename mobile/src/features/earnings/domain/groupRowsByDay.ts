import { sumBuckets } from './chartBars';
import type { EarningsReport, EarningsRow } from './earningsReport';
import { DAY_MS, getDayStart } from './period';

export type EarningsListItem =
  | { kind: 'day'; key: string; dayStart: number; netLkr: number }
  | { kind: 'trip'; key: string; row: EarningsRow; isFirstOfDay: boolean; isLastOfDay: boolean };

/**
 * Puts a heading before each Colombo day's rows. Its total comes from `buckets`, because the day
 * may continue on a page that is not loaded.
 */
export function groupRowsByDay({ rows, buckets }: EarningsReport): EarningsListItem[] {
  const datedRows = rows.map((row) => ({ row, dayStart: getDayStart(Date.parse(row.endedAt)) }));
  const items: EarningsListItem[] = [];

  for (const [index, { row, dayStart }] of datedRows.entries()) {
    const isFirstOfDay = datedRows[index - 1]?.dayStart !== dayStart;
    const isLastOfDay = datedRows[index + 1]?.dayStart !== dayStart;
    if (isFirstOfDay) {
      const { netLkr } = sumBuckets(buckets, dayStart, DAY_MS);
      items.push({ kind: 'day', key: String(dayStart), dayStart, netLkr });
    }
    items.push({ kind: 'trip', key: row.id, row, isFirstOfDay, isLastOfDay });
  }
  return items;
}
