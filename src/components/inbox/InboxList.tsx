import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef } from 'react';

import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { ListCell } from '@/components/ui/ListCell';
import { ListFooterSpinner } from '@/components/ui/ListFooterSpinner';

import { useStyles } from './InboxList.styles';

// A new first row must come into view, rather than be inserted above the visible ones.
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface InboxListProps<Row> extends Pick<FlashListProps<Row>, 'renderItem' | 'getItemType'> {
  query: UseInfiniteQueryResult<unknown>;
  rows: Row[];
  emptyState: ReactElement;
}

function getRowKey({ id }: { id: string }): string {
  return id;
}

/** A list with pull to refresh that loads the next page of `query` near its end. */
export function InboxList<Row extends { id: string }>({
  query,
  rows,
  emptyState,
  ...listProps
}: InboxListProps<Row>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      {...listProps}
      CellRendererComponent={ListCell}
      contentContainerStyle={rows.length > 0 ? styles.content : styles.emptyContent}
      data={rows}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={getRowKey}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<ListFooterSpinner isVisible={query.isFetchingNextPage} />}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      onEndReached={loadNextPage}
      ref={listRef}
      refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
    />
  );
}
