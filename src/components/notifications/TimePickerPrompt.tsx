import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePickerAppearance } from '@/hooks/common/usePickerAppearance';

interface TimePickerPromptProps {
  title: string;
  /** A time of day as `HH:mm`. */
  initialValue: string;
  onSelect: (timeOfDay: string) => void;
  onClose: () => void;
}

/** Open while mounted: as a system dialog on Android, and otherwise in a sheet. */
export function TimePickerPrompt({
  title,
  initialValue,
  onSelect,
  onClose,
}: TimePickerPromptProps): ReactNode {
  const { t } = useTranslation('common');
  const { presentation, TimePicker } = useDeviceAdapters().dateTimePicker;
  const { locale } = useFormatters();
  const appearance = usePickerAppearance();
  const [value, setValue] = useState(initialValue);
  const pickerProps = { appearance, locale, value, onDismiss: onClose };

  function selectTime(timeOfDay: string): void {
    onClose();
    onSelect(timeOfDay);
  }

  if (presentation === 'dialog') {
    return <TimePicker {...pickerProps} onChange={selectTime} />;
  }
  return (
    <Sheet
      footer={<Button label={t('actions.save')} onPress={() => selectTime(value)} />}
      isOpen
      onClose={onClose}
      title={title}
    >
      <TimePicker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}
