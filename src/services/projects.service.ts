import { apiClient } from '@/api/apiClient';
import { fetchAllPages } from '@/api/pagination';
import type { Schema } from '@/api/types';

export type Project = Schema<'ProjectRead'>;
export type ProjectCreate = Schema<'ProjectCreate'>;
export type ProjectChanges = Partial<Pick<Project, 'name' | 'language' | 'archived'>>;
export type ProjectTaskCounts = Schema<'ProjectTaskCounts'>;

export function fetchProjects(): Promise<Project[]> {
  return fetchAllPages<Project>('/projects');
}

export async function fetchProject(projectId: string): Promise<Project> {
  const { data } = await apiClient.get<Project>(`/projects/${projectId}`);
  return data;
}

export function fetchProjectTaskCounts(): Promise<ProjectTaskCounts[]> {
  return fetchAllPages<ProjectTaskCounts>('/project-task-counts');
}

export async function createProject(project: ProjectCreate): Promise<Project> {
  const { data } = await apiClient.post<Project>('/projects', project);
  return data;
}

export async function updateProject(projectId: string, changes: ProjectChanges): Promise<Project> {
  const { data } = await apiClient.patch<Project>(`/projects/${projectId}`, changes);
  return data;
}

export async function addProjectMembers(projectId: string, userIds: string[]): Promise<Project> {
  await Promise.all(userIds.map((id) => apiClient.put(`/projects/${projectId}/members/${id}`)));
  return fetchProject(projectId);
}

export async function removeProjectMember(projectId: string, userId: string): Promise<Project> {
  const { data } = await apiClient.delete<Project>(`/projects/${projectId}/members/${userId}`);
  return data;
}
