import { render, screen, userEvent } from '@testing-library/react-native';

import type { PickerAppearance } from '@/device/dateTimePicker';

import { createFakeDeviceAdapters } from './fakeDeviceAdapters';

const appearance: PickerAppearance = {
  colorScheme: 'light',
  accentColor: 'orange',
  onAccentColor: 'white',
  textColor: 'black',
  mutedTextColor: 'gray',
};

it('limits the sample photos to the selection limit', async () => {
  const { attachmentPicker } = createFakeDeviceAdapters();

  const result = await attachmentPicker.pickPhotos({ selectionLimit: 1 });

  expect(result).toMatchObject({ files: [{ name: 'lake.jpg', uri: expect.any(String) }] });
});

it('picks a date in the next month', async () => {
  const { DatePicker } = createFakeDeviceAdapters().dateTimePicker;
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(<DatePicker value="2027-05-31" locale="en" appearance={appearance} {...callbacks} />);

  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));
  await userEvent.press(screen.getByRole('button', { name: '2027-06-15' }));

  expect(callbacks.onChange).toHaveBeenCalledWith('2027-06-15');
});
