import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationList } from '@/components/inbox/ConversationList';
import { MentionList } from '@/components/inbox/MentionList';
import { SearchResults } from '@/components/search/SearchResults';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { INBOX_FILTERS } from '@/hooks/inbox/conversationCache';
import { MAX_SEARCH_LENGTH } from '@/services/search.service';

const FILTERS = [...INBOX_FILTERS, 'mentions'] as const;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation(['inbox', 'search', 'common']);
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>('all');

  return (
    <Screen>
      <LargeTitleHeader title={t('common:tabs.inbox')}>
        <SearchField
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
          placeholder={t('search:placeholder')}
          value={searchText}
        />
      </LargeTitleHeader>
      {searchText.trim() ? (
        <SearchResults text={searchText.trim()} />
      ) : (
        <>
          <ChipRow>
            {FILTERS.map((filter) => (
              <Chip
                isSelected={filter === selectedFilter}
                key={filter}
                label={t(`filters.${filter}`)}
                onPress={() => setSelectedFilter(filter)}
                role="radio"
              />
            ))}
          </ChipRow>
          {selectedFilter === 'mentions' ? (
            <MentionList />
          ) : (
            <ConversationList filter={selectedFilter} key={selectedFilter} />
          )}
        </>
      )}
    </Screen>
  );
}
