import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { MemberAvatar } from '@/components/common/MemberAvatar';
import type { SheetOption } from '@/components/ui/OptionList';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { useProject } from '@/hooks/projects/useProjects';

const SEARCHABLE_OPTION_COUNT = 9;

interface MemberOptions {
  /** The signed-in user first, then by name. */
  options: (SheetOption<string> & { member: Member })[];
  /** Set for a list that is long enough to search. */
  searchPlaceholder: string | undefined;
}

export function useProjectMemberOptions(projectId: string): MemberOptions {
  const { t } = useTranslation(['tasks', 'common']);
  const user = useCurrentUser();
  const { data: project } = useProject(projectId);
  const { data: members = [] } = useMembers();

  const options = members
    .filter(({ id }) => project?.memberIds.includes(id))
    .sort((first, second) => Number(second.id === user.id) - Number(first.id === user.id))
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
