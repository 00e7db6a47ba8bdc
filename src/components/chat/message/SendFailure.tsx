import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { removeOutboxEntries, updateOutboxEntry, useOutboxEntry } from '@/hooks/chat/outbox';

import { useStyles } from './SendFailure.styles';

export function SendFailure({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const failureReason = useOutboxEntry(messageId)?.failureReason;

  if (!failureReason) {
    return null;
  }
  return (
    <View style={styles.failure}>
      <AppText align="right" color="danger" role="alert" variant="caption">
        {`${t('message.notSent')} · ${failureReason}`}
      </AppText>
      <View style={styles.buttons}>
        <Button
          color="secondary"
          label={t('message.discard')}
          onPress={() => removeOutboxEntries(({ id }) => id === messageId)}
          size="sm"
          variant="text"
        />
        <Button
          disabled={!isOnline}
          label={t('common:actions.retry')}
          onPress={() => updateOutboxEntry(messageId, { failureReason: null })}
          size="sm"
          variant="text"
        />
      </View>
    </View>
  );
}
