import type { Schema } from '@/api/types';
import type {
  Conversation,
  ConversationCreate,
  ConversationSettings,
} from '@/services/conversations.service';
import { generateId } from '@/utils/generateId';

import { type FakeRequest, paginateRows, requireRow } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import { canManageGroup, isStaff, requirePermission } from '../roleChecks';

/** Conversations as the seeded user reads them. */
export class FakeConversationsApi {
  private conversations: Conversation[] = [];

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('GET /conversations', ({ query }) =>
      paginateRows(this.listInbox(query.get('filter')), query),
    );
    http.addRoute('GET /conversations/unread', () => ({
      conversationIds: this.listInbox('all')
        .filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted)
        .map(({ id }) => id),
    }));
    http.addRoute('POST /conversations', ({ body }: FakeRequest<ConversationCreate>) =>
      this.createChat(body),
    );
    http.addRoute('GET /conversations/:id', ({ params }) =>
      requireRow(this.findConversation(params.id)),
    );
    http.addRoute(
      'PATCH /conversations/:id',
      ({ params, body: { name } }: FakeRequest<Schema<'GroupUpdate'>, 'id'>) =>
        this.updateConversation(this.loadManagedGroup(params.id).id, { name, title: name }),
    );
    http.addRoute(
      'POST /conversations/:id/members',
      ({ params, body }: FakeRequest<Schema<'GroupMembersAddition'>, 'id'>) =>
        this.updateConversation(params.id, {
          memberIds: [...this.loadManagedGroup(params.id).memberIds, ...body.memberIds],
        }),
    );
    http.addRoute('DELETE /conversations/:id/members/:userId', ({ params, user }) => {
      if (params.userId === user.id) {
        this.removeConversation(params.id);
      } else {
        const { memberIds } = this.loadManagedGroup(params.id);
        this.updateConversation(params.id, {
          memberIds: memberIds.filter((id) => id !== params.userId),
        });
      }
    });
    http.addRoute(
      'PUT /conversations/:id/read-state',
      ({ params, body }: FakeRequest<Schema<'ReadStateUpdate'>, 'id'>) =>
        this.updateConversation(params.id, {
          lastReadSequenceNumber: body.sequenceNumber,
          unreadCount: 0,
        }),
    );
    http.addRoute(
      'PATCH /conversations/:id/settings',
      ({ params, body }: FakeRequest<ConversationSettings, 'id'>) =>
        this.updateConversation(params.id, body),
    );
  }

  /** Adds a row without an event. By default it is a group of every staff member. */
  addConversation(fields: Partial<Conversation> = {}): Conversation {
    const { user, owner, executor } = this.server.accounts;
    const { kind = 'group', title = 'Design crew' } = fields;
    const conversation: Conversation = {
      id: generateId(),
      kind,
      title,
      name: kind === 'group' ? title : null,
      taskId: null,
      taskStatus: kind === 'task' ? 'todo' : null,
      projectId: null,
      projectName: null,
      memberIds: kind === 'direct' ? [user.id, owner.id] : [user.id, owner.id, executor.id],
      lastMessage: null,
      translationStatus: 'none',
      lastMessageAt: new Date().toISOString(),
      lastSequenceNumber: 0,
      lastReadSequenceNumber: 0,
      unreadCount: 0,
      isMember: true,
      isPinned: false,
      isMuted: false,
      isVisibleToClient: false,
      canPost: true,
      canManage: kind === 'group' && canManageGroup(user, owner.id),
      ...fields,
    };
    this.conversations.push(conversation);
    return conversation;
  }

  findConversation(conversationId: string): Conversation | undefined {
    return this.conversations.find(({ id }) => id === conversationId);
  }

  /** Changes a row and emits `conversation.updated`. */
  updateConversation(conversationId: string, changes: Partial<Conversation>): Conversation {
    const conversation = Object.assign(requireRow(this.findConversation(conversationId)), changes);
    this.server.socket.emitEvent('conversation.updated', conversation);
    return conversation;
  }

  /** Deletes a row and emits `conversation.removed`. */
  removeConversation(conversationId: string): void {
    this.conversations = this.conversations.filter(({ id }) => id !== conversationId);
    this.server.socket.emitEvent('conversation.removed', { id: conversationId });
  }

  private listInbox(filter: string | null): Conversation[] {
    return this.conversations.filter(
      ({ isMember, kind }) => isMember && filter !== (kind === 'task' ? 'chats' : 'tasks'),
    );
  }

  private loadManagedGroup(conversationId: string): Conversation {
    const group = requireRow(this.findConversation(conversationId));
    requirePermission(group.canManage);
    return group;
  }

  private createChat({ kind, name, memberIds: otherIds }: ConversationCreate): Conversation {
    const { user, otherMembers } = this.server.accounts;
    const memberIds = [user.id, ...otherIds];
    if (kind === 'group') {
      requirePermission(isStaff(user.role));
      return this.addConversation({ kind, memberIds, title: name ?? '', canManage: true });
    }
    const other = requireRow(otherMembers.find(({ id }) => id === otherIds[0]));
    return (
      this.conversations.find((row) => row.kind === kind && row.memberIds.includes(other.id)) ??
      this.addConversation({ kind, memberIds, title: other.displayName })
    );
  }
}
