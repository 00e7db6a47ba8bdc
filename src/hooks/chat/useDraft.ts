import { createAccountStore } from '@/contexts/accountStore';
import { type Draft, EMPTY_DRAFT } from '@/utils/chat/draft';

/** Keyed by conversation id, or by parent message id for a reply thread. */
const useDraftStore = createAccountStore<Record<string, Draft>>('drafts', {});

export function useDraft(scopeId: string): Draft {
  return useDraftStore((drafts) => drafts[scopeId] ?? EMPTY_DRAFT);
}

/** The unsent text of a conversation, or an empty string. */
export function useDraftText(conversationId: string): string {
  return useDraft(conversationId).text.trim();
}

export function saveDraft(scopeId: string, draft: Draft): void {
  useDraftStore.setState(
    ({ [scopeId]: _previousDraft, ...otherDrafts }) =>
      draft.text ? { ...otherDrafts, [scopeId]: draft } : otherDrafts,
    true,
  );
}

/** Returns the draft and clears it. */
export function takeDraft(scopeId: string): Draft {
  const draft = useDraftStore.getState()[scopeId] ?? EMPTY_DRAFT;
  saveDraft(scopeId, EMPTY_DRAFT);
  return draft;
}
