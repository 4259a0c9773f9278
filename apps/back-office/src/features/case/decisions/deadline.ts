import { DateTime } from 'luxon';

/** Gives the `YYYY-MM-DD` on which `instant` falls in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/** Gives the last instant of `date` in `timeZone`; null if it is not a date or is before `minDate`. */
export function resolveDeadline(date: string, minDate: string, timeZone: string): string | null {
  if (date < minDate) return null;
  return DateTime.fromISO(date, { zone: timeZone }).endOf('day').toUTC().toISO();
}
