import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { TaskPriority } from '@/services/tasks.service';

import { PRIORITY_APPEARANCE } from './taskAppearance';

export function PriorityBadge({ priority }: { priority: TaskPriority }): ReactNode {
  const { t } = useTranslation('tasks');
  return <Badge label={t(`priority.${priority}`)} {...PRIORITY_APPEARANCE[priority]} />;
}
