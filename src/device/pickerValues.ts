import { format, parse, parseISO, startOfYear } from 'date-fns';

// Pickers show a Date in the device's time zone, so every conversion uses that zone, never UTC.

/** Returns local noon, which exists on every date; a daylight-saving change can skip midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the time on 1 January, because today may lack an hour to daylight saving. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parse(timeOfDay, 'HH:mm', startOfYear(new Date()));
}

export function formatTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}
