import { useEffect } from 'react';
import { z } from 'zod';

import { useSessionActions } from '@/contexts/SessionContext';
import { type MutationForm, useMutationForm } from '@/hooks/common/useMutationForm';
import type { Credentials } from '@/services/session.service';
import { currentPasswordSchema, emailSchema } from '@/utils/accountSchemas';

const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function useSignInForm(prefilledEmail: string | undefined): MutationForm<Credentials> {
  const { signIn } = useSessionActions();
  const signInForm = useMutationForm({
    schema: credentialsSchema,
    defaultValues: { email: prefilledEmail ?? '', password: '' },
    mutationFn: signIn,
  });

  // A link can also arrive while the screen is open.
  const { setValue } = signInForm.form;
  useEffect(() => {
    if (prefilledEmail) {
      setValue('email', prefilledEmail);
    }
  }, [prefilledEmail, setValue]);

  return signInForm;
}
