import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSession, useSessionActions } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatServerUrl } from '@/utils/serverUrl';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { serverUrl } = useSession();
  const { signOut } = useSessionActions();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <RowGroup
      title={t('profile.account')}
      footer={t('profile.server', { server: formatServerUrl(serverUrl) })}
    >
      <FormRow
        icon={KeyRound}
        label={t('password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <FormRow icon={LogOut} label={t('signOut.action')} onPress={() => void confirmSignOut()} />
      <FormRow
        icon={UserX}
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
        isDestructive
      />
    </RowGroup>
  );
}
