import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/api/types';

interface Identified {
  id: string;
}

/** The cached data of an infinite query over a list route. */
export type PagedData<Row> = InfiniteData<Page<Row>>;

/** Spread into the options of an infinite query; `pageParam` is then the `cursor` to send. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

/** A row that moved between two page requests is in both pages; its first copy is kept. */
export function flattenPages<Row extends Identified>(data: PagedData<Row> | undefined): Row[] {
  const rowsById = new Map<string, Row>();
  for (const row of data?.pages.flatMap((page) => page.items) ?? []) {
    if (!rowsById.has(row.id)) {
      rowsById.set(row.id, row);
    }
  }
  return [...rowsById.values()];
}

function mapPageItems<Row>(
  data: PagedData<Row> | undefined,
  mapItems: (items: Row[], pageIndex: number) => Row[],
): PagedData<Row> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
    }
  );
}

export function patchPagedRow<Row extends Identified>(
  data: PagedData<Row> | undefined,
  rowId: string,
  updateRow: (row: Row) => Row,
): PagedData<Row> | undefined {
  return mapPageItems(data, (items) =>
    items.map((row) => (row.id === rowId ? updateRow(row) : row)),
  );
}

export function removePagedRow<Row extends Identified>(
  data: PagedData<Row> | undefined,
  rowId: string,
): PagedData<Row> | undefined {
  return mapPageItems(data, (items) => items.filter((row) => row.id !== rowId));
}

/** Makes `row` the first of the list, removing any other copy of it. */
export function prependPagedRow<Row extends Identified>(
  data: PagedData<Row> | undefined,
  row: Row,
): PagedData<Row> | undefined {
  return mapPageItems(removePagedRow(data, row.id), (items, pageIndex) =>
    pageIndex === 0 ? [row, ...items] : items,
  );
}

/** Replaces the row with the same id, or appends `row`. */
export function upsertRow<Row extends Identified>(rows: Row[], row: Row): Row[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((existingRow) => (existingRow.id === row.id ? row : existingRow))
    : [...rows, row];
}
