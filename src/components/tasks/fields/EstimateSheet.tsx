import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/common/useFormatters';
import { estimateSchema } from '@/hooks/tasks/taskInput';

import { SheetButtons } from './SheetButtons';

const SHORTCUT_HOURS = [0.5, 1, 2, 4, 8];
const formSchema = z.object({ hours: estimateSchema });

interface EstimateSheetProps {
  estimateHours: number | null;
  onChange: (estimateHours: number | null) => void;
  onClose: () => void;
}

export function EstimateSheet({ estimateHours, onChange, onClose }: EstimateSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { formatNumber } = useFormatters();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { hours: estimateHours === null ? '' : formatNumber(estimateHours) },
  });

  function selectHours(hours: number | null) {
    onClose();
    onChange(hours);
  }

  const submitForm = () => void form.handleSubmit(({ hours }) => selectHours(hours))();

  return (
    <Sheet
      footer={
        <SheetButtons
          onClear={estimateHours === null ? undefined : () => selectHours(null)}
          onDone={submitForm}
        />
      }
      isOpen
      onClose={onClose}
      title={t('fields.estimate')}
    >
      <ChipRow isWrapping>
        {SHORTCUT_HOURS.map((hours) => (
          <Chip
            isSelected={hours === estimateHours}
            key={hours}
            label={t('hours', { hours: formatNumber(hours) })}
            onPress={() => selectHours(hours)}
            role="button"
          />
        ))}
      </ChipRow>
      <FormTextField
        control={form.control}
        errorNamespace="tasks"
        hint={t('estimate.hint')}
        inputMode="decimal"
        label={t('estimate.label')}
        name="hours"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
