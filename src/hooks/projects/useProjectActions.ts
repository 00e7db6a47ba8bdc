import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useCurrentUser } from '@/contexts/SessionContext';
import { type MutationForm, useMutationForm } from '@/hooks/common/useMutationForm';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import {
  addProjectMembers,
  createProject,
  type Project,
  type ProjectChanges,
  type ProjectCreate,
  removeProjectMember,
  updateProject,
} from '@/services/projects.service';
import { nameSchema } from '@/utils/accountSchemas';

import { getProjectQueryKey, projectListQuery, storeProject } from './useProjects';

interface ProjectActions {
  /** Rejects on failure, so that the form can keep the typed name. */
  renameProject: (name: string) => Promise<void>;
  changeProject: (changes: ProjectChanges) => void;
  addMembers: (userIds: string[]) => void;
  removeMember: (userId: string) => void;
}

function useProjectMutation<Variables>(
  project: Project,
  mutationFn: (projectId: string, variables: Variables) => Promise<Project>,
  getExpectedChanges: (variables: Variables) => Partial<Project>,
): UseMutationResult<Project, Error, Variables> {
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    mutationFn: (variables: Variables) => mutationFn(project.id, variables),
    getQueryKeys: () => [projectListQuery.queryKey, getProjectQueryKey(project.id)],
    updateCache: (variables) =>
      storeProject(queryClient, { ...project, ...getExpectedChanges(variables) }),
    onSuccess: (savedProject) => storeProject(queryClient, savedProject),
  });
}

export function useProjectActions(project: Project): ProjectActions {
  const queryClient = useQueryClient();
  const update = useProjectMutation(project, updateProject, (changes) => changes);
  const addition = useProjectMutation(project, addProjectMembers, (userIds) => ({
    memberIds: [...project.memberIds, ...userIds],
  }));
  const removal = useProjectMutation(project, removeProjectMember, (userId) => ({
    memberIds: project.memberIds.filter((id) => id !== userId),
  }));

  return {
    renameProject: async (name) =>
      storeProject(queryClient, await updateProject(project.id, { name })),
    changeProject: update.mutate,
    addMembers: addition.mutate,
    removeMember: removal.mutate,
  };
}

export function useNewProjectForm(
  onCreated: (project: Project) => void,
): MutationForm<ProjectCreate> {
  const queryClient = useQueryClient();
  const { readLanguage } = useCurrentUser();
  return useMutationForm({
    schema: z.object({ name: nameSchema, language: z.string() }),
    defaultValues: { name: '', language: readLanguage },
    mutationFn: createProject,
    onSuccess(project) {
      storeProject(queryClient, project);
      onCreated(project);
    },
  });
}
