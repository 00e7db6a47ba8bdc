import { useCurrentUser } from '@/contexts/SessionContext';
import type { Task } from '@/services/tasks.service';

import { combineLists, type SectionsQuery, type TaskList, useTaskList } from './useTaskList';

const DUE_GROUPS = ['overdue', 'today', 'upcoming', 'undated'] as const;

export type MyTasksGroup = (typeof DUE_GROUPS)[number] | 'review';

interface MyTasksSection {
  group: MyTasksGroup;
  tasks: Task[];
  nextPage: TaskList['nextPage'];
}

function getDueGroup({ dueDate }: Task, today: string): MyTasksGroup {
  if (dueDate === null) {
    return 'undated';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}

/** Only sections that hold a task. */
export function useMyTasks(today: string): SectionsQuery<MyTasksSection> {
  const user = useCurrentUser();
  // A client cannot assign a task, and sees only their own, so all of those are listed.
  const assigneeId = user.role === 'client' ? undefined : user.id;
  const ownList = useTaskList({ assigneeId, isOpen: true, sort: 'dueDate' });
  const reviewList = useTaskList({
    status: 'review',
    canClose: true,
    isOpen: true,
    sort: 'dueDate',
  });

  const reviewTasks = reviewList.tasks ?? [];
  const reviewIds = new Set(reviewTasks.map(({ id }) => id));
  const ownTasks = ownList.tasks ?? [];
  // The list is sorted by due date, so its next page continues the group of its last task.
  const lastTask = ownTasks.at(-1);
  const incompleteGroup = lastTask ? getDueGroup(lastTask, today) : 'upcoming';

  const sections: MyTasksSection[] = [
    ...DUE_GROUPS.map((group) => ({
      group,
      tasks: ownTasks.filter(
        (task) => getDueGroup(task, today) === group && !reviewIds.has(task.id),
      ),
      nextPage: group === incompleteGroup ? ownList.nextPage : undefined,
    })),
    { group: 'review', tasks: reviewTasks, nextPage: reviewList.nextPage },
  ];
  return combineLists(
    [ownList, reviewList],
    sections.filter(({ tasks, nextPage }) => tasks.length > 0 || nextPage),
  );
}
