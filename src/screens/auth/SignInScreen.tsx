import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServerAddressSheet } from '@/components/auth/ServerAddressSheet';
import { SignInNotice } from '@/components/auth/SignInNotice';
import { EmailField } from '@/components/common/EmailField';
import { FormTextField } from '@/components/common/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSessionActions, useSessionState } from '@/contexts/SessionContext';
import { useLinkedServerUrl } from '@/hooks/auth/useLinkedServerUrl';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatServerUrl } from '@/utils/serverUrl';

import { useStyles } from './SignInScreen.styles';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { serverUrl } = useSessionState();
  const { setServerUrl } = useSessionActions();
  const isServerChangedByLink = useLinkedServerUrl(route.params?.serverUrl);
  const { form, submitForm, isSubmitting, error, clearError } = useSignInForm(route.params?.email);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);

  const openServerSheet = () => setIsServerSheetOpen(true);
  const openForgotPassword = () =>
    navigation.navigate('ForgotPassword', { email: form.getValues('email').trim() });
  const handleSubmit = serverUrl ? submitForm : openServerSheet;

  function saveServerUrl(nextServerUrl: string): void {
    setServerUrl(nextServerUrl);
    setIsServerSheetOpen(false);
    clearError();
  }

  return (
    <Screen>
      <FormScrollView isCentered>
        <View style={styles.content}>
          <View style={styles.header}>
            <Logo />
            <AppText variant="display" role="heading" style={styles.appName}>
              {t('common:appName')}
            </AppText>
            <AppText variant="secondary" color="secondary" align="center">
              {t('signIn.tagline')}
            </AppText>
          </View>

          {isServerChangedByLink && (
            <Notice
              kind="warning"
              message={t('server.changedByLink', { server: formatServerUrl(serverUrl) })}
            />
          )}
          <SignInNotice error={error} onRetry={handleSubmit} />

          <EmailField
            control={form.control}
            name="email"
            label={t('signIn.email')}
            isLabelHidden
            autoComplete="email"
            textContentType="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            label={t('signIn.password')}
            isLabelHidden
            isPassword
            icon={Lock}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={handleSubmit}
          />
          <Button
            variant="text"
            size="sm"
            label={t('signIn.forgotPassword')}
            onPress={serverUrl ? openForgotPassword : openServerSheet}
            style={styles.forgotPassword}
          />
          <Button label={t('signIn.submit')} onPress={handleSubmit} isLoading={isSubmitting} />

          <View style={styles.serverRow}>
            <Icon icon={Server} size="sm" color="muted" />
            <AppText variant="caption" color="muted" style={styles.serverAddress}>
              {formatServerUrl(serverUrl) || t('server.notSet')}
            </AppText>
            <Button
              variant="text"
              size="sm"
              label={t('server.change')}
              accessibilityLabel={t('server.changeLabel')}
              onPress={openServerSheet}
              disabled={isSubmitting}
            />
          </View>
        </View>
      </FormScrollView>

      <ServerAddressSheet
        isOpen={isServerSheetOpen}
        serverUrl={serverUrl}
        onSave={saveServerUrl}
        onClose={() => setIsServerSheetOpen(false)}
      />
    </Screen>
  );
}
