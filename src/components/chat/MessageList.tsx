import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { ListCell } from '@/components/ui/ListCell';
import { useReadPosition } from '@/hooks/chat/useReadPosition';
import type { Timeline, TimelineOptions } from '@/hooks/chat/useTimeline';
import { useTimelinePaging } from '@/hooks/chat/useTimelinePaging';
import type { TimelineRow } from '@/utils/chat/timelineRows';

import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './message/MessageRow';
import { useStyles } from './MessageList.styles';
import { NewReplyButton } from './NewReplyButton';
import { PageLoader } from './PageLoader';
import type { MessageSheet } from './sheets/MessageSheets';

const VIEWABILITY_CONFIG = { minimumViewTime: 100 };
/** The fraction of the list's height within which it follows new messages. */
const AUTOSCROLL_THRESHOLD = 0.2;

interface MessageListProps {
  options: TimelineOptions;
  timeline: Timeline;
  /** The message at the top when the list mounts. Without it the list starts at the bottom. */
  openingId: string | undefined;
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  onOpenSheet: (sheet: MessageSheet) => void;
  onJumpToLatest: () => void;
}

function getRowKey({ message }: TimelineRow): string {
  return message.id;
}

function getRowType({ message }: TimelineRow): string {
  return message.activity ? 'activity' : 'message';
}

export function MessageList({
  options,
  timeline,
  openingId,
  listRef,
  onOpenSheet,
  onJumpToLatest,
}: MessageListProps): ReactNode {
  const { conversation, parent, target } = options;
  const { query, rows, unreadRange } = timeline;
  const styles = useStyles();
  const findIndex = (id: string | undefined) => rows.findIndex((row) => getRowKey(row) === id);
  const [initialIndex] = useState(() => (openingId ? findIndex(openingId) : rows.length - 1));
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  // Ids, because an older page shifts every index.
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const lastIndex = findIndex(visibleIds.at(-1));
  const isLastRowVisible = lastIndex === rows.length - 1;

  useTimelinePaging(timeline, { firstIndex: findIndex(visibleIds[0]), lastIndex });
  useReadPosition(options, timeline, lastIndex);

  function handleViewableRows({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) {
    setVisibleIds(viewableItems.map(({ key }) => key));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(distanceToEnd > layoutMeasurement.height * AUTOSCROLL_THRESHOLD);
  }

  /** The keyboard and the composer's bars shrink the list, which must not hide the last row. */
  function keepBottomVisible() {
    if (isLastRowVisible && !isScrolledUp) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View onLayout={keepBottomVisible} style={styles.container}>
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={getRowKey}
        ListFooterComponent={
          query.hasPreviousPage ? (
            <PageLoader
              hasFailed={query.isError}
              isLoading={query.isFetching}
              onRetry={query.fetchPreviousPage}
            />
          ) : (
            <View style={styles.footer} />
          )
        }
        ListHeaderComponent={
          // Always present, because a change of its height would move the rows.
          <View style={styles.header}>
            {query.hasNextPage && (
              <PageLoader
                hasFailed={query.isError}
                isLoading={query.isFetching}
                onRetry={query.fetchNextPage}
              />
            )}
          </View>
        }
        maintainVisibleContentPosition={{
          startRenderingFromBottom: !parent,
          autoscrollToBottomThreshold: query.hasPreviousPage ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onScroll={handleScroll}
        onViewableItemsChanged={handleViewableRows}
        ref={listRef}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            canPost={conversation.canPost}
            hasAuthorLabel={conversation.kind !== 'direct'}
            isHighlighted={item.message.id === target?.id}
            isInReplyThread={!!parent}
            lastReadSequenceNumber={unreadRange.lastReadSequenceNumber}
            onOpenSheet={onOpenSheet}
          />
        )}
        testID="message-list"
        viewabilityConfig={VIEWABILITY_CONFIG}
      />
      {!parent && visibleIds.length > 0 && (
        <NewReplyButton
          conversation={conversation}
          lastReadSequenceNumber={unreadRange.lastReadSequenceNumber}
          visibleMessageIds={visibleIds}
        />
      )}
      {((isScrolledUp && !isLastRowVisible) || query.hasPreviousPage) && (
        <JumpToLatestButton
          onPress={onJumpToLatest}
          unreadCount={parent ? 0 : conversation.unreadCount}
        />
      )}
    </View>
  );
}
