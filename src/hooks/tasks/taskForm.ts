import { z } from 'zod';

import type { Task, TaskUpdate } from '@/services/tasks.service';

import { descriptionSchema, titleSchema } from './taskInput';
import type { TaskPlanning } from './useTask';

export type TaskFormValues = TaskPlanning &
  Pick<Task, 'projectId' | 'title' | 'description' | 'status' | 'attachments' | 'wikiLinks'>;

/** The other fields are chosen in sheets, which accept only valid values. */
export const taskFormSchema = z.object({
  projectId: z.string().min(1, 'project_required'),
  title: titleSchema,
  description: descriptionSchema,
  status: z.custom<Task['status']>(),
  priority: z.custom<Task['priority']>(),
  dueDate: z.string().nullable(),
  estimateHours: z.number().nullable(),
  tags: z.array(z.string()),
  assigneeIds: z.array(z.string()),
  attachments: z.custom<Task['attachments']>(),
  wikiLinks: z.custom<Task['wikiLinks']>(),
});

export const EMPTY_TASK_FORM: TaskFormValues = {
  projectId: '',
  title: '',
  description: '',
  status: 'todo',
  priority: 'normal',
  dueDate: null,
  estimateHours: null,
  tags: [],
  assigneeIds: [],
  attachments: [],
  wikiLinks: [],
};

/** Takes the original title and description, never their translations. */
export function toFormValues(task: Task): TaskFormValues {
  const { projectId, title, description, status, priority, dueDate, estimateHours } = task;
  const { tags, assigneeIds, attachments, wikiLinks } = task;
  return {
    projectId,
    title,
    description,
    status,
    priority,
    dueDate,
    estimateHours,
    tags,
    assigneeIds,
    attachments,
    wikiLinks,
  };
}

export function toRequestFields(values: TaskFormValues): Required<TaskUpdate> {
  const { title, description, status, priority, dueDate, estimateHours, tags, assigneeIds } =
    values;
  return {
    title,
    description,
    status,
    priority,
    dueDate,
    estimateHours,
    tags,
    assigneeIds,
    attachmentIds: values.attachments.map(({ id }) => id),
    wikiLinks: values.wikiLinks.map(({ pageId, headingSlug }) => ({ pageId, headingSlug })),
  };
}

/** Returns the fields of `values` that differ from `initialTask`, the row when editing began. */
export function getChangedFields(
  values: TaskFormValues,
  initialTask: Task,
  latestTask: Task,
): TaskUpdate {
  const initialFields: Record<string, unknown> = toRequestFields(initialTask);
  const changes: TaskUpdate = Object.fromEntries(
    Object.entries(toRequestFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
  if (changes.attachmentIds) {
    changes.attachmentIds = mergeAttachmentIds(changes.attachmentIds, initialTask, latestTask);
  }
  return changes;
}

/** The server deletes a file that the list omits, so a colleague's changes are carried over. */
function mergeAttachmentIds(editedIds: string[], initialTask: Task, latestTask: Task): string[] {
  const isInitial = (id: string) => initialTask.attachmentIds.includes(id);
  const keptIds = latestTask.attachmentIds.filter((id) => !isInitial(id) || editedIds.includes(id));
  return [...keptIds, ...editedIds.filter((id) => !isInitial(id))];
}
