import { type ReactNode, useState } from 'react';

import { isNewerVersion } from '@/hooks/tasks/taskFilters';
import { getChangedFields, toFormValues } from '@/hooks/tasks/taskForm';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { type Task, updateTask } from '@/services/tasks.service';

import { TaskFormView } from './TaskFormView';

/** `task` stays live. The form starts from its first version and sends only what differs from it. */
export function ExistingTaskForm({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const [initialTask] = useState(task);
  const taskForm = useTaskForm({
    initialValues: toFormValues(initialTask),
    saveTask: (values) => updateTask(task.id, getChangedFields(values, initialTask, task)),
    onSaved: () => navigation.popTo('TaskDetail', { taskId: task.id }),
  });

  return (
    <TaskFormView
      isOutdated={isNewerVersion(task, initialTask) && !taskForm.isSaving}
      task={task}
      taskForm={taskForm}
    />
  );
}
