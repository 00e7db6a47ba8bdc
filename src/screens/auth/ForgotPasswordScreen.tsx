import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/common/EmailField';
import { FormErrorNotice } from '@/components/common/FormErrorNotice';
import { ScreenIntro } from '@/components/common/ScreenIntro';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePasswordResetForm } from '@/hooks/auth/useAccountForms';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './ForgotPasswordScreen.styles';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const { form, submitForm, isSubmitting, error } = usePasswordResetForm(
    route.params?.email ?? '',
    setRequestedEmail,
  );

  return (
    <Screen>
      <ScreenHeader title={t('reset.title')} onBack={navigation.goBack} />
      {requestedEmail ? (
        <EmptyState
          icon={MailCheck}
          tone="green"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: requestedEmail })}
          action={{
            label: t('reset.backToSignIn'),
            onPress: () => navigation.popTo('SignIn', { email: requestedEmail }, { merge: true }),
          }}
          secondaryAction={{
            label: t('reset.tryAgain'),
            onPress: () => setRequestedEmail(undefined),
          }}
        />
      ) : (
        <FormScrollView contentContainerStyle={styles.content}>
          <ScreenIntro
            picture={<IconTile icon={KeyRound} shape="circle" size="xl" />}
            title={t('reset.heading')}
            message={t('reset.message')}
          />
          <FormErrorNotice error={error} />
          <EmailField
            control={form.control}
            name="email"
            label={t('signIn.email')}
            isLabelHidden
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          <Button label={t('reset.submit')} onPress={submitForm} isLoading={isSubmitting} />
        </FormScrollView>
      )}
    </Screen>
  );
}
