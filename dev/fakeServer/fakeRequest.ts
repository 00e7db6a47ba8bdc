import type { CurrentUser, Page, Schema } from '@/api/types';

const DEFAULT_PAGE_SIZE = 50;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The names of a path pattern's parameters: `'id'` for `'/tasks/:id'`. */
export type PathParamName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface FakeRequest<Body = unknown, ParamName extends string = string> {
  user: CurrentUser;
  params: Record<ParamName, string>;
  query: URLSearchParams;
  body: Body;
}

/** Thrown by a route handler to answer with an error status. */
export class FakeHttpError extends Error {
  readonly status: number;
  readonly body: Schema<'ErrorResponse'>;

  constructor(status: number, code: string, fields?: Record<string, string>) {
    super(`Status ${status} with code "${code}"`);
    this.status = status;
    this.body = { code, message: status === 403 ? 'Not allowed' : this.message, fields };
  }
}

/** Answers 404 for a row that is missing or hidden. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new FakeHttpError(404, 'not_found');
  }
  return row;
}

export function paginateRows<Row>(rows: Row[], query: URLSearchParams): Page<Row> {
  const startIndex = Number(query.get('cursor') ?? 0);
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}

/** Returns the parameters of `path`, or null if it does not match `pattern`. */
export function matchPath(pattern: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  const entries = Object.entries(match?.groups ?? {});
  return (
    match && Object.fromEntries(entries.map(([name, text]) => [name, decodeURIComponent(text)]))
  );
}
