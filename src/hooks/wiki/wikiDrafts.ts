import { createAccountStore } from '@/contexts/accountStore';
import type { WikiPageText } from '@/services/wiki.service';

export interface WikiDraft extends WikiPageText {
  /** The revision that the draft started from; 0 for a new page. */
  revisionNumber: number;
}

const NEW_PAGE_KEY = 'new';

const useDraftStore = createAccountStore<{ drafts: Record<string, WikiDraft | undefined> }>(
  'wikiDrafts',
  { drafts: {} },
);

/** An undefined `pageId` stands for the page that is being created. */
export function getWikiDraft(pageId: string | undefined): WikiDraft | undefined {
  return useDraftStore.getState().drafts[pageId ?? NEW_PAGE_KEY];
}

/** An undefined `draft` deletes the stored one. */
export function setWikiDraft(pageId: string | undefined, draft: WikiDraft | undefined): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [pageId ?? NEW_PAGE_KEY]: draft },
  }));
}

export function useHasWikiDraft(pageId: string): boolean {
  return useDraftStore(({ drafts }) => drafts[pageId] !== undefined);
}
