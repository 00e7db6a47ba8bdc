import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useCurrentUser } from '@/contexts/SessionContext';
import { type MutationForm, useMutationForm } from '@/hooks/common/useMutationForm';
import { useProjects } from '@/hooks/projects/useProjects';
import { createInvitation, type Invitation } from '@/services/team.service';
import { emailSchema } from '@/utils/accountSchemas';
import { ROLES } from '@/utils/roles';

import { invitationListQuery } from './useInvitations';

const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  projectIds: z.array(z.string()),
  language: z.string(),
});

export type InvitationValues = z.infer<typeof invitationSchema>;

export function useInvitationForm(
  onCreated: (invitation: Invitation) => void,
): MutationForm<InvitationValues> {
  const queryClient = useQueryClient();
  const { readLanguage } = useCurrentUser();
  const activeProjectIds = (useProjects().data ?? [])
    .filter(({ archived }) => !archived)
    .map(({ id }) => id);

  return useMutationForm({
    schema: invitationSchema,
    defaultValues: {
      email: '',
      role: 'executor',
      projectIds: activeProjectIds.length === 1 ? activeProjectIds : [],
      language: readLanguage,
    },
    // A chosen project that was archived meanwhile has left the form, and cannot be deselected.
    mutationFn: (values: InvitationValues) =>
      createInvitation({
        ...values,
        projectIds: values.projectIds.filter((id) => activeProjectIds.includes(id)),
      }),
    fieldsByErrorCode: { already_member: 'email', already_invited: 'email' },
    onSuccess(invitation) {
      void queryClient.invalidateQueries(invitationListQuery);
      onCreated(invitation);
    },
  });
}
