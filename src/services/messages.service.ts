import { apiClient } from '@/api/apiClient';
import { fetchAllPages } from '@/api/pagination';
import type { Page, Schema } from '@/api/types';

export type Message = Schema<'MessageRead'>;
export type MessageCreate = Schema<'MessageCreate'>;
export type HistoryPage = Schema<'HistoryPage'>;
export type Mention = Schema<'MentionRead'>;
export type MentionCandidate = Schema<'MentionCandidate'>;
export type Reaction = Schema<'ReactionRead'>;

/** The top-level messages of a conversation, or the replies to `parentId`. */
export interface MessageScope {
  conversationId: string;
  parentId: string | null;
}

interface HistoryParams {
  cursor: string | null;
  around: number | null;
  limit: number;
}

export function getScopeId({ conversationId, parentId }: MessageScope): string {
  return parentId ?? conversationId;
}

export async function fetchHistory(
  { conversationId, parentId }: MessageScope,
  params: HistoryParams,
): Promise<HistoryPage> {
  const path = parentId
    ? `/messages/${parentId}/replies`
    : `/conversations/${conversationId}/messages`;
  const { data } = await apiClient.get<HistoryPage>(path, { params });
  return data;
}

export async function fetchMessage(messageId: string): Promise<Message> {
  const { data } = await apiClient.get<Message>(`/messages/${messageId}`);
  return data;
}

export async function sendMessage(conversationId: string, body: MessageCreate): Promise<Message> {
  const { data } = await apiClient.post<Message>(`/conversations/${conversationId}/messages`, body);
  return data;
}

export async function editMessage(messageId: string, text: string): Promise<Message> {
  const { data } = await apiClient.patch<Message>(`/messages/${messageId}`, { text });
  return data;
}

export async function deleteMessage(messageId: string): Promise<Message> {
  const { data } = await apiClient.delete<Message>(`/messages/${messageId}`);
  return data;
}

export async function setReaction(
  messageId: string,
  emoji: string,
  isAdded: boolean,
): Promise<Message> {
  const { data } = await apiClient.request<Message>({
    method: isAdded ? 'PUT' : 'DELETE',
    url: `/messages/${messageId}/reactions/${encodeURIComponent(emoji)}`,
  });
  return data;
}

export async function fetchMentions(cursor: string | null): Promise<Page<Mention>> {
  const { data } = await apiClient.get<Page<Mention>>('/mentions', { params: { cursor } });
  return data;
}

export function fetchMentionCandidates(conversationId: string): Promise<MentionCandidate[]> {
  return fetchAllPages(`/conversations/${conversationId}/mention-candidates`);
}
