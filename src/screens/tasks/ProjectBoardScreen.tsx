import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNotFoundError } from '@/api/apiError';
import { QueryView } from '@/components/common/QueryView';
import { BoardFilterBar } from '@/components/tasks/list/BoardFilterBar';
import { TaskSectionList } from '@/components/tasks/list/TaskSectionList';
import { STATUS_APPEARANCE } from '@/components/tasks/taskAppearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useProject } from '@/hooks/projects/useProjects';
import { useProjectSummary } from '@/hooks/projects/useProjectSummary';
import { type BoardFilters, useBoard } from '@/hooks/tasks/useBoard';
import { useToday } from '@/hooks/tasks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Project } from '@/services/projects.service';

import { useStyles } from './ProjectBoardScreen.styles';

export function ProjectBoardScreen({ route }: ScreenProps<'ProjectBoard'>): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useAppNavigation();
  const { projectId } = route.params;
  const { data: project, error } = useProject(projectId);
  const summary = useProjectSummary(project);
  const conversationId = project?.conversationId;

  return (
    <Screen>
      <ScreenHeader
        actions={
          project && (
            <>
              {conversationId && (
                <IconButton
                  icon={MessageCircle}
                  label={t('board.openChat')}
                  onPress={() => navigation.navigate('Conversation', { conversationId })}
                />
              )}
              <IconButton
                icon={Settings}
                label={t('board.openSettings')}
                onPress={() => navigation.navigate('ProjectSettings', { projectId })}
              />
            </>
          )
        }
        onBack={navigation.goBack}
        subtitle={summary}
        title={project?.name ?? t('fields.project')}
      />
      {isNotFoundError(error) ? (
        <UnavailableState onBack={navigation.goBack} />
      ) : (
        <Board key={projectId} project={project} projectId={projectId} />
      )}
    </Screen>
  );
}

function Board({ projectId, project }: { projectId: string; project: Project | undefined }) {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isClient = useCurrentUser().role === 'client';
  const today = useToday();
  const [filters, setFilters] = useState<BoardFilters>({});
  const board = useBoard(projectId, filters, today);

  const isFiltered = Object.values(filters).some(Boolean);
  const isEmpty = !isFiltered && board.data?.every(({ taskCount }) => taskCount === 0);
  const newTaskAction = project?.canCreateTasks
    ? {
        label: t('newTask'),
        onPress: () => navigation.navigate('TaskEditor', { projectId }),
        disabled: !isOnline,
      }
    : undefined;

  const emptyState = isFiltered ? (
    <EmptyState
      action={{ label: t('board.clearFilters'), onPress: () => setFilters({}) }}
      icon={SearchX}
      message={t('board.noMatchesMessage')}
      title={t('board.noMatchesTitle')}
    />
  ) : (
    <EmptyState
      action={newTaskAction}
      icon={ClipboardList}
      message={newTaskAction && t(isClient ? 'board.emptyClientMessage' : 'board.emptyMessage')}
      title={t('board.emptyTitle')}
    />
  );

  return (
    <>
      {project?.archived && (
        <View style={styles.notice}>
          <Notice message={t('archived')} />
        </View>
      )}
      {!isEmpty && <BoardFilterBar filters={filters} onChange={setFilters} projectId={projectId} />}
      <QueryView query={board} skeleton={<ListSkeleton variant="card" />}>
        {(sections) => (
          <TaskSectionList
            emptyState={emptyState}
            onRefresh={board.refetch}
            sections={sections.map(({ status, ...section }) => ({
              ...section,
              ...STATUS_APPEARANCE[status],
              key: `${projectId}:${status}`,
              title: t(`status.${status}`),
            }))}
            today={today}
          />
        )}
      </QueryView>
      {newTaskAction && board.data && !isEmpty && <FloatingButton {...newTaskAction} icon={Plus} />}
    </>
  );
}
