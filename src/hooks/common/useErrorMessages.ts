import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '@/api/apiError';
import { type Namespace, NAMESPACES } from '@/locales/resources';

interface ErrorMessages {
  /** The text for anything that a request rejected with. */
  getErrorMessage(error: unknown): string;
  /** The text for a form field's error, whose `message` is an error code. */
  getFieldMessage(fieldError: Pick<FieldError, 'message'> | undefined): string | undefined;
}

function getErrorCode(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'no_connection';
  }
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Finds a code's text in the `errors` object of `preferredNamespace`, then of any namespace. */
export function useErrorMessages(preferredNamespace: Namespace = 'common'): ErrorMessages {
  const { t, i18n } = useTranslation();

  function findMessage(code: string | undefined): string | undefined {
    return [preferredNamespace, 'common', ...NAMESPACES]
      .map((namespace): unknown => i18n.getResource(i18n.language, namespace, `errors.${code}`))
      .find((message) => typeof message === 'string');
  }

  return {
    getErrorMessage: (error) => findMessage(getErrorCode(error)) ?? t('errors.unknown'),
    getFieldMessage: (fieldError) =>
      fieldError && (findMessage(fieldError.message) ?? t('errors.invalid')),
  };
}
