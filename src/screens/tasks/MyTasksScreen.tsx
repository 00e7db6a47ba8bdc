import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { TaskSectionList } from '@/components/tasks/list/TaskSectionList';
import { type Appearance, STATUS_APPEARANCE } from '@/components/tasks/taskAppearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useProjects } from '@/hooks/projects/useProjects';
import { type MyTasksGroup, useMyTasks } from '@/hooks/tasks/useMyTasks';
import { useToday } from '@/hooks/tasks/useToday';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const GROUP_APPEARANCE: Record<MyTasksGroup, Appearance> = {
  overdue: { icon: CircleAlert, tone: 'red' },
  today: { icon: Sun, tone: 'brand' },
  upcoming: { icon: CalendarDays, tone: 'blue' },
  undated: { icon: CalendarOff, tone: 'neutral' },
  review: STATUS_APPEARANCE.review,
};

export function MyTasksScreen(): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const isClient = user.role === 'client';
  const today = useToday();
  const myTasks = useMyTasks(today);
  const { data: projects = [] } = useProjects();

  const emptyState = (
    <EmptyState
      action={{
        label: t('myTasks.openProjects'),
        onPress: () => navigation.navigate('Tabs', { screen: 'ProjectsTab' }),
      }}
      icon={CircleCheck}
      message={t(isClient ? 'board.emptyClientMessage' : 'myTasks.emptyMessage')}
      title={t('myTasks.emptyTitle')}
      tone="green"
    />
  );

  return (
    <Screen>
      <LargeTitleHeader title={t('common:tabs.myTasks')} />
      <QueryView query={myTasks} skeleton={<ListSkeleton variant="card" />}>
        {(sections) => (
          <TaskSectionList
            emptyState={emptyState}
            getProjectName={(projectId) => projects.find(({ id }) => id === projectId)?.name ?? ''}
            onRefresh={myTasks.refetch}
            sections={sections.map(({ group, tasks, nextPage }) => ({
              ...GROUP_APPEARANCE[group],
              key: group,
              title: t(`groups.${group}`),
              taskCount: nextPage ? undefined : tasks.length,
              tasks,
              nextPage,
            }))}
            today={today}
          />
        )}
      </QueryView>
      {projects.some(({ canCreateTasks }) => canCreateTasks) && (
        <FloatingButton
          disabled={!isOnline}
          icon={Plus}
          label={t('newTask')}
          onPress={() =>
            navigation.navigate('TaskEditor', isClient ? undefined : { assigneeId: user.id })
          }
        />
      )}
    </Screen>
  );
}
