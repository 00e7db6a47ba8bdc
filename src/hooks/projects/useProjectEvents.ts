import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/common/useSocketEvent';

import { getProjectQueryKey, projectListQuery, storeProject } from './useProjects';

/** Loads the projects and applies their events. Mounted once while signed in. */
export function useProjectEvents(): void {
  const queryClient = useQueryClient();
  useQuery({ ...projectListQuery, notifyOnChangeProps: [] });

  useSocketEvent('project.updated', (project) => storeProject(queryClient, project));

  useSocketEvent('project.removed', ({ id }) => {
    queryClient.setQueryData(projectListQuery.queryKey, (projects) =>
      projects?.filter((project) => project.id !== id),
    );
    void queryClient.resetQueries({ queryKey: getProjectQueryKey(id) });
  });
}
