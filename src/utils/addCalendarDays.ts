import { addDays } from 'date-fns';

import { parseCalendarDate, toCalendarDate } from './calendarDate';

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}
