import { useQuery } from '@tanstack/react-query';

import { useRoom } from '@/hooks/common/useRoom';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  fetchTaskTotals,
  type Task,
  type TaskFilters,
  type TaskPriority,
  type TaskStatus,
} from '@/services/tasks.service';
import { addCalendarDays } from '@/utils/addCalendarDays';

import { taskKeys } from './taskCache';
import { combineLists, type SectionsQuery, type TaskList, useTaskList } from './useTaskList';

export const UNASSIGNED = 'unassigned';
export const DUE_RANGES = ['overdue', 'today', 'week', 'undated'] as const;

export interface BoardFilters {
  /** A user id, or `UNASSIGNED`. */
  assignee?: string;
  tag?: string;
  priority?: TaskPriority;
  due?: (typeof DUE_RANGES)[number];
}

interface BoardSection {
  status: TaskStatus;
  tasks: Task[];
  taskCount: number | undefined;
  estimateHours: number | undefined;
  nextPage: TaskList['nextPage'];
}

function toTaskFilters({ assignee, tag, priority, due }: BoardFilters, today: string): TaskFilters {
  const dueFilters = {
    overdue: { dueTo: addCalendarDays(today, -1), isOpen: true },
    today: { dueFrom: today, dueTo: today },
    week: { dueFrom: today, dueTo: addCalendarDays(today, 7) },
    undated: { isUndated: true },
  };
  return {
    tag,
    priority,
    ...(assignee === UNASSIGNED ? { isUnassigned: true } : { assigneeId: assignee }),
    ...(due && dueFilters[due]),
  };
}

function computeTotal(tasks: Task[]) {
  return {
    taskCount: tasks.length,
    estimateHours: tasks.reduce((sum, task) => sum + (task.estimateHours ?? 0), 0),
  };
}

export function useBoard(
  projectId: string,
  boardFilters: BoardFilters,
  today: string,
): SectionsQuery<BoardSection> {
  const filters = { projectId, ...toTaskFilters(boardFilters, today) };
  const lists: [TaskStatus, TaskList][] = [
    ['todo', useTaskList({ ...filters, status: 'todo' })],
    ['in_progress', useTaskList({ ...filters, status: 'in_progress' })],
    ['review', useTaskList({ ...filters, status: 'review' })],
    ['done', useTaskList({ ...filters, status: 'done' })],
  ];
  // A fully loaded section is counted on the phone, so its header follows optimistic changes.
  const { data: totals } = useQuery({
    queryKey: taskKeys.totals(filters),
    queryFn: () => fetchTaskTotals(filters),
    enabled: lists.some(([, list]) => list.nextPage),
    refetchInterval: useVisibleRefetchInterval(),
  });

  const sections = lists.map(([status, { tasks = [], nextPage }]) => {
    const total = nextPage ? totals?.find((item) => item.status === status) : computeTotal(tasks);
    return {
      status,
      tasks,
      nextPage,
      taskCount: total?.taskCount,
      estimateHours: total?.estimateHours,
    };
  });
  const query = combineLists(
    lists.map(([, list]) => list),
    sections,
  );
  useRoom('project', projectId, () => void query.refetch());
  return query;
}
