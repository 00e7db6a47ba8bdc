import { apiClient } from '@/api/apiClient';
import type { Page, Schema } from '@/api/types';

export type SearchResult = Schema<'SearchResult'>;
export type SearchKind = Schema<'SearchKind'>;
export type TextSegment = Schema<'TextSegment'>;

export const MAX_SEARCH_LENGTH = 200;

interface SearchParams {
  q: string;
  kind: SearchKind | null;
  limitPerKind: number | null;
  cursor: string | null;
}

export async function fetchSearchResults(
  params: SearchParams,
  signal: AbortSignal,
): Promise<Page<SearchResult>> {
  return (await apiClient.get<Page<SearchResult>>('/search', { params, signal })).data;
}
