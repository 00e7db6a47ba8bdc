import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { TimePickerProps } from '@/device/dateTimePicker';

import { FakePickerOption } from './FakePickerOption';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = ['00', '10', '20', '30', '40', '50'];

/** A grid of buttons labelled `Hour 07` and `Minute 30`, in every locale. */
export function FakeTimePicker({ value, appearance, onChange }: TimePickerProps): ReactElement {
  const [selectedHour, selectedMinute] = value.split(':');

  return (
    <View style={styles.picker}>
      <Text style={[styles.time, { color: appearance.textColor }]}>{value}</Text>
      <View style={styles.grid}>
        {HOURS.map((hour) => (
          <FakePickerOption
            key={hour}
            text={hour}
            accessibilityLabel={`Hour ${hour}`}
            appearance={appearance}
            isSelected={hour === selectedHour}
            onPress={() => onChange(`${hour}:${selectedMinute}`)}
          />
        ))}
      </View>
      <View style={[styles.divider, { backgroundColor: appearance.mutedTextColor }]} />
      <View style={styles.grid}>
        {MINUTES.map((minute) => (
          <FakePickerOption
            key={minute}
            text={`:${minute}`}
            accessibilityLabel={`Minute ${minute}`}
            appearance={appearance}
            isSelected={minute === selectedMinute}
            onPress={() => onChange(`${selectedHour}:${minute}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { width: 284, alignSelf: 'center', gap: 8 },
  time: { fontSize: 28, fontWeight: '700', textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  divider: { height: StyleSheet.hairlineWidth, opacity: 0.3 },
});
