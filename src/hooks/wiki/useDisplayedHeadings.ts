import type { Schema } from '@/api/types';
import type { WikiPage } from '@/services/wiki.service';
import { combineHeadings } from '@/utils/wiki/markdownDocument';

import { useMarkdownDocument } from './useMarkdownDocument';

/** Returns the page's headings in the reader's language. Only a translation needs parsing. */
export function useDisplayedHeadings(page: WikiPage | undefined): Schema<'WikiHeading'>[] {
  const translatedBody = page?.translationStatus === 'translated' ? page.displayBody : '';
  return combineHeadings(page?.headings ?? [], useMarkdownDocument(translatedBody));
}
