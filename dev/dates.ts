import { DateTime } from 'luxon';

/** The server's default zone for a list. */
export const TIME_ZONE = 'Europe/Berlin';

/** Returns the ISO date that is `dayCount` days from today in `TIME_ZONE`. */
export function getDateInDays(dayCount: number): string {
  return DateTime.now().setZone(TIME_ZONE).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}
