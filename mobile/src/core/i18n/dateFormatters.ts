import type { TFunction } from 'i18next';

import { getDayOffset, toColomboTime, type Instant } from './colomboTime';

/** Every result is in Colombo time, whatever the phone's zone. */
export interface DateFormatters {
  /** "9:41 am" */
  formatTime: (time: Instant) => string;
  /** "Fri" */
  formatWeekday: (time: Instant) => string;
  /** "F", for a chart's axis. */
  formatWeekdayInitial: (time: Instant) => string;
  /** "Jan" */
  formatMonth: (time: Instant) => string;
  /** "8 Jan" */
  formatDate: (time: Instant) => string;
  /** "Fri 8 Jan" */
  formatWeekdayDate: (time: Instant) => string;
  /** "Today", "Yesterday" or "Fri 8 Jan". */
  formatDayHeading: (time: Instant, now: Instant) => string;
  /** "Fri 8 Jan, 9:41 am" */
  formatDateTime: (time: Instant) => string;
  /** "tomorrow, 9:41 am", for use inside a sentence. Other days read as `formatDateTime`. */
  formatRelativeTime: (time: Instant, now: Instant) => string;
  /** "4 – 10 Jan" or "28 Dec – 3 Jan". Both ends are inclusive. */
  formatDateRange: (firstTime: Instant, lastTime: Instant) => string;
}

/** The names come from the catalogs, because dayjs's Sinhala locale has the lunar months. */
export function createDateFormatters(t: TFunction): DateFormatters {
  function getName(list: 'months' | 'weekdays' | 'weekdayInitials', index: number): string {
    return t(`format.${list}`).split(',')[index] ?? '';
  }

  function formatTime(time: Instant): string {
    const colomboTime = toColomboTime(time);
    const key = colomboTime.hour() < 12 ? 'format.timeAm' : 'format.timePm';
    return t(key, { time: colomboTime.format('h:mm') });
  }

  function formatWeekday(time: Instant): string {
    return getName('weekdays', toColomboTime(time).day());
  }

  function formatWeekdayInitial(time: Instant): string {
    return getName('weekdayInitials', toColomboTime(time).day());
  }

  function formatMonth(time: Instant): string {
    return getName('months', toColomboTime(time).month());
  }

  function formatDate(time: Instant): string {
    return t('format.date', { day: toColomboTime(time).date(), month: formatMonth(time) });
  }

  function formatWeekdayDate(time: Instant): string {
    return t('format.weekdayDate', { weekday: formatWeekday(time), date: formatDate(time) });
  }

  function formatDayHeading(time: Instant, now: Instant): string {
    const dayOffset = getDayOffset(time, now);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    return formatWeekdayDate(time);
  }

  function formatDateTime(time: Instant): string {
    return t('format.dateTime', { date: formatWeekdayDate(time), time: formatTime(time) });
  }

  function formatRelativeTime(time: Instant, now: Instant): string {
    const dayOffset = getDayOffset(time, now);
    if (dayOffset === -1) return t('format.yesterdayAt', { time: formatTime(time) });
    if (dayOffset === 0) return t('format.todayAt', { time: formatTime(time) });
    if (dayOffset === 1) return t('format.tomorrowAt', { time: formatTime(time) });
    return formatDateTime(time);
  }

  function formatDateRange(firstTime: Instant, lastTime: Instant): string {
    const first = toColomboTime(firstTime);
    const last = toColomboTime(lastTime);
    if (first.isSame(last, 'day')) return formatDate(firstTime);
    if (first.isSame(last, 'month')) {
      const month = formatMonth(firstTime);
      return t('format.dayRange', { firstDay: first.date(), lastDay: last.date(), month });
    }
    return t('format.range', { first: formatDate(firstTime), last: formatDate(lastTime) });
  }

  return {
    formatTime,
    formatWeekday,
    formatWeekdayInitial,
    formatMonth,
    formatDate,
    formatWeekdayDate,
    formatDayHeading,
    formatDateTime,
    formatRelativeTime,
    formatDateRange,
  };
}
