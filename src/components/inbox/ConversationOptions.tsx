import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameRow } from '@/components/common/NameRow';
import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useConversationSettings } from '@/hooks/inbox/useConversation';
import { useRenameGroup } from '@/hooks/inbox/useGroupChanges';
import { groupNameSchema } from '@/hooks/inbox/useNewGroupForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/conversations.service';

export function ConversationOptions({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { mutate: updateSettings } = useConversationSettings();
  const renameGroup = useRenameGroup(conversation.id);
  const { id: conversationId, taskId, projectId, isMember, canManage } = conversation;

  async function saveName(name: string): Promise<void> {
    await renameGroup.mutateAsync(name);
  }

  return (
    <RowGroup>
      {canManage && (
        <NameRow
          icon={Pencil}
          label={t('groupName')}
          name={conversation.title}
          onSave={saveName}
          schema={groupNameSchema}
          sheetTitle={t('info.rename')}
        />
      )}
      {taskId && (
        <FormRow
          icon={CircleCheck}
          label={t('info.openTask')}
          onPress={() =>
            navigation.navigate('TaskDetail', { taskId, tab: 'details' }, { pop: true })
          }
        />
      )}
      {projectId && (
        <FormRow
          icon={FolderKanban}
          label={t('info.openBoard')}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'ProjectsTab',
              params: { screen: 'ProjectBoard', params: { projectId }, initial: false },
            })
          }
        />
      )}
      {isMember && (
        <SwitchRow
          disabled={!isOnline}
          icon={Pin}
          label={t('menu.pin')}
          onValueChange={(isPinned) => updateSettings({ conversationId, settings: { isPinned } })}
          value={conversation.isPinned}
        />
      )}
      {isMember && (
        <SwitchRow
          description={t('info.muteDescription')}
          disabled={!isOnline}
          icon={BellOff}
          label={t('menu.mute')}
          onValueChange={(isMuted) => updateSettings({ conversationId, settings: { isMuted } })}
          value={conversation.isMuted}
        />
      )}
    </RowGroup>
  );
}
