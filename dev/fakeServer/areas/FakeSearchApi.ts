import type { SearchResult, TextSegment } from '@/services/search.service';
import { generateId } from '@/utils/generateId';

import { paginateRows } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';

type SearchableRow = Omit<SearchResult, 'titleSegments' | 'snippetSegments'>;

function splitSegments(text: string, prefix: string): TextSegment[] {
  return text
    .split(/( )/)
    .map((word) => ({ text: word, isMatch: word.toLowerCase().startsWith(prefix) }));
}

/** Matches one word prefix in the rows that a test has added. */
export class FakeSearchApi {
  private readonly rows: SearchableRow[] = [];

  constructor(server: FakeServer) {
    server.http.addRoute('GET /search', ({ query }) => {
      const results = this.findResults(query.get('q') ?? '');
      const kinds = query.has('kind') ? [query.get('kind')] : results.map(({ kind }) => kind);
      const limitPerKind = Number(query.get('limitPerKind') ?? Infinity);
      const limitedResults = [...new Set(kinds)].flatMap((kind) =>
        results.filter((result) => result.kind === kind).slice(0, limitPerKind),
      );
      return paginateRows(limitedResults, query);
    });
  }

  addRow(fields: Pick<SearchableRow, 'kind' | 'title'> & Partial<SearchableRow>): SearchableRow {
    const row = { id: generateId(), snippet: '', timestamp: new Date().toISOString(), ...fields };
    this.rows.push(row);
    return row;
  }

  private findResults(text: string): SearchResult[] {
    return this.rows
      .map((row) => ({
        ...row,
        titleSegments: splitSegments(row.title, text.toLowerCase()),
        snippetSegments: splitSegments(row.snippet, text.toLowerCase()),
      }))
      .filter(({ titleSegments, snippetSegments }) =>
        [...titleSegments, ...snippetSegments].some(({ isMatch }) => isMatch),
      );
  }
}
