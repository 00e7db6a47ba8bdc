import { type ReactNode, useState } from 'react';

import { EMPTY_TASK_FORM, toRequestFields } from '@/hooks/tasks/taskForm';
import { splitMessageText } from '@/hooks/tasks/taskInput';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createTask } from '@/services/tasks.service';
import { generateId } from '@/utils/generateId';

import { TaskFormView } from './TaskFormView';

interface NewTaskFormProps {
  projectId?: string;
  sourceMessageId?: string;
  sourceText?: string;
}

export function NewTaskForm({
  projectId = '',
  sourceMessageId,
  sourceText = '',
}: NewTaskFormProps): ReactNode {
  const navigation = useAppNavigation();
  // A retry after a lost response repeats the id, and so creates no second task.
  const [id] = useState(generateId);
  const taskForm = useTaskForm({
    initialValues: { ...EMPTY_TASK_FORM, ...splitMessageText(sourceText), projectId },
    saveTask: (values) =>
      createTask({ ...toRequestFields(values), id, projectId: values.projectId, sourceMessageId }),
    onSaved: () => navigation.replace('TaskDetail', { taskId: id }),
  });
  return <TaskFormView taskForm={taskForm} />;
}
