import type { EarningsRange } from '@/core/http/generated/types.gen';
import { toColomboTime } from '@/core/i18n/colomboTime';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar period in Colombo, in milliseconds since the epoch. */
export interface Period {
  startTime: number;
  /** Exclusive. */
  endTime: number;
  /** The length of one bar of the chart. */
  bucketMs: number;
}

/** Returns the last midnight in Colombo at or before `time`. */
export function getDayStart(time: number): number {
  const colomboTime = toColomboTime(time);
  return time - colomboTime.diff(colomboTime.startOf('day'));
}

/** Returns the day, the week from Monday or the month that contains `time`, as the server does. */
export function getPeriod(range: EarningsRange, time: number): Period {
  const colomboTime = toColomboTime(time);
  const { dayIndex, dayCount } = {
    today: { dayIndex: 0, dayCount: 1 },
    week: { dayIndex: (colomboTime.day() + 6) % 7, dayCount: 7 },
    month: { dayIndex: colomboTime.date() - 1, dayCount: colomboTime.daysInMonth() },
  }[range];
  const startTime = getDayStart(time) - dayIndex * DAY_MS;
  const bucketMs = range === 'today' ? HOUR_MS : DAY_MS;
  return { startTime, endTime: startTime + dayCount * DAY_MS, bucketMs };
}

export function isInPeriod(time: number, { startTime, endTime }: Period): boolean {
  return time >= startTime && time < endTime;
}

/** Returns the API's `date` for the Colombo day of `time`. */
export function formatApiDate(time: number): string {
  return toColomboTime(time).format('YYYY-MM-DD');
}

/** Returns the period that contains `date`, or the current one if `date` is absent or in the future. */
export function selectPeriod(range: EarningsRange, date: string | undefined, now: number): Period {
  // A date parses as midnight in UTC, which is on the same day in Colombo.
  return getPeriod(range, date ? Math.min(Date.parse(date), now) : now);
}
