import { apiClient } from '@/api/apiClient';
import type { Page, Schema } from '@/api/types';

export type Conversation = Schema<'ConversationRead'>;
export type ConversationCreate = Schema<'ConversationCreate'>;
export type ConversationSettings = Partial<Pick<Conversation, 'isPinned' | 'isMuted'>>;
export type InboxFilter = Schema<'InboxFilter'>;

export async function fetchConversations(
  filter: InboxFilter,
  cursor: string | null,
): Promise<Page<Conversation>> {
  const params = { filter, cursor };
  return (await apiClient.get<Page<Conversation>>('/conversations', { params })).data;
}

export async function fetchConversation(conversationId: string): Promise<Conversation> {
  return (await apiClient.get<Conversation>(`/conversations/${conversationId}`)).data;
}

export async function fetchUnreadConversationIds(): Promise<string[]> {
  const { data } = await apiClient.get<Schema<'UnreadConversations'>>('/conversations/unread');
  return data.conversationIds;
}

export async function createConversation(request: ConversationCreate): Promise<Conversation> {
  return (await apiClient.post<Conversation>('/conversations', request)).data;
}

export async function renameGroup(conversationId: string, name: string): Promise<Conversation> {
  return (await apiClient.patch<Conversation>(`/conversations/${conversationId}`, { name })).data;
}

export async function addGroupMembers(
  conversationId: string,
  memberIds: string[],
): Promise<Conversation> {
  const path = `/conversations/${conversationId}/members`;
  return (await apiClient.post<Conversation>(path, { memberIds })).data;
}

export async function removeGroupMember(conversationId: string, memberId: string): Promise<void> {
  await apiClient.delete(`/conversations/${conversationId}/members/${memberId}`);
}

export async function updateReadState(
  conversationId: string,
  sequenceNumber: number,
): Promise<Conversation> {
  const path = `/conversations/${conversationId}/read-state`;
  return (await apiClient.put<Conversation>(path, { sequenceNumber })).data;
}

export async function updateConversationSettings(
  conversationId: string,
  settings: ConversationSettings,
): Promise<Conversation> {
  const path = `/conversations/${conversationId}/settings`;
  return (await apiClient.patch<Conversation>(path, settings)).data;
}
