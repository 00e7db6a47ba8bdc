import { differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(text)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the `YYYY-MM-DD` date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Zero for today, and negative for a past date. */
export function getDaysUntil(calendarDate: string, now: Date = new Date()): number {
  return differenceInCalendarDays(parseCalendarDate(calendarDate), now);
}
