import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { AvatarPerson } from '@/components/ui/Avatar';
import { useAvatarPerson } from '@/hooks/members/useAvatarPerson';
import { memberDirectoryQuery } from '@/hooks/members/useMembers';

export function useAssignees(assigneeIds: string[]): AvatarPerson[] {
  const { t } = useTranslation();
  const toAvatarPerson = useAvatarPerson();
  const {
    data: members,
    isStale,
    refetch,
  } = useQuery({
    ...memberDirectoryQuery,
    select: (directory) => directory.filter(({ id }) => assigneeIds.includes(id)),
    // A client's directory grows without an event when someone new joins one of their tasks.
    staleTime: ({ state }) =>
      assigneeIds.every((id) => state.data?.some((member) => member.id === id)) ? Infinity : 0,
  });

  useEffect(() => {
    if (isStale) {
      void refetch({ cancelRefetch: false });
    }
  }, [isStale, refetch]);

  return assigneeIds.map((id) => {
    const member = members?.find((candidate) => candidate.id === id);
    return member ? toAvatarPerson(member) : { id, name: members ? t('unknownMember') : '' };
  });
}
