import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { TaskPriority } from '@/services/tasks.service';

import { PRIORITIES, PRIORITY_APPEARANCE } from '../taskAppearance';

interface PrioritySheetProps {
  priority: TaskPriority | undefined;
  onChange: (priority: TaskPriority) => void;
  onClear?: () => void;
  onClose: () => void;
}

export function PrioritySheet({
  priority,
  onChange,
  onClear,
  onClose,
}: PrioritySheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  return (
    <OptionSheet
      isOpen
      onClear={onClear}
      onClose={onClose}
      onSelect={onChange}
      options={PRIORITIES.map((value) => ({
        value,
        label: t(`priority.${value}`),
        icon: PRIORITY_APPEARANCE[value].icon,
        iconColor: PRIORITY_APPEARANCE[value].tone,
      }))}
      selectedValue={priority}
      title={t('fields.priority')}
    />
  );
}
