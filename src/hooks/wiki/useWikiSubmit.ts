import type { UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/apiError';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import type { WikiPage, WikiPageText } from '@/services/wiki.service';
import { applyFieldErrors } from '@/utils/fieldErrors';

import { useSaveWikiPage } from './useWikiPages';

interface WikiSubmitOptions {
  form: UseFormReturn<WikiPageText>;
  /** Undefined creates a page. */
  pageId: string | undefined;
  onConflict: () => void;
}

interface WikiSubmit {
  /** Saves the form over the revision `revisionNumber`. */
  submitForm: (revisionNumber: number) => void;
  /** Stays true after a successful save, while the editor closes. */
  isSaving: boolean;
  savedPage: WikiPage | undefined;
}

export function useWikiSubmit({ form, pageId, onConflict }: WikiSubmitOptions): WikiSubmit {
  const mutation = useSaveWikiPage();
  const showError = useErrorToast();

  function handleError(error: Error): void {
    if (error instanceof ApiError && error.code === 'stale_revision') {
      onConflict();
    } else if (!applyFieldErrors(form, error)) {
      showError(error);
    }
  }

  return {
    submitForm(revisionNumber) {
      const base = pageId === undefined ? undefined : { pageId, revisionNumber };
      void form.handleSubmit((text) =>
        mutation.mutate({ ...text, base }, { onError: handleError }),
      )();
    },
    isSaving: mutation.isPending || mutation.isSuccess,
    savedPage: mutation.data,
  };
}
