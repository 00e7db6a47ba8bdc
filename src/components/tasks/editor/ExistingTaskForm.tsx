import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { isNewerVersion } from '@/hooks/tasks/taskFilters';
import { getChangedFields, toFormValues } from '@/hooks/tasks/taskForm';
import { useTaskForm } from '@/hooks/tasks/useTaskForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { type Task, updateTask } from '@/services/tasks.service';

import { useStyles } from './ExistingTaskForm.styles';
import { TaskFormView } from './TaskFormView';

/** `task` stays live. The form starts from its first version and sends only what differs from it. */
export function ExistingTaskForm({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [initialTask] = useState(task);
  const taskForm = useTaskForm({
    initialValues: toFormValues(initialTask),
    saveTask: (values) => updateTask(task.id, getChangedFields(values, initialTask, task)),
    onSaved: () => navigation.popTo('TaskDetail', { taskId: task.id }),
  });

  const notice = isNewerVersion(task, initialTask) && !taskForm.isSaving && (
    <View style={styles.notice}>
      <Notice
        kind="warning"
        message={t('editor.updatedMessage')}
        title={t('editor.updatedTitle')}
      />
    </View>
  );
  return <TaskFormView notice={notice} task={task} taskForm={taskForm} />;
}
