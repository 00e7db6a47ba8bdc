import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useErrorToast } from '@/hooks/common/useErrorToast';
import type { Conversation } from '@/services/conversations.service';
import { applyFieldErrors } from '@/utils/fieldErrors';

import { useConfirmClientAccess } from './useChatCandidates';
import { useCreateConversation } from './useCreateConversation';

const MAX_GROUP_NAME_LENGTH = 60;

// Messages are error codes.
export const groupNameSchema = z
  .string()
  .trim()
  .min(1, 'group_name_required')
  .max(MAX_GROUP_NAME_LENGTH, 'group_name_too_long');
const newGroupSchema = z.object({
  name: groupNameSchema,
  memberIds: z.array(z.string()).min(1, 'one_member_required'),
});

export type NewGroupValues = z.infer<typeof newGroupSchema>;

type SaveCallback = (group: Conversation) => void;

interface NewGroupForm {
  form: UseFormReturn<NewGroupValues>;
  submitForm: (onSaved: SaveCallback) => void;
  isSubmitting: boolean;
}

export function useNewGroupForm(): NewGroupForm {
  const form = useForm<NewGroupValues>({
    resolver: zodResolver(newGroupSchema),
    defaultValues: { name: '', memberIds: [] },
  });
  const mutation = useCreateConversation();
  const confirmClientAccess = useConfirmClientAccess();
  const showErrorToast = useErrorToast();

  async function createGroup(values: NewGroupValues, onSaved: SaveCallback): Promise<void> {
    if (await confirmClientAccess(values.memberIds)) {
      mutation.mutate(
        { kind: 'group', ...values },
        {
          onSuccess: onSaved,
          onError: (error) => applyFieldErrors(form, error) || showErrorToast(error),
        },
      );
    }
  }

  return {
    form,
    submitForm: (onSaved) => void form.handleSubmit((values) => createGroup(values, onSaved))(),
    isSubmitting: mutation.isPending,
  };
}
