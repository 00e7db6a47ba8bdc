import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useMemberNames } from '@/hooks/chat/useMemberNames';
import { useEditMessage } from '@/hooks/chat/useMessage';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import type { Message } from '@/services/messages.service';
import { parseDraft, serializeDraft } from '@/utils/chat/draft';

import { DraftField } from './DraftField';
import { useStyles } from './EditForm.styles';

interface EditFormProps {
  message: Message;
  onEnd: () => void;
}

/** Stays open until the server has accepted the edit, so that a refusal loses no text. */
export function EditForm({ message, onEnd }: EditFormProps): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { getName } = useMemberNames();
  const [originalDraft] = useState(() => parseDraft(message.originalText, getName));
  const [draft, setDraft] = useState(originalDraft);
  const edit = useEditMessage();
  const isChanged = draft.text.trim() !== originalDraft.text;
  useDiscardGuard(isChanged);

  function saveEdit() {
    if (isChanged) {
      edit.mutate({ message, text: serializeDraft(draft) }, { onSuccess: onEnd });
    } else {
      onEnd();
    }
  }

  return (
    <>
      <View style={styles.bar}>
        <Icon color="brand" icon={Pencil} />
        <View style={styles.labels}>
          <AppText color="brand" variant="captionStrong">
            {t('composer.editTitle')}
          </AppText>
          <AppText color="secondary" numberOfLines={1} variant="caption">
            {originalDraft.text}
          </AppText>
        </View>
        <IconButton
          color="muted"
          icon={X}
          iconSize="md"
          label={t('composer.cancelEdit')}
          onPress={onEnd}
        />
      </View>
      <DraftField
        autoFocus
        conversationId={message.conversationId}
        draft={draft}
        hasFiles={message.attachments.length > 0}
        label={t('composer.editTitle')}
        onChange={setDraft}
        submit={{
          icon: Check,
          label: t('common:actions.save'),
          isLoading: edit.isPending,
          onPress: saveEdit,
        }}
      />
    </>
  );
}
