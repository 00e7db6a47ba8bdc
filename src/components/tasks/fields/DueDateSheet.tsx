import { nextMonday } from 'date-fns';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePickerAppearance } from '@/hooks/common/usePickerAppearance';
import { useToday } from '@/hooks/tasks/useToday';
import { addCalendarDays } from '@/utils/addCalendarDays';
import { parseCalendarDate, toCalendarDate } from '@/utils/calendarDate';

import { SheetButtons } from './SheetButtons';

interface DueDateSheetProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
  onClose: () => void;
}

export function DueDateSheet({ dueDate, onChange, onClose }: DueDateSheetProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { DatePicker, presentation } = useDeviceAdapters().dateTimePicker;
  const pickerProps = { locale: useFormatters().locale, appearance: usePickerAppearance() };
  const today = useToday();
  const [pickedDate, setPickedDate] = useState(dueDate ?? today);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isInline = presentation === 'inline';

  const shortcuts = [
    { label: t('common:dates.today'), date: today },
    { label: t('common:dates.tomorrow'), date: addCalendarDays(today, 1) },
    { label: t('dueDate.nextWeek'), date: toCalendarDate(nextMonday(parseCalendarDate(today))) },
  ];

  function selectDate(date: string | null) {
    onClose();
    onChange(date);
  }

  const onClear = dueDate ? () => selectDate(null) : undefined;
  const onDone = isInline ? () => selectDate(pickedDate) : undefined;

  return (
    <>
      <Sheet
        footer={(onClear ?? onDone) && <SheetButtons onClear={onClear} onDone={onDone} />}
        isOpen
        onClose={onClose}
        title={t('fields.dueDate')}
      >
        <ChipRow isWrapping>
          {shortcuts.map(({ label, date }) => (
            <Chip
              isSelected={date === dueDate}
              key={label}
              label={label}
              onPress={() => selectDate(date)}
              role="button"
            />
          ))}
        </ChipRow>
        {isInline ? (
          <DatePicker
            {...pickerProps}
            onChange={setPickedDate}
            onDismiss={onClose}
            value={pickedDate}
          />
        ) : (
          <Button
            icon={CalendarDays}
            label={t('dueDate.pickDate')}
            onPress={() => setIsDialogOpen(true)}
            variant="secondary"
          />
        )}
      </Sheet>
      {isDialogOpen && (
        <DatePicker
          {...pickerProps}
          onChange={selectDate}
          onDismiss={() => setIsDialogOpen(false)}
          value={dueDate}
        />
      )}
    </>
  );
}
