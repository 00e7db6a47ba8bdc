import { FakeServer } from '@dev/fakeServer/FakeServer';
import { QueryClient } from '@tanstack/react-query';

import type { Task, TaskFilters } from '@/services/tasks.service';
import { flattenPages, type PagedData } from '@/utils/pages';

import { storeTask, taskKeys } from './taskCache';

function cacheList(filters: TaskFilters, items: Task[], nextCursor: string | null = null) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = taskKeys.list(filters);
  queryClient.setQueryData(queryKey, { pages: [{ items, nextCursor }], pageParams: [null] });
  return {
    queryClient,
    getRows: () => flattenPages(queryClient.getQueryData<PagedData<Task>>(queryKey)),
  };
}

describe('storeTask', () => {
  it('ignores a version that is older than the cached one', () => {
    const { tasks } = new FakeServer();
    const olderTask = tasks.addTask();
    const newerTask = tasks.updateTask(olderTask.id, { priority: 'high' });
    const { queryClient, getRows } = cacheList({}, [newerTask]);

    storeTask(queryClient, olderTask);

    expect(getRows()).toEqual([newerTask]);
  });

  it('accepts a translation, which keeps updatedAt', () => {
    const task = new FakeServer().tasks.addTask();
    const { queryClient, getRows } = cacheList({}, [task]);

    storeTask(queryClient, { ...task, displayTitle: 'Anmeldung reparieren' });

    expect(getRows()[0]?.displayTitle).toBe('Anmeldung reparieren');
  });

  it('moves a row whose sort field changed', () => {
    const { tasks } = new FakeServer();
    const firstTask = tasks.addTask({ dueDate: '2027-06-01' });
    const secondTask = tasks.addTask({ dueDate: '2027-06-02' });
    const { queryClient, getRows } = cacheList({ sort: 'dueDate' }, [firstTask, secondTask]);

    storeTask(queryClient, tasks.updateTask(firstTask.id, { dueDate: null }));

    expect(getRows().map(({ id }) => id)).toEqual([secondTask.id, firstTask.id]);
  });

  it('leaves a task that sorts after the loaded pages to the next page', () => {
    const { tasks } = new FakeServer();
    const olderTask = tasks.addTask();
    const loadedTask = tasks.addTask();
    const { queryClient, getRows } = cacheList({}, [loadedTask], 'cursor');

    storeTask(queryClient, olderTask);

    expect(getRows()).toEqual([loadedTask]);
  });
});
