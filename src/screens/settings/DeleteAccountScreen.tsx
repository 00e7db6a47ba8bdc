import EyeOff from 'lucide-react-native/icons/eye-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormErrorNotice } from '@/components/common/FormErrorNotice';
import { FormTextField } from '@/components/common/FormTextField';
import { ScreenIntro } from '@/components/common/ScreenIntro';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAccountDeletionForm } from '@/hooks/auth/useAccountForms';
import { useMembers } from '@/hooks/members/useMembers';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const CONSEQUENCES = [
  { key: 'profile', icon: EyeOff },
  { key: 'messages', icon: MessagesSquare },
  { key: 'tasks', icon: SquareCheck },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'team']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const { data: members = [] } = useMembers();
  const { form, submitForm, isSubmitting, error } = useAccountDeletionForm();
  const owners = members.filter(({ role }) => role === 'owner');
  const isOnlyOwner = owners.length === 1 && owners[0]?.id === user.id;

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} onBack={navigation.goBack} />
      <FormScrollView>
        <ScreenIntro
          picture={<IconTile icon={UserX} tone="red" shape="circle" size="lg" />}
          title={t('deletion.heading')}
          message={user.email}
        />
        <RowGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`deletion.${key}`)}
              titleLineCount={5}
              leading={<Icon icon={icon} color="muted" />}
            />
          ))}
        </RowGroup>
        {isOnlyOwner ? (
          <Notice
            kind="warning"
            message={t('team:errors.last_owner')}
            action={{
              label: t('team:members.title'),
              onPress: () => navigation.navigate('Members'),
            }}
          />
        ) : (
          <>
            <FormErrorNotice error={error} />
            <FormTextField
              control={form.control}
              name="currentPassword"
              label={t('deletion.password')}
              isPassword
              autoComplete="current-password"
              returnKeyType="done"
            />
            <Button
              variant="danger"
              label={t('deletion.submit')}
              onPress={submitForm}
              isLoading={isSubmitting}
              disabled={!isOnline}
            />
          </>
        )}
      </FormScrollView>
    </Screen>
  );
}
