import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/apiError';

/**
 * Sets the field errors of a 422 response on `form`, each with its code as the message. Returns
 * false when no field of the form is named, in which case the caller must show `error` itself.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  const values = form.getValues();
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => name in values,
  );
  for (const [name, code] of fieldErrors) {
    form.setError(name as Path<Values>, { type: 'server', message: code });
  }
  return fieldErrors.length > 0;
}
