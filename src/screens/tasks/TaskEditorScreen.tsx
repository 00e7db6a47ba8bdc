import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { ExistingTaskForm } from '@/components/tasks/editor/ExistingTaskForm';
import { NewTaskForm } from '@/components/tasks/editor/NewTaskForm';
import { TaskSkeleton } from '@/components/tasks/TaskSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useProjects } from '@/hooks/projects/useProjects';
import { useTask } from '@/hooks/tasks/useTask';
import type { RootStackParams, ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { taskId, ...newTaskParams } = route.params ?? {};
  return (
    <Screen>
      {taskId ? (
        <ExistingTaskEditor key={taskId} taskId={taskId} />
      ) : (
        <NewTaskEditor {...newTaskParams} />
      )}
    </Screen>
  );
}

function ExistingTaskEditor({ taskId }: { taskId: string }) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const query = useTask(taskId);

  return (
    <>
      {!query.data && (
        <ScreenHeader backIcon="close" onBack={navigation.goBack} title={t('detail.edit')} />
      )}
      <QueryView
        query={query}
        skeleton={<TaskSkeleton />}
        unavailable={<UnavailableState onBack={navigation.goBack} />}
      >
        {(task) => <ExistingTaskForm task={task} />}
      </QueryView>
    </>
  );
}

function NewTaskEditor({ projectId, ...source }: NonNullable<RootStackParams['TaskEditor']>) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const query = useProjects();
  const projects = query.data?.filter(({ canCreateTasks }) => canCreateTasks) ?? [];
  // The form keeps its typed text when the last active project is archived meanwhile.
  const [isFormShown, setIsFormShown] = useState(false);
  if (projects.length > 0 && !isFormShown) {
    setIsFormShown(true);
  }

  if (isFormShown) {
    const initialProject =
      projects.length === 1 ? projects[0] : projects.find(({ id }) => id === projectId);
    return <NewTaskForm {...source} projectId={initialProject?.id} />;
  }
  return (
    <>
      <ScreenHeader backIcon="close" onBack={navigation.goBack} title={t('newTask')} />
      <QueryView query={query} skeleton={<TaskSkeleton />}>
        {() => (
          <EmptyState
            action={{
              label: t('myTasks.openProjects'),
              onPress: () => navigation.popTo('Tabs', { screen: 'ProjectsTab' }),
            }}
            icon={FolderKanban}
            message={t('editor.noProjectsMessage')}
            title={t('editor.noProjectsTitle')}
          />
        )}
      </QueryView>
    </>
  );
}
