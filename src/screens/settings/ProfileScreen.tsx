import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfilePhotoEditor } from '@/components/attachments/ProfilePhotoEditor';
import { LanguageRow } from '@/components/common/LanguageRow';
import { NameRow } from '@/components/common/NameRow';
import { ScreenIntro } from '@/components/common/ScreenIntro';
import { AccountGroup } from '@/components/settings/AccountGroup';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { RoleBadge } from '@/components/team/RoleBadge';
import { FormRow } from '@/components/ui/FormRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { useProfileActions } from '@/hooks/settings/useProfileActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './ProfileScreen.styles';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'team', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const { data: members } = useMembers();
  const { saveDisplayName, saveWorkspaceName, changeReadLanguage } = useProfileActions();

  return (
    <Screen>
      <LargeTitleHeader title={t('common:tabs.profile')} />
      <FormScrollView contentContainerStyle={styles.content}>
        <ScreenIntro picture={<ProfilePhotoEditor />} title={user.displayName} message={user.email}>
          <View style={styles.role}>{user.role && <RoleBadge role={user.role} />}</View>
        </ScreenIntro>
        <RowGroup>
          <NameRow
            icon={UserRound}
            label={t('profile.displayName')}
            sheetTitle={t('profile.changeName')}
            name={user.displayName}
            onSave={saveDisplayName}
          />
          <LanguageRow
            label={t('profile.readLanguage')}
            language={user.readLanguage}
            onChange={changeReadLanguage}
            disabled={!isOnline}
          />
          <ThemeRow />
          <FormRow
            icon={Bell}
            label={t('profile.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </RowGroup>
        <RowGroup title={t('profile.team')}>
          <NameRow
            icon={Building}
            label={t('profile.workspace')}
            sheetTitle={t('profile.renameWorkspace')}
            name={user.workspace?.name ?? ''}
            isEditable={user.permissions.canManageMembers}
            onSave={saveWorkspaceName}
          />
          {user.role !== 'client' && (
            <FormRow
              icon={Users}
              label={t('team:members.title')}
              value={members?.length.toString()}
              onPress={() => navigation.navigate('Members')}
            />
          )}
        </RowGroup>
        <AccountGroup />
      </FormScrollView>
    </Screen>
  );
}
