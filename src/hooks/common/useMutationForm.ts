import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError } from '@/api/apiError';
import { applyFieldErrors } from '@/utils/fieldErrors';

interface MutationFormOptions<Values extends FieldValues, Result> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  mutationFn: (values: Values) => Promise<Result>;
  onSuccess?: (result: Result, values: Values) => void;
  /** The field under which to show an error code that comes without a field. */
  fieldsByErrorCode?: Record<string, Path<Values>>;
}

export interface MutationForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last attempt failed, unless a field shows it. */
  error: Error | null;
  clearError: () => void;
}

/** A form that is validated, sent as one request, and keeps its values when that fails. */
export function useMutationForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  mutationFn,
  onSuccess,
  fieldsByErrorCode = {},
}: MutationFormOptions<Values, Result>): MutationForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState<Error | null>(null);

  function showFailure(failure: Error): void {
    const fieldName = failure instanceof ApiError && fieldsByErrorCode[failure.code];
    if (fieldName) {
      form.setError(fieldName, { type: 'server', message: failure.code });
    } else if (!applyFieldErrors(form, failure)) {
      setError(failure);
    }
  }

  const mutation = useMutation({
    mutationFn: (values: Values) => mutationFn(values),
    onMutate: () => setError(null),
    onSuccess: (result, values) => onSuccess?.(result, values),
    onError: showFailure,
  });

  return {
    form,
    submitForm() {
      if (!mutation.isPending) {
        void form.handleSubmit((values) => mutation.mutate(values))();
      }
    },
    isSubmitting: mutation.isPending,
    error,
    clearError: () => setError(null),
  };
}
