import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useInvitations } from '@/hooks/team/useInvitations';
import { normalizeText } from '@/utils/normalizeText';
import { ROLES } from '@/utils/roles';

import { FirstInvitationCard } from './FirstInvitationCard';
import { InvitationGroup } from './InvitationGroup';
import { MemberGroup } from './MemberGroup';

const MIN_SEARCHABLE_COUNT = 8;

interface MemberDirectoryProps {
  members: Member[];
  onRefresh: () => Promise<unknown>;
}

export function MemberDirectory({ members, onRefresh }: MemberDirectoryProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { canManageMembers } = useCurrentUser().permissions;
  const invitationQuery = useInvitations();
  const [searchText, setSearchText] = useState('');

  const matchesSearch = (text: string) =>
    normalizeText(text).includes(normalizeText(searchText.trim()));
  const matchingMembers = members.filter(({ displayName, email }) =>
    matchesSearch(`${displayName} ${email ?? ''}`),
  );
  const invitations = canManageMembers
    ? (invitationQuery.data ?? []).filter(({ email }) => matchesSearch(email))
    : [];
  const refetchAll = () =>
    Promise.all([onRefresh(), canManageMembers && invitationQuery.refetch()]);

  return (
    <FormScrollView refreshControl={<AppRefreshControl onRefresh={refetchAll} />}>
      {(members.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('members.search')}
        />
      )}
      {canManageMembers && invitationQuery.isLoadingError && (
        <Notice
          kind="error"
          message={t('members.invitationsFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: () => void invitationQuery.refetch(),
          }}
        />
      )}
      <InvitationGroup invitations={invitations} />
      {ROLES.map((role) => (
        <MemberGroup
          key={role}
          title={t(`members.groups.${role}`)}
          members={matchingMembers.filter((member) => member.role === role)}
        />
      ))}
      {matchingMembers.length + invitations.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('members.noMatches')}
          message={t('members.noMatchesHint')}
        />
      )}
      <FirstInvitationCard />
    </FormScrollView>
  );
}
