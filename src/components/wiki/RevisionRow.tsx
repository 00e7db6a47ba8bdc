import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useRevisionByline } from '@/hooks/wiki/useRevisionByline';
import type { WikiRevisionSummary } from '@/services/wiki.service';

interface RevisionRowProps {
  revision: WikiRevisionSummary;
  isCurrent: boolean;
  onPress: () => void;
}

export function RevisionRow({ revision, isCurrent, onPress }: RevisionRowProps): ReactNode {
  const { t } = useTranslation('wiki');
  const byline = useRevisionByline(revision);
  const { revisionNumber, restoredRevisionNumber } = revision;

  return (
    <ListRow
      hasChevron
      leading={<MemberAvatar memberId={revision.authorId} />}
      onPress={onPress}
      subtitle={byline}
      title={
        restoredRevisionNumber === null
          ? t('history.revision', { revisionNumber })
          : t('history.restoredRevision', { revisionNumber, restoredRevisionNumber })
      }
      titleLineCount={2}
      trailing={isCurrent && <Badge label={t('history.current')} tone="green" />}
    />
  );
}
