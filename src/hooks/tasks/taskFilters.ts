import type { Task, TaskFilters } from '@/services/tasks.service';

const LAST_DATE = '9999-12-31';

/** Mirrors the conditions of `GET /tasks`, so that an event moves a row without a request. */
export function matchesFilters(task: Task, filters: TaskFilters): boolean {
  const { projectId, status, assigneeId, tag, priority, dueFrom, dueTo } = filters;
  return (
    (!projectId || task.projectId === projectId) &&
    (!status || task.status === status) &&
    (!assigneeId || task.assigneeIds.includes(assigneeId)) &&
    (!tag || task.tags.includes(tag)) &&
    (!priority || task.priority === priority) &&
    (!dueFrom || (task.dueDate !== null && task.dueDate >= dueFrom)) &&
    (!dueTo || (task.dueDate !== null && task.dueDate <= dueTo)) &&
    (!filters.isUnassigned || task.assigneeIds.length === 0) &&
    (!filters.isUndated || task.dueDate === null) &&
    (!filters.isOpen || (task.status !== 'done' && !task.isArchived)) &&
    (!filters.canClose || task.allowedStatuses.includes('done'))
  );
}

/** Mirrors the order of `GET /tasks`. */
export function isSortedBefore(task: Task, otherTask: Task, sort: TaskFilters['sort']): boolean {
  if (sort === 'dueDate') {
    const getSortKey = ({ dueDate, id }: Task) => `${dueDate ?? LAST_DATE} ${id}`;
    return getSortKey(task) < getSortKey(otherTask);
  }
  return Date.parse(task.createdAt) > Date.parse(otherTask.createdAt);
}

export function isNewerVersion(task: Task, otherVersion: Task): boolean {
  return Date.parse(task.updatedAt) > Date.parse(otherVersion.updatedAt);
}

export function isOverdue(task: Task, today: string): boolean {
  return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
}
