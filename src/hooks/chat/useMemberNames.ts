import { useTranslation } from 'react-i18next';

import { useMembersById } from '@/hooks/members/useMembers';

interface MemberNames {
  getName(userId: string): string;
  getFirstName(userId: string): string;
}

export function useMemberNames(): MemberNames {
  const { t } = useTranslation('chat');
  const membersById = useMembersById();

  return {
    getName: (userId) => membersById[userId]?.displayName ?? t('someone'),
    getFirstName: (userId) => membersById[userId]?.displayName.split(' ')[0] ?? t('someone'),
  };
}
