import Bell from 'lucide-react-native/icons/bell';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskAttachments } from '@/components/attachments/TaskAttachments';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { FormRow } from '@/components/ui/FormRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TaskWikiLinks } from '@/components/wiki/TaskWikiLinks';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useMember } from '@/hooks/members/useMembers';
import { isOverdue } from '@/hooks/tasks/taskFilters';
import { useDeleteTask } from '@/hooks/tasks/useDeleteTask';
import { useSetFollowing, useUpdatePlanning } from '@/hooks/tasks/useTask';
import { useToday } from '@/hooks/tasks/useToday';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Task } from '@/services/tasks.service';

import { PlanningFields } from '../fields/PlanningFields';
import { Checklist } from './Checklist';
import { StatusControl } from './StatusControl';
import { TaskText } from './TaskText';

interface TaskDetailsProps {
  task: Task;
  projectName: string | undefined;
  onRefresh: () => Promise<unknown>;
}

/** The Details tab of Task detail. */
export function TaskDetails({ task, projectName, onRefresh }: TaskDetailsProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const { formatDateTime } = useFormatters();
  const updatePlanning = useUpdatePlanning(task.id);
  const setFollowing = useSetFollowing(task.id);
  const deleteTask = useDeleteTask();
  const creatorName = useMember(task.creatorId)?.displayName ?? t('common:unknownMember');
  const closerName = useMember(task.closedBy)?.displayName;
  const { sourceMessage } = task;

  const historyLines = [
    t('detail.createdBy', { name: creatorName, date: formatDateTime(task.createdAt) }),
    closerName && t('detail.closedBy', { name: closerName }),
  ];

  function openBoard() {
    const params = {
      screen: 'ProjectBoard',
      params: { projectId: task.projectId },
      initial: false,
    } as const;
    navigation.navigate('Tabs', { screen: 'ProjectsTab', params }, { pop: true });
  }

  function handleDelete() {
    deleteTask(task.id);
    navigation.goBack();
  }

  return (
    <FormScrollView refreshControl={<AppRefreshControl onRefresh={onRefresh} />}>
      {task.isArchived && <Notice message={t('archived')} />}
      <TaskText task={task} />
      <StatusControl task={task} />
      <PlanningFields
        canAssign={task.canAssign && isOnline}
        canEdit={task.canEdit && isOnline}
        isOverdue={isOverdue(task, today)}
        key={today}
        onChange={updatePlanning}
        projectId={task.projectId}
        values={task}
      />
      <Checklist task={task} />
      <TaskWikiLinks links={task.wikiLinks} />
      <TaskAttachments attachments={task.attachments} />
      <RowGroup footer={historyLines.filter(Boolean).join('\n')}>
        <SwitchRow
          description={t('detail.followDescription')}
          disabled={!isOnline}
          icon={Bell}
          label={t('detail.follow')}
          onValueChange={setFollowing}
          value={task.isFollowing}
        />
        <FormRow
          icon={FolderKanban}
          label={t('fields.project')}
          onPress={openBoard}
          value={projectName}
        />
        {sourceMessage && (
          <FormRow
            icon={MessageSquareQuote}
            label={t('detail.sourceMessage')}
            onPress={() =>
              navigation.navigate('Conversation', {
                conversationId: sourceMessage.conversationId,
                messageId: sourceMessage.id,
              })
            }
          />
        )}
        {task.canDelete && (
          <FormRow
            disabled={!isOnline}
            icon={Trash}
            isDestructive
            label={t('detail.delete')}
            onPress={handleDelete}
          />
        )}
      </RowGroup>
    </FormScrollView>
  );
}
