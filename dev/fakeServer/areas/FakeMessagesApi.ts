import type { Schema } from '@/api/types';
import {
  getScopeId,
  type HistoryPage,
  type Mention,
  type Message,
  type MessageCreate,
} from '@/services/messages.service';
import { applyReaction } from '@/utils/chat/reactions';
import { generateId } from '@/utils/generateId';

import { type FakeRequest, paginateRows, requireRow } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import { canChangeMessage, requirePermission } from '../roleChecks';

type MessageFields = Partial<Message> & Pick<Message, 'conversationId'>;

/** Messages as the seeded user reads them. */
export class FakeMessagesApi {
  /** Runs once, after the next history page is built and before the app receives it. */
  onNextPageBuilt: (() => void) | undefined;

  private readonly messages: Message[] = [];

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('GET /conversations/:id/messages', ({ params, query }) =>
      this.getPage(this.loadConversation(params.id).id, query),
    );
    http.addRoute('POST /conversations/:id/messages', (request: FakeRequest<MessageCreate, 'id'>) =>
      this.createMessage(request),
    );
    http.addRoute('GET /conversations/:id/mention-candidates', ({ params, query }) => {
      const { memberIds } = this.loadConversation(params.id);
      return paginateRows(
        server.accounts.otherMembers.filter(({ id }) => memberIds.includes(id)),
        query,
      );
    });
    http.addRoute('GET /mentions', ({ query, user }) =>
      paginateRows(this.listMentions(user.id), query),
    );
    http.addRoute('GET /messages/:id', ({ params }) => this.loadMessage(params.id));
    http.addRoute('GET /messages/:id/replies', ({ params, query }) =>
      this.getPage(params.id, query),
    );
    http.addRoute(
      'PATCH /messages/:id',
      ({ params, body: { text } }: FakeRequest<Schema<'MessageUpdate'>, 'id'>) =>
        this.changeOwnMessage(params.id, {
          originalText: text,
          displayText: text,
          editedAt: new Date().toISOString(),
        }),
    );
    http.addRoute('DELETE /messages/:id', ({ params }) =>
      this.changeOwnMessage(params.id, {
        originalText: '',
        displayText: '',
        reactions: [],
        deletedAt: new Date().toISOString(),
      }),
    );
    http.addRoute('PUT /messages/:id/reactions/:emoji', ({ params, user }) =>
      this.setReaction(params.id, { emoji: params.emoji, userId: user.id, isAdded: true }),
    );
    http.addRoute('DELETE /messages/:id/reactions/:emoji', ({ params, user }) =>
      this.setReaction(params.id, { emoji: params.emoji, userId: user.id, isAdded: false }),
    );
  }

  /** Appends a message, by default the owner's, and emits its events. */
  addMessage(fields: MessageFields): Message {
    const { originalText = 'Hello', authorId = this.server.accounts.owner.id } = fields;
    const conversation = this.loadConversation(fields.conversationId);
    const createdAt = new Date().toISOString();
    const message: Message = {
      id: generateId(),
      sequenceNumber: ++conversation.lastSequenceNumber,
      authorId,
      parentId: null,
      originalText,
      originalLanguage: 'en',
      storedText: originalText,
      displayText: originalText,
      translationStatus: 'none',
      mentions: [...originalText.matchAll(/<@(.+?)>/g)].flatMap((match) => match.slice(1)),
      attachmentIds: [],
      attachments: [],
      activity: null,
      reactions: [],
      replyCount: 0,
      replyAuthorIds: [],
      lastReplySequenceNumber: null,
      createdAt,
      updatedAt: createdAt,
      editedAt: null,
      deletedAt: null,
      ...fields,
    };
    this.messages.push(message);
    conversation.lastMessage = message;
    if (authorId !== this.server.accounts.user.id && !message.activity) {
      conversation.unreadCount += 1;
    }
    this.server.socket.emitEvent('message.created', message);
    if (message.parentId) {
      this.updateMessage(message.parentId, {
        replyCount: this.loadMessage(message.parentId).replyCount + 1,
        replyAuthorIds: [authorId],
        lastReplySequenceNumber: message.sequenceNumber,
      });
    }
    return message;
  }

  /** Changes a message and emits `message.updated`. */
  updateMessage(messageId: string, changes: Partial<Message>): Message {
    const message = Object.assign(this.loadMessage(messageId), changes, {
      updatedAt: new Date().toISOString(),
    });
    this.server.socket.emitEvent('message.updated', message);
    return message;
  }

  /** Changes a reaction and emits `reaction.changed`. */
  setReaction(messageId: string, change: Parameters<typeof applyReaction>[1]): Message {
    const message = this.loadMessage(messageId);
    message.reactions = applyReaction(message.reactions, change);
    message.updatedAt = new Date().toISOString();
    const { conversationId, parentId, reactions, updatedAt } = message;
    this.server.socket.emitEvent('reaction.changed', {
      ...change,
      messageId,
      conversationId,
      parentId,
      reactions,
      updatedAt,
    });
    return message;
  }

  /** The messages of a conversation, or the replies to a message, oldest first. */
  listMessages(scopeId: string): Message[] {
    return this.messages.filter((message) => getScopeId(message) === scopeId);
  }

  private loadConversation(conversationId: string) {
    return requireRow(this.server.conversations.findConversation(conversationId));
  }

  private loadMessage(messageId: string): Message {
    return requireRow(this.messages.find(({ id }) => id === messageId));
  }

  private changeOwnMessage(messageId: string, changes: Partial<Message>): Message {
    requirePermission(
      canChangeMessage(this.server.accounts.user, this.loadMessage(messageId).authorId),
    );
    return this.updateMessage(messageId, changes);
  }

  private createMessage({ params, body, user }: FakeRequest<MessageCreate, 'id'>): Message {
    const { text, parentId = null, attachmentIds = [] } = body;
    return (
      this.messages.find(({ id }) => id === body.id) ??
      this.addMessage({
        id: body.id ?? generateId(),
        conversationId: params.id,
        authorId: user.id,
        originalText: text,
        parentId,
        attachmentIds,
        attachments: this.server.attachments.getAttachments(attachmentIds),
      })
    );
  }

  /** A cursor is the page's start and end index in the oldest-first list. */
  private getPage(scopeId: string, query: URLSearchParams): HistoryPage {
    const messages = this.listMessages(scopeId);
    const limit = Number(query.get('limit'));
    const around = Number(query.get('around') ?? Infinity);
    const olderCount = messages.filter(({ sequenceNumber }) => sequenceNumber <= around).length;
    const firstPageEnd = Math.min(olderCount + Math.floor(limit / 2), messages.length);
    const [start = firstPageEnd - limit, end = firstPageEnd] =
      query.get('cursor')?.split(':').map(Number) ?? [];
    this.onNextPageBuilt?.();
    this.onNextPageBuilt = undefined;
    return {
      items: messages.slice(Math.max(start, 0), end).reverse(),
      nextCursor: start > 0 ? `${start - limit}:${start}` : null,
      previousCursor: end < messages.length ? `${end}:${end + limit}` : null,
    };
  }

  private listMentions(userId: string): Mention[] {
    return this.messages
      .filter(({ mentions }) => mentions.includes(userId))
      .reverse()
      .map((message) => {
        const conversation = this.loadConversation(message.conversationId);
        return {
          ...message,
          conversationKind: conversation.kind,
          conversationTitle: conversation.title,
          taskId: conversation.taskId,
          isUnread: message.sequenceNumber > conversation.lastReadSequenceNumber,
        };
      });
  }
}
