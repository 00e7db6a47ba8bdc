import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { MemberAvatar } from '@/components/common/MemberAvatar';
import type { SheetOption } from '@/components/ui/OptionList';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { useProject } from '@/hooks/projects/useProjects';

const SEARCHABLE_OPTION_COUNT = 9;

interface MemberOptions {
  /** The signed-in user first, then staff and then clients, each by name. */
  options: (SheetOption<string> & { member: Member })[];
  /** Set for a list that is long enough to search. */
  searchPlaceholder: string | undefined;
}

export function useProjectMemberOptions(projectId: string): MemberOptions {
  const { t } = useTranslation(['tasks', 'common']);
  const user = useCurrentUser();
  const { data: project } = useProject(projectId);
  const { data: members = [] } = useMembers();

  function getRank({ id, role }: Member): number {
    if (id === user.id) {
      return 0;
    }
    return role === 'client' ? 2 : 1;
  }

  const options = members
    .filter(({ id }) => project?.memberIds.includes(id))
    .sort((first, second) => getRank(first) - getRank(second))
    .map((member) => ({
      member,
      value: member.id,
      label: member.displayName,
      description: t(`common:roles.${member.role}`),
      leading: <MemberAvatar memberId={member.id} />,
    }));
  return {
    options,
    searchPlaceholder:
      options.length >= SEARCHABLE_OPTION_COUNT ? t('assignees.search') : undefined,
  };
}
