import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { InboxList } from '@/components/inbox/InboxList';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { OVERVIEW_RESULT_COUNT, useSearch } from '@/hooks/search/useSearch';
import type { SearchKind, SearchResult } from '@/services/search.service';

import { SearchResultRow } from './SearchResultRow';
import { useStyles } from './SearchResults.styles';

const SEARCH_KINDS: SearchKind[] = ['conversation', 'task', 'wiki_page', 'message'];

interface SectionRow {
  id: SearchKind;
  hasMoreResults: boolean;
}

type ListRow = SearchResult | SectionRow;

function isSectionRow(row: ListRow): row is SectionRow {
  return 'hasMoreResults' in row;
}

function groupByKind(results: SearchResult[]): ListRow[] {
  return SEARCH_KINDS.flatMap((kind) => {
    const kindResults = results.filter((result) => result.kind === kind);
    const section = { id: kind, hasMoreResults: kindResults.length > OVERVIEW_RESULT_COUNT };
    return kindResults.length > 0 ? [section, ...kindResults.slice(0, OVERVIEW_RESULT_COUNT)] : [];
  });
}

export function SearchResults({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('search');
  const [selectedKind, setSelectedKind] = useState<SearchKind | null>(null);

  return (
    <>
      <ChipRow>
        {[null, ...SEARCH_KINDS].map((kind) => (
          <Chip
            isSelected={kind === selectedKind}
            key={kind}
            label={t(`kinds.${kind ?? 'all'}`)}
            onPress={() => setSelectedKind(kind)}
            role="radio"
          />
        ))}
      </ChipRow>
      <ResultList
        key={selectedKind}
        kind={selectedKind}
        onSelectKind={setSelectedKind}
        text={text}
      />
    </>
  );
}

interface ResultListProps {
  text: string;
  /** Null lists the first results of every kind. */
  kind: SearchKind | null;
  onSelectKind: (kind: SearchKind | null) => void;
}

function ResultList({ text, kind, onSelectKind }: ResultListProps): ReactNode {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const query = useSearch(text, kind);

  function renderRow({ item }: { item: ListRow }) {
    if (!isSectionRow(item)) {
      return <SearchResultRow result={item} />;
    }
    const showAll = { label: t('showAll'), onPress: () => onSelectKind(item.id) };
    return (
      <SectionHeader
        action={item.hasMoreResults ? showAll : undefined}
        style={styles.sectionHeader}
        title={t(`kinds.${item.id}`)}
      />
    );
  }

  // Offline, the previous results would otherwise stay as if they matched the new text.
  if (query.isPaused && query.isPlaceholderData) {
    return <ErrorState isConnectionError onRetry={() => void query.refetch()} />;
  }
  const searchEverywhere = {
    label: t('empty.searchEverywhere'),
    onPress: () => onSelectKind(null),
  };
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={5} />}>
      {(results) => (
        <InboxList
          emptyState={
            <EmptyState
              action={kind ? searchEverywhere : undefined}
              icon={SearchX}
              message={t('empty.message')}
              title={t('empty.title')}
              tone="neutral"
            />
          }
          getItemType={(row) => (isSectionRow(row) ? 'section' : 'result')}
          query={query}
          renderItem={renderRow}
          rows={kind ? results : groupByKind(results)}
        />
      )}
    </QueryView>
  );
}
