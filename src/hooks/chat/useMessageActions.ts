import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { useToast } from '@/components/ui/ToastProvider';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/conversations.service';
import type { Message } from '@/services/messages.service';
import { renderMentions } from '@/utils/chat/messageText';

import { isUnsent } from './outbox';
import { useMemberNames } from './useMemberNames';
import { useDeleteMessage } from './useMessage';
import { useOpenReplyThread } from './useOpenReplyThread';

interface MessageActionOptions {
  conversation: Conversation;
  isReplyThread: boolean;
  onEdit: (message: Message) => void;
}

/** Returns a function that lists what the user may do with a message. */
export function useMessageActions({
  conversation,
  isReplyThread,
  onEdit,
}: MessageActionOptions): (message: Message) => SheetAction[] {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const showErrorToast = useErrorToast();
  const userId = useCurrentUser().id;
  const disabled = !useIsOnline();
  const { getName } = useMemberNames();
  const openReplyThread = useOpenReplyThread();
  const deletion = useDeleteMessage();

  function copyText(message: Message) {
    setStringAsync(renderMentions(message.displayText, getName)).then(
      () => toast.showSuccess(t('actions.copied')),
      showErrorToast,
    );
  }

  function createTask(message: Message) {
    navigation.navigate('TaskEditor', {
      projectId: conversation.projectId ?? undefined,
      sourceMessageId: message.id,
      sourceText: renderMentions(message.displayText, getName),
    });
  }

  async function confirmDeletion(message: Message) {
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ message });
    }
  }

  return (message) => {
    const canWrite = conversation.canPost && !isUnsent(message);
    const actions: SheetAction[] = [];
    if (canWrite && !isReplyThread) {
      actions.push({
        label: t('actions.reply'),
        icon: Reply,
        onPress: () => openReplyThread(message),
      });
    }
    if (message.displayText) {
      actions.push({ label: t('actions.copy'), icon: Copy, onPress: () => copyText(message) });
    }
    if (canWrite) {
      actions.push({
        label: t('actions.createTask'),
        icon: ListPlus,
        disabled,
        onPress: () => createTask(message),
      });
    }
    if (canWrite && message.authorId === userId) {
      actions.push(
        { label: t('common:actions.edit'), icon: Pencil, disabled, onPress: () => onEdit(message) },
        {
          label: t('common:actions.delete'),
          icon: Trash,
          isDestructive: true,
          disabled,
          onPress: () => void confirmDeletion(message),
        },
      );
    }
    return actions;
  };
}
