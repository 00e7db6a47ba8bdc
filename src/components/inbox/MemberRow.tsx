import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import { MemberAvatar } from '@/components/common/MemberAvatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/contexts/SessionContext';

interface MemberRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  member: Member;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const user = useCurrentUser();
  const { id, displayName, role } = member;

  return (
    <ListRow
      {...rowProps}
      leading={<MemberAvatar memberId={id} />}
      subtitle={t(`common:roles.${role}`)}
      title={id === user.id ? t('info.you', { name: displayName }) : displayName}
    />
  );
}
