import { differenceInMinutes, isSameDay } from 'date-fns';

import type { Schema } from '@/api/types';

const MAX_RUN_GAP_MINUTES = 10;

type Message = Schema<'MessageRead'>;

/** The sequence numbers that were unread when the conversation was opened. */
export interface UnreadRange {
  lastReadSequenceNumber: number;
  lastSequenceNumber: number;
}

export interface TimelineRow {
  message: Message;
  isFirstOfDay: boolean;
  isFirstOfRun: boolean;
  isFirstUnread: boolean;
}

interface TimelineOptions {
  userId: string;
  unreadRange: UnreadRange;
  hasOlderMessages: boolean;
  /** The parent of a reply thread, which is listed with its replies but is never the first unread. */
  parentId: string | null;
}

/** Whether `message` counts as unread for `userId`, by the server's rule. */
export function isUnread(message: Message, userId: string, range: UnreadRange): boolean {
  return (
    message.sequenceNumber > range.lastReadSequenceNumber &&
    message.sequenceNumber <= range.lastSequenceNumber &&
    message.authorId !== userId &&
    !message.activity &&
    !message.deletedAt
  );
}

function continuesRun(previous: Message, message: Message): boolean {
  return (
    previous.authorId === message.authorId &&
    previous.parentId === message.parentId &&
    !previous.activity &&
    differenceInMinutes(message.createdAt, previous.createdAt) < MAX_RUN_GAP_MINUTES
  );
}

/** `messages` are oldest first. A row gets no marker that depends on a message not yet loaded. */
export function buildTimelineRows(
  messages: Message[],
  { userId, unreadRange, hasOlderMessages, parentId }: TimelineOptions,
): TimelineRow[] {
  const firstUnread = messages.find(
    (message) => message.id !== parentId && isUnread(message, userId, unreadRange),
  );

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstOfDay = previous
      ? !isSameDay(previous.createdAt, message.createdAt)
      : !hasOlderMessages;
    const isFirstUnread = message === firstUnread && (!!previous || !hasOlderMessages);
    const isFirstOfRun =
      !previous || isFirstOfDay || isFirstUnread || !continuesRun(previous, message);
    return { message, isFirstOfDay, isFirstOfRun, isFirstUnread };
  });
}
