import { differenceInCalendarDays, isSameYear } from 'date-fns';
import type { TFunction } from 'i18next';

import { getDaysUntil, parseCalendarDate } from './calendarDate';

const DAYS_PER_WEEK = 7;
const BYTES_PER_KILOBYTE = 1024;

/** A `timestamp` is in ISO 8601; a `calendarDate` is `YYYY-MM-DD`. */
export interface Formatters {
  /** The BCP 47 tag in use. */
  locale: string;
  /** "09:41" */
  formatTime(timestamp: string): string;
  /** "4 Jan, 09:41" */
  formatDateTime(timestamp: string): string;
  /** "09:41", "Yesterday", "Mon" or "4 Jan" */
  formatListTimestamp(timestamp: string): string;
  /** "Today", "Yesterday" or "Mon 4 January" */
  formatDayLabel(timestamp: string): string;
  /** "15 Jun", with the year unless it is the current one */
  formatCalendarDate(calendarDate: string): string;
  /** "Today", "Tomorrow", "Yesterday" or "15 Jun" */
  formatDueDate(calendarDate: string): string;
  formatNumber(value: number): string;
  /** "1.2 MB" */
  formatFileSize(sizeBytes: number): string;
}

interface FormatterOptions {
  locale: string;
  /** Null leaves the choice to `locale`. */
  uses24HourClock: boolean | null;
  t: TFunction<'common'>;
}

export function createFormatters({ locale, uses24HourClock, t }: FormatterOptions): Formatters {
  // Constructing an Intl format is slow in Hermes, so each one is built once.
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options);
  const is24HourClock =
    uses24HourClock ?? !createDateFormat({ hour: 'numeric' }).resolvedOptions().hour12;
  const timeFormat = createDateFormat({
    hour: is24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: is24HourClock ? 'h23' : 'h12',
  });
  const weekdayFormat = createDateFormat({ weekday: 'short' });
  const dayFormat = createDateFormat({ weekday: 'short', day: 'numeric', month: 'long' });
  const dateFormat = createDateFormat({ day: 'numeric', month: 'short' });
  const fullDateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const sizeFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  const relativeDayNames: Record<number, string> = {
    [-1]: t('dates.yesterday'),
    0: t('dates.today'),
    1: t('dates.tomorrow'),
  };
  const getDayOffset = (date: Date) => differenceInCalendarDays(date, new Date());
  const formatDate = (date: Date, currentYearFormat = dateFormat) =>
    (isSameYear(date, new Date()) ? currentYearFormat : fullDateFormat).format(date);

  return {
    locale,
    formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    formatDateTime(timestamp) {
      const date = new Date(timestamp);
      return `${formatDate(date)}, ${timeFormat.format(date)}`;
    },
    formatListTimestamp(timestamp) {
      const date = new Date(timestamp);
      const dayOffset = getDayOffset(date);
      if (dayOffset >= 0) {
        return timeFormat.format(date);
      }
      if (dayOffset > -DAYS_PER_WEEK) {
        return relativeDayNames[dayOffset] ?? weekdayFormat.format(date);
      }
      return formatDate(date);
    },
    formatDayLabel(timestamp) {
      const date = new Date(timestamp);
      return relativeDayNames[getDayOffset(date)] ?? formatDate(date, dayFormat);
    },
    formatCalendarDate: (calendarDate) => formatDate(parseCalendarDate(calendarDate)),
    formatDueDate: (calendarDate) =>
      relativeDayNames[getDaysUntil(calendarDate)] ?? formatDate(parseCalendarDate(calendarDate)),
    formatNumber: (value) => numberFormat.format(value),
    formatFileSize(sizeBytes) {
      const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
      return kilobytes < BYTES_PER_KILOBYTE
        ? t('units.kilobytes', { size: sizeFormat.format(kilobytes) })
        : t('units.megabytes', { size: sizeFormat.format(kilobytes / BYTES_PER_KILOBYTE) });
    },
  };
}
