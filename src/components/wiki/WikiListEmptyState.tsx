import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/SessionContext';

interface WikiListEmptyStateProps {
  searchText: string;
  onCreate?: () => void;
}

export function WikiListEmptyState({ searchText, onCreate }: WikiListEmptyStateProps): ReactNode {
  const { t } = useTranslation('wiki');
  const { permissions } = useCurrentUser();

  if (searchText.trim()) {
    return (
      <EmptyState
        icon={SearchX}
        message={t('list.noMatchMessage')}
        title={t('list.noMatchTitle')}
      />
    );
  }
  return (
    <EmptyState
      action={onCreate && { label: t('list.createFirst'), onPress: onCreate }}
      icon={BookOpen}
      message={t(permissions.canEditWiki ? 'list.emptyForEditor' : 'list.emptyForReader')}
      title={t('list.emptyTitle')}
    />
  );
}
