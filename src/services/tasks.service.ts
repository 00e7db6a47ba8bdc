import { apiClient } from '@/api/apiClient';
import type { operations } from '@/api/schema.generated';
import type { Page, Schema } from '@/api/types';

export type Task = Schema<'TaskRead'>;
export type TaskStatus = Schema<'TaskStatus'>;
export type TaskPriority = Schema<'TaskPriority'>;
export type TaskCreate = Schema<'TaskCreate'>;
export type TaskUpdate = Schema<'TaskUpdate'>;
export type ChecklistItem = Schema<'ChecklistItem'>;
export type ChecklistItemUpdate = Schema<'ChecklistItemUpdate'>;
export type StatusTotal = Schema<'StatusTotal'>;
export type TaskListParams = NonNullable<operations['list_tasks']['parameters']['query']>;
export type TaskFilters = Omit<TaskListParams, 'cursor' | 'limit' | 'q'>;

export async function fetchTasks(params: TaskListParams, signal: AbortSignal): Promise<Page<Task>> {
  const { data } = await apiClient.get<Page<Task>>('/tasks', { params, signal });
  return data;
}

export async function fetchTaskTotals(params: TaskFilters): Promise<StatusTotal[]> {
  const { data } = await apiClient.get<Schema<'TaskTotals'>>('/tasks/totals', { params });
  return data.items;
}

export async function fetchTags(projectId: string): Promise<string[]> {
  const { data } = await apiClient.get<Schema<'TaskTags'>>('/tasks/tags', {
    params: { projectId },
  });
  return data.items;
}

export async function fetchTask(taskId: string): Promise<Task> {
  const { data } = await apiClient.get<Task>(`/tasks/${taskId}`);
  return data;
}

export async function createTask(task: TaskCreate): Promise<Task> {
  const { data } = await apiClient.post<Task>('/tasks', task);
  return data;
}

export async function updateTask(taskId: string, changes: TaskUpdate): Promise<Task> {
  const { data } = await apiClient.patch<Task>(`/tasks/${taskId}`, changes);
  return data;
}

export async function deleteTask(taskId: string): Promise<void> {
  await apiClient.delete(`/tasks/${taskId}`);
}

export async function restoreTask(taskId: string): Promise<Task> {
  const { data } = await apiClient.post<Task>(`/tasks/${taskId}/restore`);
  return data;
}

export async function setFollowing(taskId: string, isFollowing: boolean): Promise<Task> {
  const method = isFollowing ? 'PUT' : 'DELETE';
  const { data } = await apiClient.request<Task>({ method, url: `/tasks/${taskId}/follow` });
  return data;
}

export async function addChecklistItem(taskId: string, { id, text }: ChecklistItem): Promise<Task> {
  const { data } = await apiClient.post<Task>(`/tasks/${taskId}/checklist`, { id, text });
  return data;
}

export async function updateChecklistItem(
  taskId: string,
  itemId: string,
  changes: ChecklistItemUpdate,
): Promise<Task> {
  const { data } = await apiClient.patch<Task>(`/tasks/${taskId}/checklist/${itemId}`, changes);
  return data;
}

export async function deleteChecklistItem(taskId: string, itemId: string): Promise<Task> {
  const { data } = await apiClient.delete<Task>(`/tasks/${taskId}/checklist/${itemId}`);
  return data;
}
