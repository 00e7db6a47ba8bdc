import { createAccountStore } from '@/contexts/accountStore';
import type { CompletedUpload } from '@/services/attachments.service';
import type { Message, MessageScope } from '@/services/messages.service';
import { generateId } from '@/utils/generateId';

/** The server numbers messages from 1. */
const UNSENT_SEQUENCE_NUMBER = 0;

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  /** The message as it is shown until then. Its id makes a retry idempotent. */
  message: Message;
  uploads: CompletedUpload[];
  /** Why the last attempt failed, in the user's words. Null while the entry waits to be sent. */
  failureReason: string | null;
}

interface NewMessage extends MessageScope {
  authorId: string;
  language: string;
  text: string;
  mentions: string[];
  uploads: CompletedUpload[];
}

export const useOutboxStore = createAccountStore<{ entries: OutboxEntry[] }>('outbox', {
  entries: [],
});

export function addOutboxEntry({ text, language, uploads, ...fields }: NewMessage): void {
  const createdAt = new Date().toISOString();
  const attachments = uploads.map(({ attachment }) => attachment);
  const message: Message = {
    ...fields,
    id: generateId(),
    sequenceNumber: UNSENT_SEQUENCE_NUMBER,
    originalText: text,
    originalLanguage: language,
    storedText: text,
    displayText: text,
    translationStatus: 'none',
    attachments,
    attachmentIds: attachments.map(({ id }) => id),
    activity: null,
    reactions: [],
    replyCount: 0,
    replyAuthorIds: [],
    lastReplySequenceNumber: null,
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    deletedAt: null,
  };
  useOutboxStore.setState(({ entries }) => ({
    entries: [...entries, { message, uploads, failureReason: null }],
  }));
}

export function updateOutboxEntry(messageId: string, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.message.id === messageId ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeOutboxEntries(isRemoved: (message: Message) => boolean): void {
  const { entries } = useOutboxStore.getState();
  const remainingEntries = entries.filter(({ message }) => !isRemoved(message));
  if (remainingEntries.length < entries.length) {
    useOutboxStore.setState({ entries: remainingEntries });
  }
}

export function useOutboxEntry(messageId: string): OutboxEntry | undefined {
  return useOutboxStore(({ entries }) => entries.find(({ message }) => message.id === messageId));
}

/** The oldest message of a conversation that awaits Retry or Discard. */
export function useFailedMessage(conversationId: string): Message | undefined {
  return useOutboxStore(
    ({ entries }) =>
      entries.find(
        ({ message, failureReason }) => failureReason && message.conversationId === conversationId,
      )?.message,
  );
}

export function isUnsent(message: Message): boolean {
  return message.sequenceNumber === UNSENT_SEQUENCE_NUMBER;
}
