import type { QueryClient } from '@tanstack/react-query';

import type { Task, TaskFilters } from '@/services/tasks.service';
import { type PagedData, patchPagedRow, removePagedRow } from '@/utils/pages';

import { isNewerVersion, isSortedBefore, matchesFilters } from './taskFilters';

export const taskKeys = {
  lists: ['tasks', 'list'],
  list: (filters: TaskFilters) => ['tasks', 'list', filters],
  details: ['tasks', 'detail'],
  detail: (taskId: string) => ['tasks', 'detail', taskId],
  totals: (filters: TaskFilters) => ['tasks', 'totals', filters],
  tags: (projectId: string) => ['tasks', 'tags', projectId],
  search: (searchText: string) => ['tasks', 'search', searchText],
} as const;

type TaskList = PagedData<Task>;

function findRow(list: TaskList | undefined, taskId: string): Task | undefined {
  return list?.pages.flatMap((page) => page.items).find(({ id }) => id === taskId);
}

/** A task that sorts after the loaded pages is left for a later page. */
function insertRow(list: TaskList, task: Task, sort: TaskFilters['sort']): TaskList {
  const isFollowingRow = (row: Task) => isSortedBefore(task, row, sort);
  const targetPage = list.pages.find(
    (page) => page.items.some(isFollowingRow) || page.nextCursor === null,
  );
  return {
    ...list,
    pages: list.pages.map((page) => {
      if (page !== targetPage) {
        return page;
      }
      const precedingRows = page.items.filter((row) => !isFollowingRow(row));
      return { ...page, items: [...precedingRows, task, ...page.items.filter(isFollowingRow)] };
    }),
  };
}

/** Returns undefined when `list` needs no change. */
function applyTask(list: TaskList, task: Task, filters: TaskFilters): TaskList | undefined {
  const cachedRow = findRow(list, task.id);
  if (!matchesFilters(task, filters)) {
    return cachedRow && removePagedRow(list, task.id);
  }
  if (cachedRow && (filters.sort !== 'dueDate' || cachedRow.dueDate === task.dueDate)) {
    return patchPagedRow(list, task.id, () => task);
  }
  return insertRow(removePagedRow(list, task.id) ?? list, task, filters.sort);
}

function updateLists(
  queryClient: QueryClient,
  updateList: (list: TaskList, filters: TaskFilters) => TaskList | undefined,
): void {
  for (const [queryKey, list] of queryClient.getQueriesData<TaskList>({
    queryKey: taskKeys.lists,
  })) {
    const updatedList = list && updateList(list, queryKey[2] as TaskFilters);
    if (updatedList) {
      queryClient.setQueryData(queryKey, updatedList);
      // A response that is already on its way may predate this change.
      void queryClient.invalidateQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
    }
  }
}

/** Returns the newest cached version. */
function findCachedTask(queryClient: QueryClient, taskId: string): Task | undefined {
  const lists = queryClient.getQueriesData<TaskList>({ queryKey: taskKeys.lists });
  return lists
    .map(([, list]) => findRow(list, taskId))
    .reduce(
      (newest, row) => (row && (!newest || isNewerVersion(row, newest)) ? row : newest),
      queryClient.getQueryData<Task>(taskKeys.detail(taskId)),
    );
}

function writeTask(queryClient: QueryClient, task: Task): void {
  if (queryClient.getQueryState(taskKeys.detail(task.id))) {
    queryClient.setQueryData(taskKeys.detail(task.id), task);
  }
  updateLists(queryClient, (list, filters) => applyTask(list, task, filters));
}

export function invalidateTotals(queryClient: QueryClient, projectId: string): void {
  void queryClient.invalidateQueries({ queryKey: taskKeys.totals({ projectId }) });
}

/** Writes a task from the server to its detail and to every list, unless the cache is newer. */
export function storeTask(queryClient: QueryClient, task: Task): void {
  const cachedTask = findCachedTask(queryClient, task.id);
  if (!cachedTask || !isNewerVersion(cachedTask, task)) {
    writeTask(queryClient, task);
  }
  invalidateTotals(queryClient, task.projectId);
}

export function patchTask(
  queryClient: QueryClient,
  taskId: string,
  getChanges: (task: Task) => Partial<Task>,
): void {
  const task = findCachedTask(queryClient, taskId);
  if (task) {
    writeTask(queryClient, { ...task, ...getChanges(task) });
  }
}

export function removeListedTasks(
  queryClient: QueryClient,
  isRemoved: (task: Task) => boolean,
): void {
  updateLists(queryClient, (list) => {
    if (!list.pages.some((page) => page.items.some(isRemoved))) {
      return undefined;
    }
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.filter((task) => !isRemoved(task)),
    }));
    return { ...list, pages };
  });
}

/** An open detail screen refetches, and then shows that the task is no longer available. */
export function removeTasks(queryClient: QueryClient, isRemoved: (task: Task) => boolean): void {
  removeListedTasks(queryClient, isRemoved);
  for (const [queryKey, task] of queryClient.getQueriesData<Task>({ queryKey: taskKeys.details })) {
    if (task && isRemoved(task)) {
      void queryClient.resetQueries({ queryKey });
    }
  }
}
