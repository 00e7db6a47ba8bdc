import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/common/useSocketEvent';

import { invalidateTotals, patchTask, removeTasks, storeTask } from './taskCache';

/** Applies task events to the cache. Mounted once while signed in. */
export function useTaskEvents(): void {
  const queryClient = useQueryClient();

  useSocketEvent('task.updated', (task) => storeTask(queryClient, task));

  useSocketEvent('task.thread_updated', ({ id, ...threadFields }) =>
    patchTask(queryClient, id, () => threadFields),
  );

  useSocketEvent('task.removed', ({ id, projectId }) => {
    removeTasks(queryClient, (task) => task.id === id);
    invalidateTotals(queryClient, projectId);
  });

  useSocketEvent('project.removed', ({ id }) =>
    removeTasks(queryClient, (task) => task.projectId === id),
  );
}
