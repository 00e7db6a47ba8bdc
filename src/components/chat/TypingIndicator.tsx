import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useMemberNames } from '@/hooks/chat/useMemberNames';
import { useTypingUserIds } from '@/hooks/chat/useTyping';
import type { MessageScope } from '@/services/messages.service';

import { useStyles } from './TypingIndicator.styles';

export function TypingIndicator({ scope }: { scope: MessageScope }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { getFirstName } = useMemberNames();
  const [name, otherName, ...furtherNames] = useTypingUserIds(scope).map(getFirstName);

  if (!name) {
    return null;
  }
  const pairText = otherName ? t('typing.pair', { name, otherName }) : t('typing.single', { name });
  return (
    <AppText color="secondary" numberOfLines={1} style={styles.text} variant="caption">
      {furtherNames.length > 0 ? t('typing.several') : pairText}
    </AppText>
  );
}
