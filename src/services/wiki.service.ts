import { apiClient } from '@/api/apiClient';
import type { Page, Schema } from '@/api/types';

export type WikiPage = Schema<'WikiPageRead'>;
export type WikiPageSummary = Schema<'WikiPageSummary'>;
export type WikiRevision = Schema<'WikiRevisionRead'>;
export type WikiRevisionSummary = Schema<'WikiRevisionSummary'>;
export type WikiLink = Schema<'WikiLinkRead'>;
export type RelatedTask = Schema<'TaskSummary'>;
export type WikiPageText = Pick<WikiPage, 'title' | 'body'>;

export async function fetchWikiPages(
  searchText: string,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<WikiPageSummary>> {
  const params = { q: searchText || null, cursor };
  const { data } = await apiClient.get<Page<WikiPageSummary>>('/wiki', { params, signal });
  return data;
}

export async function fetchWikiPage(pageId: string, signal: AbortSignal): Promise<WikiPage> {
  const { data } = await apiClient.get<WikiPage>(`/wiki/${pageId}`, { signal });
  return data;
}

export async function createWikiPage(fields: Schema<'WikiPageCreate'>): Promise<WikiPage> {
  const { data } = await apiClient.post<WikiPage>('/wiki', fields);
  return data;
}

export async function updateWikiPage(
  pageId: string,
  changes: Schema<'WikiPageUpdate'>,
): Promise<WikiPage> {
  const { data } = await apiClient.patch<WikiPage>(`/wiki/${pageId}`, changes);
  return data;
}

export async function deleteWikiPage(pageId: string): Promise<void> {
  await apiClient.delete(`/wiki/${pageId}`);
}

export async function fetchWikiRevisions(
  pageId: string,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<WikiRevisionSummary>> {
  const path = `/wiki/${pageId}/revisions`;
  const { data } = await apiClient.get<Page<WikiRevisionSummary>>(path, {
    params: { cursor },
    signal,
  });
  return data;
}

export async function fetchWikiRevision(
  pageId: string,
  revisionNumber: number,
  signal: AbortSignal,
): Promise<WikiRevision> {
  const path = `/wiki/${pageId}/revisions/${revisionNumber}`;
  const { data } = await apiClient.get<WikiRevision>(path, { signal });
  return data;
}

export async function restoreWikiRevision(
  page: WikiPage,
  revisionNumber: number,
): Promise<WikiPage> {
  const path = `/wiki/${page.id}/revisions/${revisionNumber}/restore`;
  const fields: Schema<'WikiRevisionRestore'> = { revisionNumber: page.revisionNumber };
  const { data } = await apiClient.post<WikiPage>(path, fields);
  return data;
}
