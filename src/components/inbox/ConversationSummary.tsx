import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMember } from '@/hooks/members/useMembers';
import type { Conversation } from '@/services/conversations.service';

import { ConversationPicture } from './ConversationPicture';
import { useStyles } from './ConversationSummary.styles';

function useSummaryLines({ kind, memberIds, projectName }: Conversation): (string | null)[] {
  const { t } = useTranslation(['inbox', 'common']);
  const user = useCurrentUser();
  const person = useMember(kind === 'direct' ? memberIds.find((id) => id !== user.id) : null);

  if (!person) {
    return [t(`kinds.${kind}`), kind === 'task' ? projectName : null];
  }
  return person.isActive
    ? [t(`common:roles.${person.role}`), person.email]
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
