import { type Account, callApi } from './workspace';

export const FILLER_PARAGRAPHS = 'A paragraph that takes up some of the screen.\n\n'.repeat(40);

/** Returns the id of the new page. */
export async function createWikiPage(
  author: Account,
  body: string,
  title = 'Release handbook',
): Promise<string> {
  const { id } = await callApi(author, 'POST', '/wiki', { title, body });
  return id;
}

export function buildSectionPath(pageId: string, headingSlug: string): string {
  return `/wiki/${pageId}?headingSlug=${encodeURIComponent(headingSlug)}`;
}
