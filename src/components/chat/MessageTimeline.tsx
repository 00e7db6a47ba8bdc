import type { FlashListRef } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { type TimelineOptions, useTimeline } from '@/hooks/chat/useTimeline';
import type { TimelineRow } from '@/utils/chat/timelineRows';

import { MessageList } from './MessageList';
import type { MessageSheet } from './sheets/MessageSheets';
import { TimelineSkeleton } from './TimelineSkeleton';

export interface TimelineHandle {
  jumpToLatest(): void;
}

interface MessageTimelineProps extends TimelineOptions {
  onOpenSheet: (sheet: MessageSheet) => void;
  ref: Ref<TimelineHandle>;
}

/** Chooses which messages are loaded and at which one the list opens. */
export function MessageTimeline({ onOpenSheet, ref, ...options }: MessageTimelineProps): ReactNode {
  const { t } = useTranslation('chat');
  const timeline = useTimeline(options);
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [hasJumpedToLatest, setHasJumpedToLatest] = useState(false);
  const [openingId, setOpeningId] = useState<string>();

  // A cached page may lack the opening row. The list starts again when a refetch brings it.
  const openingRow = timeline.rows.find(({ message, isFirstUnread }) =>
    options.target ? message.id === options.target.id : isFirstUnread,
  );
  if (openingRow && !openingId && !hasJumpedToLatest) {
    setOpeningId(openingRow.message.id);
  }

  function jumpToLatest() {
    setHasJumpedToLatest(true);
    if (timeline.query.hasPreviousPage) {
      setOpeningId(undefined);
      timeline.loadNewest();
    } else {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  useImperativeHandle(ref, () => ({ jumpToLatest }));

  return (
    <QueryView query={timeline.query} skeleton={<TimelineSkeleton />}>
      {() =>
        timeline.rows.length === 0 ? (
          <EmptyState
            icon={MessagesSquare}
            message={options.conversation.canPost ? t('timeline.emptyMessage') : undefined}
            title={t('timeline.emptyTitle')}
          />
        ) : (
          <MessageList
            key={`${timeline.around}:${openingId}`}
            listRef={listRef}
            onJumpToLatest={jumpToLatest}
            onOpenSheet={onOpenSheet}
            openingId={openingId}
            options={options}
            timeline={timeline}
          />
        )
      }
    </QueryView>
  );
}
