import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import { useMember } from '@/hooks/members/useMembers';
import type { WikiRevisionSummary } from '@/services/wiki.service';

/** Returns "Nadia Haddad · 4 Jan, 09:41". */
export function useRevisionByline(revision: WikiRevisionSummary | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const name = useMember(revision?.authorId)?.displayName ?? t('unknownMember');
  return revision && `${name} · ${formatDateTime(revision.createdAt)}`;
}
