import { z } from 'zod';

import type { Schema } from '@/api/types';
import { useSessionActions } from '@/contexts/SessionContext';
import { type MutationForm, useMutationForm } from '@/hooks/common/useMutationForm';
import { createWorkspace } from '@/services/team.service';
import { nameSchema } from '@/utils/accountSchemas';

export function useWorkspaceForm(): MutationForm<Schema<'WorkspaceInput'>> {
  const { updateUser } = useSessionActions();
  return useMutationForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name: '' },
    mutationFn: createWorkspace,
    onSuccess: (user) => updateUser(user),
  });
}
