import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import type { AvatarSize } from '@/design/metrics';
import { useRemoteFiles } from '@/hooks/attachments/useRemoteFiles';
import { useMember } from '@/hooks/members/useMembers';

interface MemberAvatarProps {
  memberId: string;
  size?: AvatarSize;
}

/** The member's photo, or their initials. */
export function MemberAvatar({ memberId, size }: MemberAvatarProps): ReactNode {
  const member = useMember(memberId);
  const { getRemoteSource } = useRemoteFiles();
  const source = member?.avatarUrl ? getRemoteSource(member.avatarUrl) : null;

  return <Avatar id={memberId} name={member?.displayName ?? ''} size={size} source={source} />;
}
