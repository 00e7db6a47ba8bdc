import { useState } from 'react';

import { NetworkError } from '@/api/apiError';
import { createTask, type Task, updateTask } from '@/services/tasks.service';
import { generateId } from '@/utils/generateId';

import { getChangedFields, type TaskFormValues, toRequestFields } from './taskForm';

interface TaskCreation {
  saveTask: (values: TaskFormValues) => Promise<Task>;
  /** True after a request without a response, which may have created the task. */
  isUnconfirmed: boolean;
}

/** Every attempt sends the same id, so a retry creates no second task. */
export function useCreateTask(sourceMessageId: string | undefined): TaskCreation {
  const [id] = useState(generateId);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  async function saveTask(values: TaskFormValues): Promise<Task> {
    const body = { ...toRequestFields(values), id, projectId: values.projectId, sourceMessageId };
    const task = await createTask(body).catch((error: unknown) => {
      setIsUnconfirmed(isUnconfirmed || error instanceof NetworkError);
      throw error;
    });
    // The server answers a repeated id with the stored row, which lacks the edits made since.
    const changes = isUnconfirmed ? getChangedFields(values, task, task) : {};
    return Object.keys(changes).length > 0 ? updateTask(id, changes) : task;
  }

  return { saveTask, isUnconfirmed };
}
