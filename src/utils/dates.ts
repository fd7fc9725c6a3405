import { DateTime } from 'luxon';

// Calendar dates are ISO strings. Their arithmetic runs in UTC, which has no daylight saving.

function parseCalendarDate(isoDate: string) {
  return DateTime.fromISO(isoDate, { zone: 'utc' });
}

/** Uses the device's zone when its time zone database lacks `timeZone`. */
export function getToday(timeZone: string): string {
  const now = DateTime.now();
  return now.setZone(timeZone).toISODate() ?? now.toISODate();
}

export function getNextDay(isoDate: string): string {
  return parseCalendarDate(isoDate).plus({ days: 1 }).toISODate() ?? '';
}

/** Counts calendar days from today in `timeZone`. The result is negative for a past date. */
export function countDaysUntil(isoDate: string, timeZone: string): number {
  return parseCalendarDate(isoDate).diff(parseCalendarDate(getToday(timeZone)), 'days').days;
}

/** Counts the days until `instant`, a started day as a whole one. */
export function countRemainingDays(instant: string): number {
  const remainingHours = Math.round(DateTime.fromISO(instant).diffNow('hours').hours);
  return Math.max(1, Math.ceil(remainingHours / 24));
}
