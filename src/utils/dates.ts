import { DateTime } from 'luxon';

// Calendar dates are ISO strings. Their arithmetic runs in UTC, which has no daylight saving.

function parseCalendarDate(isoDate: string) {
  return DateTime.fromISO(isoDate, { zone: 'utc' });
}

function toCalendarDate(dateTime: DateTime): string {
  return dateTime.toISODate() ?? '';
}

export function getToday(timeZone: string): string {
  return toCalendarDate(DateTime.now().setZone(timeZone));
}

export function getNextDay(isoDate: string): string {
  return toCalendarDate(parseCalendarDate(isoDate).plus({ days: 1 }));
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
