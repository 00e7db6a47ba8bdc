import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/common/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useRenameGroupForm } from '@/hooks/inbox/useGroupForms';
import type { Conversation } from '@/services/conversations.service';

import { useStyles } from './RenameGroupSheet.styles';

interface RenameGroupSheetProps {
  group: Conversation;
  onClose: () => void;
}

export function RenameGroupSheet({ group, onClose }: RenameGroupSheetProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { form, submitForm, isSubmitting } = useRenameGroupForm(group);

  return (
    <Sheet isOpen onClose={onClose} title={t('info.rename')}>
      <View style={styles.form}>
        <FormTextField
          autoFocus
          control={form.control}
          errorNamespace="inbox"
          label={t('groupName')}
          name="name"
          onSubmitEditing={() => submitForm(onClose)}
          returnKeyType="done"
        />
        <Button
          disabled={!isOnline}
          isLoading={isSubmitting}
          label={t('common:actions.save')}
          onPress={() => submitForm(onClose)}
        />
      </View>
    </Sheet>
  );
}
