import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { useToast } from '@/components/ui/ToastProvider';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  fetchInvitations,
  type Invitation,
  resendInvitation,
  revokeInvitation,
} from '@/services/team.service';
import { upsertRow } from '@/utils/pages';

export const invitationListQuery = queryOptions({
  queryKey: ['invitations'],
  queryFn: fetchInvitations,
  // An invitation's link grants access to the workspace, so it stays out of the stored cache.
  meta: { isPersisted: false },
});

export function storeInvitation(queryClient: QueryClient, invitation: Invitation): void {
  queryClient.setQueryData(
    invitationListQuery.queryKey,
    (invitations) => invitations && upsertRow(invitations, invitation),
  );
}

export function dropInvitation(queryClient: QueryClient, invitationId: string): void {
  queryClient.setQueryData(invitationListQuery.queryKey, (invitations) =>
    invitations?.filter(({ id }) => id !== invitationId),
  );
}

function sortByEmail(invitations: Invitation[]): Invitation[] {
  return [...invitations].sort((first, second) => first.email.localeCompare(second.email));
}

/** Pending and expired invitations. Disabled for a user who may not manage members. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const { permissions } = useCurrentUser();
  return useQuery({
    ...invitationListQuery,
    select: sortByEmail,
    enabled: permissions.canManageMembers,
    refetchInterval: useVisibleRefetchInterval(),
  });
}

type InvitationActions = Record<
  'shareLink' | 'copyLink' | 'resend' | 'revoke',
  (invitation: Invitation) => void
>;

export function useInvitationActions(): InvitationActions {
  const { t } = useTranslation('team');
  const queryClient = useQueryClient();
  const { linkSharer } = useDeviceAdapters();
  const confirm = useConfirm();
  const toast = useToast();
  const showErrorToast = useErrorToast();

  const resending = useMutation({
    mutationFn: ({ id }: Invitation) => resendInvitation(id),
    onSuccess({ emailStatus }) {
      // The response can be older than the event that reports the delivery.
      void queryClient.invalidateQueries(invitationListQuery);
      toast.showSuccess(
        t(emailStatus === 'unavailable' ? 'invitation.renewed' : 'invitation.resent'),
      );
    },
    onError: showErrorToast,
  });
  const revocation = useOptimisticMutation({
    mutationFn: revokeInvitation,
    getQueryKeys: () => [invitationListQuery.queryKey],
    updateCache: (invitationId) => dropInvitation(queryClient, invitationId),
  });

  async function confirmRevocation({ id, email }: Invitation): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invitation.revokeTitle'),
      message: t('invitation.revokeMessage', { email }),
      confirmLabel: t('invitation.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(id);
    }
  }

  async function copyAcceptUrl({ acceptUrl }: Invitation): Promise<void> {
    await setStringAsync(acceptUrl);
    toast.showSuccess(t('invitation.copied'));
  }

  return {
    shareLink: ({ acceptUrl }) => void linkSharer.shareLink(acceptUrl).catch(showErrorToast),
    copyLink: (invitation) => void copyAcceptUrl(invitation).catch(showErrorToast),
    resend: resending.mutate,
    revoke: (invitation) => void confirmRevocation(invitation),
  };
}
