import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { TaskStatus } from '@/services/tasks.service';

import { STATUS_APPEARANCE, STATUSES } from '../taskAppearance';

interface StatusSheetProps {
  title?: string;
  status: TaskStatus;
  allowedStatuses: TaskStatus[];
  onChange: (status: TaskStatus) => void;
  onClose: () => void;
}

/** Lists `status` and `allowedStatuses` only. */
export function StatusSheet({
  title,
  status,
  allowedStatuses,
  onChange,
  onClose,
}: StatusSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const options = STATUSES.filter(
    (value) => value === status || allowedStatuses.includes(value),
  ).map((value) => ({
    value,
    label: t(`status.${value}`),
    icon: STATUS_APPEARANCE[value].icon,
    iconColor: STATUS_APPEARANCE[value].tone,
  }));

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      onSelect={(value) => value !== status && onChange(value)}
      options={options}
      selectedValue={status}
      title={title ?? t('fields.status')}
    />
  );
}
