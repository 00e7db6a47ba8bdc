import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps, DateTimePicker, TimePickerProps } from '../dateTimePicker';
import {
  formatCalendarDate,
  formatTimeOfDay,
  parseCalendarDate,
  parseTimeOfDay,
} from '../pickerValues';

interface DialogOptions {
  mode: 'date' | 'time';
  value: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

// The library's component resets an open dialog whenever a callback prop changes, which would
// discard the user's selection on any re-render. This hook opens the dialog once per mount.
function usePickerDialog({ mode, value, onSelect, onDismiss }: DialogOptions) {
  const getValue = useEffectEvent(() => value);
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
}

function DatePickerDialog({ value, onChange, onDismiss }: DatePickerProps): null {
  usePickerDialog({
    mode: 'date',
    value: value === null ? new Date() : parseCalendarDate(value),
    onSelect: (date) => onChange(formatCalendarDate(date)),
    onDismiss,
  });
  return null;
}

function TimePickerDialog({ value, onChange, onDismiss }: TimePickerProps): null {
  usePickerDialog({
    mode: 'time',
    value: parseTimeOfDay(value),
    onSelect: (date) => onChange(formatTimeOfDay(date)),
    onDismiss,
  });
  return null;
}

/** The Android dialogs. Their colours are set in app.json. */
export const dialogDateTimePicker: DateTimePicker = {
  presentation: 'dialog',
  DatePicker: DatePickerDialog,
  TimePicker: TimePickerDialog,
};
