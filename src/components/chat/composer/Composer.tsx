import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAttachmentUploads } from '@/hooks/attachments/useAttachmentUploads';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useDirectChatPartner } from '@/hooks/inbox/useDirectChatPartner';
import type { Conversation } from '@/services/conversations.service';
import type { Message, MessageScope } from '@/services/messages.service';

import { useStyles } from './Composer.styles';
import { EditForm } from './EditForm';
import { SendForm } from './SendForm';

function ReadOnlyNote({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.readOnlyNote}>
      <Icon icon={icon} />
      <AppText color="secondary" style={styles.noteText} variant="secondary">
        {text}
      </AppText>
    </View>
  );
}

interface ComposerProps {
  conversation: Conversation;
  scope: MessageScope;
  editedMessage: Message | null;
  autoFocus: boolean;
  onSent: () => void;
  onEditEnd: () => void;
}

export function Composer({
  conversation,
  scope,
  editedMessage,
  autoFocus,
  onSent,
  onEditEnd,
}: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const partner = useDirectChatPartner(conversation);
  // Held here, so that picked files outlast the editing of another message.
  const uploads = useAttachmentUploads();
  useDiscardGuard(uploads.items.length > 0);

  if (!conversation.canPost || partner?.isActive === false) {
    return conversation.kind === 'direct' ? (
      <ReadOnlyNote icon={UserX} text={t('errors.chat_closed')} />
    ) : (
      <ReadOnlyNote icon={Archive} text={t('composer.archived')} />
    );
  }
  return (
    <View style={styles.composer}>
      {conversation.isVisibleToClient && (
        <View style={styles.clientNote}>
          <Icon color="amber" icon={Eye} size="xs" />
          <AppText color="amber" style={styles.noteText} variant="badge">
            {t('composer.clientCanRead')}
          </AppText>
        </View>
      )}
      {editedMessage ? (
        <EditForm key={editedMessage.id} message={editedMessage} onEnd={onEditEnd} />
      ) : (
        <SendForm autoFocus={autoFocus} onSent={onSent} scope={scope} uploads={uploads} />
      )}
    </View>
  );
}
