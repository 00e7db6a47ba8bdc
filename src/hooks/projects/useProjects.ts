import {
  type QueryClient,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchProject, fetchProjects, type Project } from '@/services/projects.service';
import { upsertRow } from '@/utils/pages';

// Rows of many lists read these queries, and events keep them current.
const STALE_TIME_MS = 60_000;

export const projectListQuery = queryOptions({
  queryKey: ['projects'],
  queryFn: fetchProjects,
  staleTime: STALE_TIME_MS,
});

export function getProjectQueryKey(projectId: string | undefined): (string | undefined)[] {
  return ['project', projectId];
}

function findCachedProject(
  queryClient: QueryClient,
  projectId: string | undefined,
): Project | undefined {
  return queryClient.getQueryData(projectListQuery.queryKey)?.find(({ id }) => id === projectId);
}

export function storeProject(queryClient: QueryClient, project: Project): void {
  queryClient.setQueryData(getProjectQueryKey(project.id), project);
  queryClient.setQueryData(
    projectListQuery.queryKey,
    (projects) => projects && upsertRow(projects, project),
  );
}

function sortByName(projects: Project[]): Project[] {
  return [...projects].sort((first, second) => first.name.localeCompare(second.name));
}

/** Every project that the user sees, archived ones included, by name. */
export function useProjects(options?: {
  refetchInterval: number | false;
}): UseQueryResult<Project[]> {
  return useQuery({ ...projectListQuery, ...options, select: sortByName });
}

export function useProject(projectId: string | undefined): UseQueryResult<Project> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getProjectQueryKey(projectId),
    queryFn: projectId ? () => fetchProject(projectId) : skipToken,
    initialData: () => findCachedProject(queryClient, projectId),
    initialDataUpdatedAt: () => queryClient.getQueryState(projectListQuery.queryKey)?.dataUpdatedAt,
    staleTime: STALE_TIME_MS,
  });
}
