import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormErrorNotice } from '@/components/common/FormErrorNotice';
import { FormTextField } from '@/components/common/FormTextField';
import { ScreenIntro } from '@/components/common/ScreenIntro';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser, useSessionActions } from '@/contexts/SessionContext';
import { useWorkspaceForm } from '@/hooks/team/useWorkspaceForm';

import { useStyles } from './CreateWorkspaceScreen.styles';

export function CreateWorkspaceScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'settings']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { email } = useCurrentUser();
  const { signOut } = useSessionActions();
  const { form, submitForm, isSubmitting, error } = useWorkspaceForm();

  return (
    <Screen>
      <FormScrollView isCentered contentContainerStyle={styles.content}>
        <ScreenIntro
          picture={<Logo />}
          title={t('workspace.title')}
          message={t('workspace.message')}
        />
        <FormErrorNotice error={error} />
        <FormTextField
          control={form.control}
          name="name"
          label={t('workspace.name')}
          placeholder={t('workspace.namePlaceholder')}
          autoCapitalize="words"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('workspace.submit')}
          onPress={submitForm}
          isLoading={isSubmitting}
          disabled={!isOnline}
        />
        <View style={styles.account}>
          <AppText variant="caption" color="muted" align="center">
            {t('workspace.signedInAs', { email })}
          </AppText>
          <Button variant="text" size="md" label={t('settings:signOut.action')} onPress={signOut} />
        </View>
      </FormScrollView>
    </Screen>
  );
}
