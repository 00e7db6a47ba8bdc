import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useDebounce } from 'use-debounce';

import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMarkRead } from '@/hooks/inbox/useConversation';
import { isUnread } from '@/utils/chat/timelineRows';

import { markRepliesSeen } from './seenReplies';
import type { Timeline, TimelineOptions } from './useTimeline';

const SAVE_DELAY_MS = 500;

function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}

/** Moves the read position to the last visible row, and past all replies at the bottom. */
export function useReadPosition(
  { conversation, parent }: TimelineOptions,
  { query, rows }: Timeline,
  lastVisibleIndex: number,
): void {
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const markRead = useMarkRead(conversation.id);

  const seenMessages = rows.slice(0, lastVisibleIndex + 1).map(({ message }) => message);
  const lastSeen = seenMessages.reduce(
    (last, message) => Math.max(last, message.sequenceNumber),
    0,
  );
  const isAtBottom = lastVisibleIndex === rows.length - 1 && !query.hasPreviousPage;

  function getPosition(): number {
    if (!parent) {
      return isAtBottom ? Math.max(lastSeen, conversation.lastSequenceNumber) : lastSeen;
    }
    // A thread must not move the position past unread messages outside it.
    const seenUnread = seenMessages.filter((message) => isUnread(message, userId, conversation));
    return seenUnread.length >= conversation.unreadCount ? lastSeen : 0;
  }

  // Cached rows may lack messages that the conversation's last sequence number includes.
  const isCurrent = query.isSuccess && query.fetchStatus === 'idle';
  const [position] = useDebounce(
    isVisible && isOnline && isCurrent ? getPosition() : 0,
    SAVE_DELAY_MS,
    { leading: true },
  );
  const savePosition = useEffectEvent(markRead);

  useEffect(() => {
    if (position > 0) {
      savePosition(position);
    }
  }, [position]);

  const seenParentId = isVisible && isAtBottom ? parent?.id : undefined;
  useEffect(() => {
    if (seenParentId) {
      markRepliesSeen(seenParentId, lastSeen);
    }
  }, [seenParentId, lastSeen]);
}
