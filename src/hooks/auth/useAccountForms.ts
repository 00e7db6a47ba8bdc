import { z } from 'zod';

import type { Schema } from '@/api/types';
import { useSessionActions } from '@/contexts/SessionContext';
import { type MutationForm, useMutationForm } from '@/hooks/common/useMutationForm';
import { changePassword, deleteAccount, requestPasswordReset } from '@/services/account.service';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '@/utils/accountSchemas';

export function usePasswordResetForm(
  prefilledEmail: string,
  onRequested: (email: string) => void,
): MutationForm<Schema<'PasswordResetRequest'>> {
  return useMutationForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: prefilledEmail },
    mutationFn: requestPasswordReset,
    onSuccess: (_result, { email }) => onRequested(email),
  });
}

export function usePasswordChangeForm(
  onChanged: () => void,
): MutationForm<Schema<'PasswordChange'>> {
  return useMutationForm({
    schema: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    defaultValues: { currentPassword: '', newPassword: '' },
    mutationFn: changePassword,
    onSuccess: onChanged,
  });
}

export function useAccountDeletionForm(): MutationForm<Schema<'AccountDeletion'>> {
  const { closeDeletedAccount } = useSessionActions();
  return useMutationForm({
    schema: z.object({ currentPassword: currentPasswordSchema }),
    defaultValues: { currentPassword: '' },
    mutationFn: deleteAccount,
    onSuccess: closeDeletedAccount,
  });
}
