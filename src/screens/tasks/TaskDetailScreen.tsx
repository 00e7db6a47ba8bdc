import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationView } from '@/components/chat/ConversationView';
import { QueryView } from '@/components/common/QueryView';
import { TaskDetails } from '@/components/tasks/detail/TaskDetails';
import { TaskSkeleton } from '@/components/tasks/TaskSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useConversation } from '@/hooks/inbox/useConversation';
import { useProjects } from '@/hooks/projects/useProjects';
import { useTask } from '@/hooks/tasks/useTask';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { taskId, messageId, tab = messageId ? 'thread' : 'details' } = route.params;
  const query = useTask(taskId);
  const { data: conversation } = useConversation(query.data?.conversationId);
  const projectName = useProjects().data?.find(({ id }) => id === query.data?.projectId)?.name;

  return (
    <Screen hasBottomInset={tab === 'details'}>
      <ScreenHeader
        actions={
          query.data?.canEdit && (
            <IconButton
              disabled={!isOnline}
              icon={Pencil}
              label={t('detail.edit')}
              onPress={() => navigation.navigate('TaskEditor', { taskId })}
            />
          )
        }
        onBack={navigation.goBack}
        subtitle={projectName}
        title={query.data?.displayTitle ?? t('detail.title')}
      />
      <QueryView
        query={query}
        skeleton={<TaskSkeleton />}
        unavailable={<UnavailableState onBack={navigation.goBack} />}
      >
        {(task) => (
          <>
            <SegmentedTabs
              onSelect={(selectedTab) =>
                navigation.setParams({ tab: selectedTab, messageId: undefined })
              }
              selectedKey={tab}
              tabs={[
                { key: 'details', label: t('detail.details') },
                { key: 'thread', label: t('detail.thread'), badgeCount: conversation?.unreadCount },
              ]}
            />
            {tab === 'details' ? (
              <TaskDetails onRefresh={query.refetch} projectName={projectName} task={task} />
            ) : (
              <ConversationView conversationId={task.conversationId} messageId={messageId} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
