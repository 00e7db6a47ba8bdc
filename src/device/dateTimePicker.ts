import type { ComponentType } from 'react';

export interface PickerAppearance {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Text on a fill of `accentColor`. */
  onAccentColor: string;
  textColor: string;
  mutedTextColor: string;
}

interface PickerProps {
  /** A BCP 47 tag. Android's dialogs use the system language instead. */
  locale: string;
  appearance: PickerAppearance;
  /** Called when a dialog closes without a selection. An inline picker never calls it. */
  onDismiss: () => void;
}

export interface DatePickerProps extends PickerProps {
  /** A calendar date as `YYYY-MM-DD`. With null, the picker opens at today. */
  value: string | null;
  onChange: (calendarDate: string) => void;
}

export interface TimePickerProps extends PickerProps {
  /** A time of day as `HH:mm`. */
  value: string;
  onChange: (timeOfDay: string) => void;
}

export interface DateTimePicker {
  /**
   * `inline`: the components draw a control for a sheet and call `onChange` on every adjustment.
   * `dialog`: mounting one opens a system dialog; unmount it after `onChange` or `onDismiss`.
   */
  presentation: 'inline' | 'dialog';
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
