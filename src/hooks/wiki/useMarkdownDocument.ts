import { useMemo } from 'react';

import { type MarkdownDocument, parseMarkdown } from '@/utils/wiki/markdownDocument';

/** Each parse is slow on a long page and yields new node keys, which remount the text. */
export function useMarkdownDocument(source: string): MarkdownDocument {
  return useMemo(() => parseMarkdown(source), [source]);
}
