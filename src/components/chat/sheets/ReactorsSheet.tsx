import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMemberNames } from '@/hooks/chat/useMemberNames';
import type { Reaction } from '@/services/messages.service';

interface ReactorsSheetProps {
  reactions: Reaction[];
  onClose: () => void;
}

export function ReactorsSheet({ reactions, onClose }: ReactorsSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const { getName } = useMemberNames();
  const reactorIds = [...new Set(reactions.flatMap(({ userIds }) => userIds))];

  return (
    <Sheet isOpen isPadded={false} onClose={onClose} title={t('reactions.title')}>
      {reactorIds.map((userId) => (
        <ListRow
          key={userId}
          leading={<MemberAvatar memberId={userId} />}
          title={getName(userId)}
          trailing={
            <AppText variant="heading">
              {reactions
                .filter(({ userIds }) => userIds.includes(userId))
                .map(({ emoji }) => emoji)
                .join(' ')}
            </AppText>
          }
        />
      ))}
    </Sheet>
  );
}
