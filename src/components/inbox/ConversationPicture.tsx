import Hash from 'lucide-react-native/icons/hash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { STATUS_APPEARANCE } from '@/components/tasks/taskAppearance';
import { IconTile } from '@/components/ui/IconTile';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { AvatarSize } from '@/design/metrics';
import type { Conversation } from '@/services/conversations.service';

interface ConversationPictureProps {
  conversation: Pick<Conversation, 'kind' | 'taskStatus' | 'memberIds'>;
  size?: AvatarSize;
}

/** People are circles; tasks and projects are rounded squares. */
export function ConversationPicture({
  conversation: { kind, taskStatus, memberIds },
  size = 'lg',
}: ConversationPictureProps): ReactNode {
  const user = useCurrentUser();

  switch (kind) {
    case 'task':
      return <IconTile {...STATUS_APPEARANCE[taskStatus ?? 'todo']} size={size} />;
    case 'project':
      return <IconTile icon={Hash} size={size} />;
    case 'group':
      return <IconTile icon={Users} shape="circle" size={size} tone="amber" />;
    case 'direct':
      return (
        <MemberAvatar memberId={memberIds.find((id) => id !== user.id) ?? user.id} size={size} />
      );
  }
}
