import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { TaskStatus } from '@/services/tasks.service';

import { STATUS_APPEARANCE } from './taskAppearance';

export function StatusBadge({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation('tasks');
  return <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
