import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import type { Message } from '@/services/messages.service';

import { useMemberNames } from './useMemberNames';

type Activity = NonNullable<Message['activity']>;

/** Returns a function that words a change of a task as one sentence. */
export function useActivityText(): (authorId: string, activity: Activity) => string {
  const { t } = useTranslation(['chat', 'tasks']);
  const { formatCalendarDate } = useFormatters();
  const { getFirstName } = useMemberNames();

  function describeAssignees(name: string, addedIds: string[], removedIds: string[]): string {
    const added = addedIds.map(getFirstName).join(', ');
    const removed = removedIds.map(getFirstName).join(', ');
    if (added && removed) {
      return t('activity.reassigned', { name, added, removed });
    }
    return added
      ? t('activity.assigned', { name, added })
      : t('activity.unassigned', { name, removed });
  }

  return (authorId, activity) => {
    const name = getFirstName(authorId);
    switch (activity.kind) {
      case 'status':
        return activity.status === 'done'
          ? t('activity.closed', { name })
          : t('activity.moved', { name, status: t(`tasks:status.${activity.status}`) });
      case 'assignees':
        return describeAssignees(name, activity.addedIds, activity.removedIds);
      case 'due_date':
        return activity.dueDate
          ? t('activity.dueDateSet', { name, date: formatCalendarDate(activity.dueDate) })
          : t('activity.dueDateRemoved', { name });
    }
  };
}
