import { hashKey, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { isNotFoundError } from '@/api/apiError';
import type { Page } from '@/api/types';
import {
  type Conversation,
  fetchConversation,
  type InboxFilter,
} from '@/services/conversations.service';
import { logFailure } from '@/utils/logFailure';
import {
  flattenPages,
  type PagedData,
  patchPagedRow,
  prependPagedRow,
  removePagedRow,
} from '@/utils/pages';

export const INBOX_FILTERS: InboxFilter[] = ['all', 'tasks', 'chats'];

export const conversationKeys = {
  all: ['conversations'],
  unreadIds: ['conversations', 'unreadIds'],
  list: (filter: InboxFilter): QueryKey => ['conversations', 'list', filter],
  detail: (conversationId: string | undefined): QueryKey => [
    'conversations',
    'detail',
    conversationId,
  ],
};

type ConversationPages = PagedData<Conversation>;

function matchesFilter({ isMember, kind }: Conversation, filter: InboxFilter): boolean {
  return isMember && (filter === 'all' || (filter === 'tasks') === (kind === 'task'));
}

export function findListedConversation(
  queryClient: QueryClient,
  conversationId: string | undefined,
): Conversation | undefined {
  return INBOX_FILTERS.flatMap((filter) =>
    flattenPages(queryClient.getQueryData<ConversationPages>(conversationKeys.list(filter))),
  ).find(({ id }) => id === conversationId);
}

/** The loaded rows of the All list that match `filter`, or undefined if there are none. */
export function filterCachedInbox(
  queryClient: QueryClient,
  filter: InboxFilter,
): InfiniteData<Page<Conversation>, string | null> | undefined {
  const allPages = queryClient.getQueryData<ConversationPages>(conversationKeys.list('all'));
  const items = flattenPages(allPages).filter((row) => matchesFilter(row, filter));
  return items.length > 0
    ? { pages: [{ items, nextCursor: null }], pageParams: [null] }
    : undefined;
}

/**
 * A conversation opens with the read position of its own query, which misses the messages that
 * arrive while the app is closed. An open conversation refetches that query itself.
 */
export function updateClosedConversations(queryClient: QueryClient, rows: Conversation[]): void {
  for (const row of rows) {
    const queryKey = conversationKeys.detail(row.id);
    if (queryClient.getQueryCache().get(hashKey(queryKey))?.isActive() === false) {
      queryClient.setQueryData(queryKey, row);
    }
  }
}

/** Returns the cached copy that has seen the most messages. */
export function findCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
): Conversation | undefined {
  const listed = findListedConversation(queryClient, conversationId);
  const detail = queryClient.getQueryData<Conversation>(conversationKeys.detail(conversationId));
  if (listed && detail) {
    return listed.lastSequenceNumber > detail.lastSequenceNumber ? listed : detail;
  }
  return detail ?? listed;
}

function setUnread(queryClient: QueryClient, conversationId: string, isUnread: boolean): void {
  queryClient.setQueryData<string[]>(conversationKeys.unreadIds, (ids) => {
    const otherIds = ids?.filter((id) => id !== conversationId);
    return otherIds && isUnread ? [...otherIds, conversationId] : otherIds;
  });
}

/** Writes `conversation` to its own query, the Inbox lists and the tab badge. */
function storeConversation(queryClient: QueryClient, conversation: Conversation): void {
  const { id, isMuted, unreadCount } = conversation;
  if (queryClient.getQueryState(conversationKeys.detail(id))) {
    queryClient.setQueryData(conversationKeys.detail(id), conversation);
  }
  for (const filter of INBOX_FILTERS) {
    queryClient.setQueryData<ConversationPages>(conversationKeys.list(filter), (data) => {
      if (!matchesFilter(conversation, filter)) {
        return removePagedRow(data, id);
      }
      // The list is sorted for display. A row that keeps its index here keeps the identity of
      // every other row, so that only this one renders again.
      return flattenPages(data).some((row) => row.id === id)
        ? patchPagedRow(data, id, () => conversation)
        : prependPagedRow(data, conversation);
    });
  }
  setUnread(queryClient, id, unreadCount > 0 && !isMuted);
}

export function patchConversation(
  queryClient: QueryClient,
  conversationId: string,
  changes: Partial<Conversation>,
): void {
  const cached = findCachedConversation(queryClient, conversationId);
  if (cached) {
    storeConversation(queryClient, { ...cached, ...changes });
  }
}

export function removeConversation(queryClient: QueryClient, conversationId: string): void {
  for (const filter of INBOX_FILTERS) {
    queryClient.setQueryData<ConversationPages>(conversationKeys.list(filter), (data) =>
      removePagedRow(data, conversationId),
    );
  }
  setUnread(queryClient, conversationId, false);
  const queryKey = conversationKeys.detail(conversationId);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // An open screen gets a 404 and shows that the conversation is no longer available.
  void queryClient.invalidateQueries({ queryKey });
}

export function refetchConversation(queryClient: QueryClient, conversationId: string): void {
  fetchConversation(conversationId).then(
    (conversation) => storeConversation(queryClient, conversation),
    (error: unknown) =>
      isNotFoundError(error)
        ? removeConversation(queryClient, conversationId)
        : logFailure('Refetching a conversation')(error),
  );
}

/** Stores a row from a response or an event, unless a newer message has overtaken it. */
export function receiveConversation(queryClient: QueryClient, conversation: Conversation): void {
  const cached = findCachedConversation(queryClient, conversation.id);
  if (cached && cached.lastSequenceNumber > conversation.lastSequenceNumber) {
    refetchConversation(queryClient, conversation.id);
  } else {
    storeConversation(queryClient, conversation);
  }
}

/** A response that is on its way may predate an event, so its query is fetched once more. */
export function repeatPendingFetches(queryClient: QueryClient): void {
  const pendingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: conversationKeys.all, fetchStatus: 'fetching' });
  for (const { queryKey, promise } of pendingQueries) {
    void Promise.allSettled([promise]).then(() =>
      queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
    );
  }
}
