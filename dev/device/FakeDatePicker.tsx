import {
  addMonths,
  eachDayOfInterval,
  endOfISOWeek,
  endOfMonth,
  isSameMonth,
  isToday,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '@/device/dateTimePicker';
import { formatCalendarDate, parseCalendarDate } from '@/device/pickerValues';

import { FakePickerOption } from './FakePickerOption';

const DAYS_PER_WEEK = 7;

/** A month grid. Each day is a button labelled with its `YYYY-MM-DD` date, in every locale. */
export function FakeDatePicker({
  value,
  locale,
  appearance,
  onChange,
}: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => (value ? parseCalendarDate(value) : new Date()));
  const days = eachDayOfInterval({
    start: startOfISOWeek(startOfMonth(month)),
    end: endOfISOWeek(endOfMonth(month)),
  });

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text style={[styles.monthName, { color: appearance.textColor }]}>
          {month.toLocaleDateString(locale, { month: 'long', year: 'numeric' })}
        </Text>
        <FakePickerOption
          text="←"
          accessibilityLabel="Previous month"
          appearance={appearance}
          isAccented
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <FakePickerOption
          text="→"
          accessibilityLabel="Next month"
          appearance={appearance}
          isAccented
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <Text style={[styles.weekdayName, { color: appearance.mutedTextColor }]}>
              {day.toLocaleDateString(locale, { weekday: 'short' })}
            </Text>
          </View>
        ))}
        {days.map((day) => {
          const calendarDate = formatCalendarDate(day);
          return (
            <View key={calendarDate} style={styles.cell}>
              {isSameMonth(day, month) && (
                <FakePickerOption
                  text={String(day.getDate())}
                  accessibilityLabel={calendarDate}
                  appearance={appearance}
                  isSelected={calendarDate === value}
                  isAccented={isToday(day)}
                  onPress={() => onChange(calendarDate)}
                />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  monthName: { flex: 1, fontSize: 17, fontWeight: '600' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  weekdayName: { paddingVertical: 8, fontSize: 12, fontWeight: '600', textTransform: 'uppercase' },
});
