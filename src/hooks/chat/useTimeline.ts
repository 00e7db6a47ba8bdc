import { useEffect, useState } from 'react';

import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Conversation } from '@/services/conversations.service';
import { getScopeId, type Message } from '@/services/messages.service';
import { buildTimelineRows, type TimelineRow, type UnreadRange } from '@/utils/chat/timelineRows';
import { flattenPages } from '@/utils/pages';

import { removeOutboxEntries, useOutboxStore } from './outbox';
import { HISTORY_PAGE_SIZE, useMessageHistory } from './useMessageHistory';

export interface TimelineOptions {
  conversation: Conversation;
  /** Selects this message's replies instead of the conversation's top-level messages. */
  parent: Message | undefined;
  /** The message to open at, instead of the first unread one. */
  target: Message | undefined;
}

export interface Timeline {
  query: ReturnType<typeof useMessageHistory>;
  /** Oldest first: a thread's parent, the loaded messages, then the outbox. */
  rows: TimelineRow[];
  unreadRange: UnreadRange;
  /** The sequence number that the loaded messages surround, or null for the newest messages. */
  around: number | null;
  loadNewest: () => void;
}

/** Without unread messages, the range is empty and starts at the last message. */
function getUnreadRange(conversation: Conversation): UnreadRange {
  const { unreadCount, lastReadSequenceNumber, lastSequenceNumber } = conversation;
  return {
    lastReadSequenceNumber: unreadCount > 0 ? lastReadSequenceNumber : lastSequenceNumber,
    lastSequenceNumber,
  };
}

/** Prefers the newest page, which is cached, whenever it is certain to hold the opening message. */
function getOpeningPosition({ conversation, target }: TimelineOptions): number | null {
  const position = target?.sequenceNumber ?? getUnreadRange(conversation).lastReadSequenceNumber;
  return conversation.lastSequenceNumber - position < HISTORY_PAGE_SIZE ? null : position;
}

export function useTimeline(options: TimelineOptions): Timeline {
  const { conversation, parent } = options;
  const scope = { conversationId: conversation.id, parentId: parent?.id ?? null };
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const [unreadRange] = useState(() => getUnreadRange(conversation));
  const [around, setAround] = useState(() => (isOnline ? getOpeningPosition(options) : null));
  const query = useMessageHistory(scope, around);
  const outboxEntries = useOutboxStore(({ entries }) => entries);

  const { data: history, hasNextPage: hasOlderMessages, hasPreviousPage: hasNewerMessages } = query;
  const messages = flattenPages(history).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  const loadedIds = new Set(messages.map(({ id }) => id));
  const unsentMessages = outboxEntries
    .map(({ message }) => message)
    .filter((message) => getScopeId(message) === getScopeId(scope) && !loadedIds.has(message.id));

  // A refetch has found a message whose response and event were both lost.
  useEffect(() => {
    removeOutboxEntries(({ id }) => flattenPages(history).some((message) => message.id === id));
  }, [history]);

  const rows = buildTimelineRows(
    [
      ...(parent && !hasOlderMessages ? [parent] : []),
      ...messages,
      ...(hasNewerMessages ? [] : unsentMessages),
    ],
    { userId, unreadRange, hasOlderMessages, parentId: scope.parentId },
  );

  return { query, rows, unreadRange, around, loadNewest: () => setAround(null) };
}
