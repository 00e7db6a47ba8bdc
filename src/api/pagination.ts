import { apiClient } from './apiClient';
import type { Page } from './types';

const MAX_PAGE_SIZE = 200;

/** Follows `nextCursor` to the end of a list. For lists that a screen needs in full. */
export async function fetchAllPages<Row>(path: string, params: object = {}): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const { data }: { data: Page<Row> } = await apiClient.get(path, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    rows.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor !== null);
  return rows;
}
