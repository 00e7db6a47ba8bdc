import { i18n } from '@/locales/i18n';

import { createFormatters } from './formatters';

const formatters = createFormatters({
  locale: 'en-GB',
  uses24HourClock: true,
  t: i18n.getFixedT('en', 'common'),
});

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-15T23:30') }));
afterEach(() => jest.useRealTimers());

describe('formatters', () => {
  it.each([
    ['de-DE', /^09:02$/],
    ['en-US', /^9:02\sAM$/],
  ])('uses the clock of %s when the device reports none', (locale, expectedText) => {
    const t = i18n.getFixedT('en', 'common');
    const { formatTime } = createFormatters({ locale, uses24HourClock: null, t });

    expect(formatTime('2027-06-15T09:02')).toMatch(expectedText);
  });

  it.each([
    ['2027-06-15T00:05', '00:05'],
    ['2027-06-14T23:59', 'Yesterday'],
    ['2027-06-11T12:00', 'Fri'],
    ['2027-06-08T12:00', '8 Jun'],
    ['2026-06-08T12:00', '8 Jun 2026'],
  ])('shows list timestamp %s as "%s"', (timestamp, expectedText) => {
    expect(formatters.formatListTimestamp(timestamp)).toBe(expectedText);
  });

  it.each([
    ['2027-06-15', 'Today'],
    ['2027-06-16', 'Tomorrow'],
    ['2027-06-20', '20 Jun'],
  ])('shows due date %s as "%s"', (calendarDate, expectedText) => {
    expect(formatters.formatDueDate(calendarDate)).toBe(expectedText);
  });

  it.each([
    [300, '1 KB'],
    [1_258_291, '1.2 MB'],
  ])('shows %d bytes as "%s"', (sizeBytes, expectedText) => {
    expect(formatters.formatFileSize(sizeBytes)).toBe(expectedText);
  });
});
