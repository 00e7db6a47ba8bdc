import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/common/EmailField';
import { FormErrorNotice } from '@/components/common/FormErrorNotice';
import { LanguageRow } from '@/components/common/LanguageRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useInvitationForm } from '@/hooks/team/useInvitationForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Invitation } from '@/services/team.service';

import { InvitationAccessFields } from './InvitationAccessFields';

export function InvitationForm({
  onCreated,
}: {
  onCreated: (invitation: Invitation) => void;
}): ReactNode {
  const { t } = useTranslation(['team', 'auth']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { form, submitForm, isSubmitting, error } = useInvitationForm(onCreated);
  const { control } = form;
  const { field: language } = useController({ control, name: 'language' });
  useDiscardGuard(useFormState({ control }).isDirty);

  return (
    <>
      <ScreenHeader
        title={t('invite.title')}
        backIcon="close"
        onBack={navigation.goBack}
        submit={{
          label: t('invite.submit'),
          onPress: submitForm,
          isLoading: isSubmitting,
          disabled: !isOnline,
        }}
      />
      <FormScrollView>
        <FormErrorNotice error={error} />
        <EmailField
          control={control}
          name="email"
          label={t('auth:signIn.email')}
          placeholder={t('invite.emailPlaceholder')}
          hint={t('invite.emailHint')}
          autoComplete="off"
          autoFocus
          returnKeyType="done"
        />
        <InvitationAccessFields control={control} />
        <RowGroup footer={t('invite.languageHint')}>
          <LanguageRow
            label={t('invite.language')}
            language={language.value}
            onChange={language.onChange}
          />
        </RowGroup>
      </FormScrollView>
    </>
  );
}
