import {
  type InfiniteData,
  type Query,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';

import type { HistoryPage, Mention, Message, MessageScope } from '@/services/messages.service';
import { flattenPages, type PagedData } from '@/utils/pages';

export type History = InfiniteData<HistoryPage, string | null>;

export const messageKeys = {
  conversation: (conversationId: string) => ['messages', conversationId] as const,
  scope: ({ conversationId, parentId }: MessageScope) =>
    ['messages', conversationId, 'history', parentId] as const,
  history: (scope: MessageScope, around: number | null) =>
    [...messageKeys.scope(scope), around] as const,
  detail: (conversationId: string, messageId: string | null | undefined) =>
    ['messages', conversationId, 'detail', messageId] as const,
  candidates: (conversationId: string) => ['messages', conversationId, 'candidates'] as const,
  mentions: ['mentions'] as const,
};

type MessageReference = MessageScope & { id: string };

function mapMessages(history: History, mapMessage: (message: Message) => Message): History {
  return {
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.map(mapMessage) })),
  };
}

/**
 * A history's `structuralSharing`. The default compares by index, so one new message would give
 * every other message a new identity and re-render its row.
 */
export function shareMessagesById(previous: unknown, next: unknown): History {
  const previousMessages = flattenPages(previous as History | undefined);
  const previousById = new Map(previousMessages.map((message) => [message.id, message]));
  return mapMessages(next as History, (message) =>
    replaceEqualDeep(previousById.get(message.id), message),
  );
}

function runAfterFetch(queryClient: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasEnded = event.type === 'removed' || query.state.fetchStatus !== 'fetching';
    if (event.query === query && hasEnded) {
      unsubscribe();
      callback();
    }
  });
}

/** `update` must be idempotent: it runs again after a running fetch, whose data may be older. */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () =>
      queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data));
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      runAfterFetch(queryClient, query, applyUpdate);
    }
  }
}

export function patchMessage(
  queryClient: QueryClient,
  reference: MessageReference,
  update: (message: Message) => Message,
): void {
  updateQueries<History>(queryClient, messageKeys.scope(reference), (history) =>
    mapMessages(history, (message) => (message.id === reference.id ? update(message) : message)),
  );
  updateQueries(queryClient, messageKeys.detail(reference.conversationId, reference.id), update);
}

export function isOlderThan(row: { updatedAt: string }, other: { updatedAt: string }): boolean {
  return Date.parse(row.updatedAt) < Date.parse(other.updatedAt);
}

/** A translation leaves `updatedAt` unchanged, so it must not be replaced by its pending state. */
function selectNewest(cached: Message, received: Message): Message {
  const isTranslationOutdated =
    received.updatedAt === cached.updatedAt &&
    received.translationStatus === 'pending' &&
    cached.translationStatus === 'translated';
  return isTranslationOutdated || isOlderThan(received, cached) ? cached : received;
}

export function receiveUpdatedMessage(queryClient: QueryClient, message: Message): void {
  patchMessage(queryClient, message, (cached) => selectNewest(cached, message));
}

/** Adds `message` to each history of its scope that is loaded up to the newest message. */
export function receiveNewMessage(queryClient: QueryClient, message: Message): void {
  updateQueries<History>(queryClient, messageKeys.scope(message), (history) => {
    const [newestPage, ...olderPages] = history.pages;
    const isCached = flattenPages(history).some(({ id }) => id === message.id);
    if (!newestPage || newestPage.previousCursor || isCached) {
      return history;
    }
    const items = [message, ...newestPage.items];
    return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
  });
}

/** Looks in the conversation's loaded histories and in the Mentions list. */
export function findListedMessage(
  queryClient: QueryClient,
  conversationId: string,
  messageId: string | null | undefined,
): Message | undefined {
  const queryKey = [...messageKeys.conversation(conversationId), 'history'];
  const histories = queryClient.getQueriesData<History>({ queryKey }).map(([, data]) => data);
  const mentions = queryClient.getQueryData<PagedData<Mention>>(messageKeys.mentions);
  return [...histories, mentions]
    .flatMap((list) => flattenPages<Message>(list))
    .find(({ id }) => id === messageId);
}
