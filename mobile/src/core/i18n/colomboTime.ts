import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Sri Lanka has no daylight saving time. */
const COLOMBO_OFFSET_MINUTES = 330;

/** An ISO 8601 timestamp or date, or milliseconds since the epoch. */
export type Instant = string | number;

/**
 * Returns a value whose calendar fields read Colombo's clock. Use only its fields: it is a shifted
 * UTC time, because `utcOffset()` computes through the phone's own zone.
 */
export function toColomboTime(time: Instant): Dayjs {
  return dayjs.utc(time).add(COLOMBO_OFFSET_MINUTES, 'minute');
}

/** Counts Colombo calendar days from `now` to `time`: -1 for yesterday, 1 for tomorrow. */
export function getDayOffset(time: Instant, now: Instant): number {
  return toColomboTime(time).startOf('day').diff(toColomboTime(now).startOf('day'), 'day');
}
