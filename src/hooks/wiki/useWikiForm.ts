import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import { z } from 'zod';

import type { WikiPage, WikiPageText } from '@/services/wiki.service';
import { countCharacters } from '@/utils/countCharacters';

import { getWikiDraft, setWikiDraft, type WikiDraft } from './wikiDrafts';

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 200_000;
const DRAFT_DEBOUNCE_MS = 500;
const EMPTY_PAGE: WikiDraft = { title: '', body: '', revisionNumber: 0 };

const pageTextSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'wiki_title_required')
    .refine((title) => countCharacters(title) <= MAX_TITLE_LENGTH, 'wiki_title_too_long'),
  body: z.string().refine((body) => countCharacters(body) <= MAX_BODY_LENGTH, 'wiki_body_too_long'),
});

export interface WikiForm {
  form: UseFormReturn<WikiPageText>;
  text: WikiPageText;
  /** The revision that the text in the form is based on. */
  baseRevisionNumber: number;
  hasChanges: boolean;
  hasRestoredDraft: boolean;
  /** Replaces the text with the current page and deletes the draft. */
  resetToPage: () => void;
  /** Stores the latest keystrokes without waiting for the debounce. */
  flushDraft: () => void;
  deleteDraft: () => void;
}

/** Holds the original text of `page`, never a translation, and stores changes as a draft. */
export function useWikiForm(page: WikiPage | undefined): WikiForm {
  const pageId = page?.id;
  const currentText = page ?? EMPTY_PAGE;
  const [restoredDraft, setRestoredDraft] = useState(() => getWikiDraft(pageId));
  const [savedText, setSavedText] = useState(currentText);
  const baseText = restoredDraft ?? savedText;
  const form = useForm<WikiPageText>({
    resolver: zodResolver(pageTextSchema),
    defaultValues: { title: baseText.title, body: baseText.body },
  });

  const [title, body] = useWatch({ control: form.control, name: ['title', 'body'] });
  const hasChanges = title !== savedText.title || body !== savedText.body;
  const { revisionNumber } = baseText;

  const storeDraft = useDebouncedCallback(setWikiDraft, DRAFT_DEBOUNCE_MS);
  useEffect(() => {
    storeDraft(pageId, hasChanges ? { title, body, revisionNumber } : undefined);
  }, [storeDraft, pageId, hasChanges, title, body, revisionNumber]);

  function deleteDraft(): void {
    storeDraft.cancel();
    setWikiDraft(pageId, undefined);
  }

  return {
    form,
    text: { title, body },
    baseRevisionNumber: revisionNumber,
    hasChanges,
    hasRestoredDraft: restoredDraft !== undefined,
    resetToPage() {
      deleteDraft();
      setRestoredDraft(undefined);
      setSavedText(currentText);
      form.reset({ title: currentText.title, body: currentText.body });
    },
    flushDraft: storeDraft.flush,
    deleteDraft,
  };
}
