import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSourceSheet } from '@/components/attachments/AttachmentSourceSheet';
import { UploadStrip } from '@/components/attachments/UploadStrip';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { AttachmentUploads } from '@/hooks/attachments/useAttachmentUploads';
import { addOutboxEntry } from '@/hooks/chat/outbox';
import { saveDraft, takeDraft, useDraft } from '@/hooks/chat/useDraft';
import { useTypingNotice } from '@/hooks/chat/useTyping';
import type { CompletedUpload } from '@/services/attachments.service';
import { getScopeId, type MessageScope } from '@/services/messages.service';
import { type Draft, serializeDraft } from '@/utils/chat/draft';
import { playHaptic } from '@/utils/playHaptic';

import { DraftField } from './DraftField';

interface SendFormProps {
  scope: MessageScope;
  uploads: AttachmentUploads;
  autoFocus: boolean;
  onSent: () => void;
}

export function SendForm({ scope, uploads, autoFocus, onSent }: SendFormProps): ReactNode {
  const { t } = useTranslation('chat');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const scopeId = getScopeId(scope);
  const draft = useDraft(scopeId);
  const sendTypingNotice = useTypingNotice(scope);
  const [isWaitingForUploads, setIsWaitingForUploads] = useState(false);
  const hasFiles = uploads.items.length > 0;

  function changeDraft(changedDraft: Draft) {
    saveDraft(scopeId, changedDraft);
    if (changedDraft.text) {
      sendTypingNotice();
    }
  }

  function sendDraft(completedUploads: CompletedUpload[]) {
    // From the store, since the user may have typed on while the files were uploading.
    const sentDraft = takeDraft(scopeId);
    addOutboxEntry({
      ...scope,
      authorId: user.id,
      language: user.readLanguage,
      text: serializeDraft(sentDraft),
      mentions: sentDraft.mentions.map(({ id }) => id),
      uploads: completedUploads,
    });
    playHaptic('light');
    onSent();
  }

  async function sendWithFiles() {
    setIsWaitingForUploads(true);
    const completedUploads = await uploads.waitForUploads();
    setIsWaitingForUploads(false);
    if (completedUploads) {
      uploads.clearUploads();
      sendDraft(completedUploads);
    }
  }

  return (
    <>
      <UploadStrip uploads={uploads} />
      <DraftField
        autoFocus={autoFocus}
        conversationId={scope.conversationId}
        draft={draft}
        hasFiles={hasFiles}
        label={t(scope.parentId ? 'composer.reply' : 'composer.message')}
        onChange={changeDraft}
        submit={{
          icon: SendHorizontal,
          label: t('composer.send'),
          isLoading: isWaitingForUploads,
          onPress: () => (hasFiles ? void sendWithFiles() : sendDraft([])),
        }}
      >
        <IconButton
          color="muted"
          disabled={!isOnline}
          icon={Paperclip}
          iconSize="md"
          label={t('composer.attach')}
          onPress={uploads.picker.openSheet}
        />
        {!draft.text && (
          <IconButton
            color="muted"
            disabled={!isOnline}
            icon={Camera}
            iconSize="md"
            label={t('composer.camera')}
            onPress={() => uploads.picker.pickFiles('camera')}
          />
        )}
      </DraftField>
      <AttachmentSourceSheet picker={uploads.picker} />
    </>
  );
}
