import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { PickerAppearance } from '@/device/dateTimePicker';

interface FakePickerOptionProps {
  text: string;
  accessibilityLabel: string;
  appearance: PickerAppearance;
  isSelected?: boolean;
  isAccented?: boolean;
  onPress: () => void;
}

export function FakePickerOption({
  text,
  accessibilityLabel,
  appearance,
  isSelected = false,
  isAccented = false,
  onPress,
}: FakePickerOptionProps): ReactElement {
  const unselectedColor = isAccented ? appearance.accentColor : appearance.textColor;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isSelected && { backgroundColor: appearance.accentColor },
        pressed && styles.pressed,
      ]}
    >
      <Text
        style={[
          styles.text,
          (isSelected || isAccented) && styles.emphasizedText,
          { color: isSelected ? appearance.onAccentColor : unselectedColor },
        ]}
      >
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  text: { fontSize: 17 },
  emphasizedText: { fontWeight: '700' },
});
