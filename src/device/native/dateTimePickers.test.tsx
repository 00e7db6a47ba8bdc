/**
 * @jest-environment ./dev/device/testing/timeZoneEnvironment.js
 */
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { PickerAppearance } from '../dateTimePicker';
import { dialogDateTimePicker } from './dialogDateTimePicker';
import { inlineDateTimePicker } from './inlineDateTimePicker';

declare function setTimeZone(timeZone: string): void;

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const appearance: PickerAppearance = {
  colorScheme: 'light',
  accentColor: 'orange',
  onAccentColor: 'white',
  textColor: 'black',
  mutedTextColor: 'gray',
};
const props = { locale: 'en', appearance, onChange: jest.fn(), onDismiss: jest.fn() };

const getInlineOptions = () => jest.mocked(SystemPicker).mock.lastCall![0];
const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

beforeEach(() => jest.clearAllMocks());

describe.each([
  { picker: inlineDateTimePicker, getOptions: getInlineOptions },
  { picker: dialogDateTimePicker, getOptions: getDialogOptions },
])('$picker.presentation picker', ({ picker: { DatePicker, TimePicker }, getOptions }) => {
  function selectInstant(instant: string) {
    const date = new Date(instant);
    const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
    getOptions().onValueChange?.({ nativeEvent }, date);
  }

  it.each([
    ['Europe/Kyiv', '2027-06-15T00:30:00+03:00'],
    ['America/Mexico_City', '2027-06-15T23:30:00-06:00'],
  ])('returns 15 June when picked in %s at %s', (timeZone, instant) => {
    setTimeZone(timeZone);
    render(<DatePicker {...props} value={null} />);

    selectInstant(instant);

    expect(props.onChange).toHaveBeenCalledWith('2027-06-15');
  });

  it.each(['Europe/Kyiv', 'America/Mexico_City', 'Pacific/Kiritimati'])(
    'opens at the stored date in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      render(<DatePicker {...props} value="2027-06-15" />);

      expect(getOptions().value.toLocaleDateString('en-US', { timeZone })).toBe('6/15/2027');
    },
  );

  it('returns the local time of day', () => {
    setTimeZone('Europe/Kyiv');
    render(<TimePicker {...props} value="22:00" />);

    selectInstant('2027-01-01T07:05:00+02:00');

    expect(props.onChange).toHaveBeenCalledWith('07:05');
  });

  it('opens at the stored time of day', () => {
    const timeZone = 'America/Mexico_City';
    setTimeZone(timeZone);

    render(<TimePicker {...props} value="22:30" />);

    expect(getOptions().value.toLocaleTimeString('en-GB', { timeZone })).toBe('22:30:00');
  });
});

describe('dialog', () => {
  const { DatePicker } = dialogDateTimePicker;

  it('reports a cancellation', () => {
    render(<DatePicker {...props} value={null} />);

    getDialogOptions().onDismiss?.();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  it('is not reset by a re-render', () => {
    const { rerender } = render(<DatePicker {...props} value={null} />);

    rerender(<DatePicker {...props} value={null} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', () => {
    const { unmount } = render(<DatePicker {...props} value={null} />);

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
