import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { fetchTags, fetchTasks, type Task, type TaskFilters } from '@/services/tasks.service';
import { cursorPagination, flattenPages } from '@/utils/pages';

import { taskKeys } from './taskCache';

const PAGE_SIZE = 25;
const SEARCH_GC_TIME_MS = 60_000;

export interface TaskList {
  /** Undefined until the first page has loaded. */
  tasks: Task[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
  /** Undefined once every page has loaded. */
  nextPage: { load: () => void; isLoading: boolean } | undefined;
}

/** The rows of one or more sections, in the shape that `QueryView` takes. */
export interface SectionsQuery<Section> extends Omit<TaskList, 'tasks' | 'nextPage'> {
  data: Section[] | undefined;
}

export function useTaskList(filters: TaskFilters): TaskList {
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: taskKeys.list(filters),
    queryFn: ({ pageParam, signal }) =>
      fetchTasks({ ...filters, cursor: pageParam, limit: PAGE_SIZE }, signal),
    refetchInterval: useVisibleRefetchInterval(),
    // Structural sharing compares by index, so one inserted row would re-render all that follow it.
    structuralSharing: false,
  });
  return {
    tasks: query.data && flattenPages(query.data),
    error: query.error,
    isPaused: query.isPaused,
    refetch: query.refetch,
    nextPage: query.hasNextPage
      ? { load: () => void query.fetchNextPage(), isLoading: query.isFetchingNextPage }
      : undefined,
  };
}

export function combineLists<Section>(
  lists: TaskList[],
  sections: Section[],
): SectionsQuery<Section> {
  return {
    data: lists.every(({ tasks }) => tasks) ? sections : undefined,
    error: lists.find(({ error }) => error)?.error ?? null,
    isPaused: lists.some(({ isPaused }) => isPaused),
    refetch: () => Promise.all(lists.map(({ refetch }) => refetch())),
  };
}

/** The project's tags, most used first. */
export function useTags(projectId: string): string[] {
  const query = useQuery({
    queryKey: taskKeys.tags(projectId),
    queryFn: () => fetchTags(projectId),
    enabled: projectId !== '',
  });
  return query.data ?? [];
}

/** The newest matches in all projects. */
export function useTaskSearch(searchText: string): UseQueryResult<Task[]> {
  return useQuery({
    queryKey: taskKeys.search(searchText),
    queryFn: async ({ signal }) =>
      (await fetchTasks({ q: searchText, limit: PAGE_SIZE }, signal)).items,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
    meta: { isPersisted: false },
  });
}
