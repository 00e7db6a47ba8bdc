import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useSessionActions } from '@/contexts/SessionContext';
import type { Credentials } from '@/services/session.service';
import { applyFieldErrors } from '@/utils/fieldErrors';

// Messages are error codes. The server decides what a valid address is; this catches slips.
const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'email_required')
    .regex(/^\S+@\S+$/, 'email_invalid'),
  password: z.string().min(1, 'password_required'),
});

interface SignInForm {
  form: UseFormReturn<Credentials>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last attempt failed. */
  error: Error | null;
  clearError: () => void;
}

export function useSignInForm(prefilledEmail: string | undefined): SignInForm {
  const { signIn } = useSessionActions();
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: prefilledEmail ?? '', password: '' },
  });
  const mutation = useMutation({
    mutationFn: signIn,
    onError: (error) => applyFieldErrors(form, error),
  });

  // A link can also arrive while the screen is open.
  const { setValue } = form;
  useEffect(() => {
    if (prefilledEmail) {
      setValue('email', prefilledEmail);
    }
  }, [prefilledEmail, setValue]);

  return {
    form,
    submitForm() {
      if (!mutation.isPending) {
        void form.handleSubmit((credentials) => mutation.mutate(credentials))();
      }
    },
    isSubmitting: mutation.isPending,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
