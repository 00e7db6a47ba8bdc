import { type ReactNode, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorNotice } from '@/components/common/FormErrorNotice';
import { FormTextField } from '@/components/common/FormTextField';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/components/ui/ToastProvider';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { usePasswordChangeForm } from '@/hooks/auth/useAccountForms';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [isChanged, setIsChanged] = useState(false);
  const { form, submitForm, isSubmitting, error } = usePasswordChangeForm(() => {
    toast.showSuccess(t('password.changed'));
    setIsChanged(true);
  });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isChanged);

  useEffect(() => {
    if (isChanged) {
      navigation.goBack();
    }
  }, [isChanged, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={t('password.title')}
        onBack={navigation.goBack}
        submit={{ onPress: submitForm, isLoading: isSubmitting, disabled: !isOnline }}
      />
      <FormScrollView>
        <FormErrorNotice error={error} />
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('password.new')}
          hint={t('password.hint')}
          isPassword
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Notice message={t('password.otherDevices')} />
      </FormScrollView>
    </Screen>
  );
}
