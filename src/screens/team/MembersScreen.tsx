import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { MemberDirectory } from '@/components/team/MemberDirectory';
import { IconButton } from '@/components/ui/IconButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const { permissions, workspace } = useCurrentUser();
  const query = useMembers();

  return (
    <Screen>
      <ScreenHeader
        title={t('members.title')}
        subtitle={workspace?.name}
        onBack={navigation.goBack}
        actions={
          permissions.canManageMembers && (
            <IconButton
              icon={UserPlus}
              label={t('invite.title')}
              onPress={() => navigation.navigate('InviteMember')}
            />
          )
        }
      />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(members) => <MemberDirectory members={members} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
