import SystemPicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DatePickerProps, DateTimePicker, TimePickerProps } from '../dateTimePicker';
import {
  formatCalendarDate,
  formatTimeOfDay,
  parseCalendarDate,
  parseTimeOfDay,
} from '../pickerValues';

function InlineDatePicker({ value, locale, appearance, onChange }: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value ?? formatCalendarDate(new Date()))}
      locale={locale}
      themeVariant={appearance.colorScheme}
      accentColor={appearance.accentColor}
      onValueChange={(_event, date) => onChange(formatCalendarDate(date))}
      style={styles.picker}
    />
  );
}

function InlineTimePicker({ value, locale, appearance, onChange }: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode="time"
      display="spinner"
      value={parseTimeOfDay(value)}
      locale={locale}
      themeVariant={appearance.colorScheme}
      textColor={appearance.textColor}
      onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

/** The iOS calendar and time wheel. */
export const inlineDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  DatePicker: InlineDatePicker,
  TimePicker: InlineTimePicker,
};
