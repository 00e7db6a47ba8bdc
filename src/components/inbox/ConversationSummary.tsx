import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDirectChatPartner } from '@/hooks/inbox/useDirectChatPartner';
import type { Conversation } from '@/services/conversations.service';

import { ConversationPicture } from './ConversationPicture';
import { useStyles } from './ConversationSummary.styles';

function useSummaryLines(conversation: Conversation): (string | null)[] {
  const { kind, projectName } = conversation;
  const { t } = useTranslation(['inbox', 'common']);
  const partner = useDirectChatPartner(conversation);

  if (!partner) {
    return [t(`kinds.${kind}`), kind === 'task' ? projectName : null];
  }
  return partner.isActive
    ? [t(`common:roles.${partner.role}`), partner.email]
    : [t('common:unknownMember')];
}

export function ConversationSummary({ conversation }: { conversation: Conversation }): ReactNode {
  const styles = useStyles();
  const lines = useSummaryLines(conversation);

  return (
    <View style={styles.summary}>
      <ConversationPicture conversation={conversation} size="xl" />
      <View style={styles.texts}>
        <AppText align="center" role="heading" variant="heading">
          {conversation.title}
        </AppText>
        <AppText align="center" color="muted" selectable variant="secondary">
          {lines.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
}
