import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/common/useSocketEvent';

import { dropInvitation, storeInvitation } from './useInvitations';

export function useTeamEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('invitation.updated', (invitation) => storeInvitation(queryClient, invitation));
  useSocketEvent('invitation.removed', ({ id }) => dropInvitation(queryClient, id));
}
