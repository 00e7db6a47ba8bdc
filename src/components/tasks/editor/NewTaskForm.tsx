import type { ReactNode } from 'react';

import { EMPTY_TASK_FORM } from '@/hooks/tasks/taskForm';
import { splitMessageText } from '@/hooks/tasks/taskInput';
import { useCreateTask } from '@/hooks/tasks/useCreateTask';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TaskFormView } from './TaskFormView';

interface NewTaskFormProps {
  projectId?: string;
  assigneeId?: string;
  sourceMessageId?: string;
  sourceText?: string;
}

export function NewTaskForm({
  projectId = '',
  assigneeId,
  sourceMessageId,
  sourceText = '',
}: NewTaskFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { saveTask, isUnconfirmed } = useCreateTask(sourceMessageId);
  const taskForm = useTaskForm({
    initialValues: {
      ...EMPTY_TASK_FORM,
      ...splitMessageText(sourceText),
      projectId,
      assigneeIds: assigneeId ? [assigneeId] : [],
    },
    saveTask,
    onSaved: ({ id }) => navigation.replace('TaskDetail', { taskId: id }),
  });
  return <TaskFormView isUnconfirmed={isUnconfirmed} taskForm={taskForm} />;
}
