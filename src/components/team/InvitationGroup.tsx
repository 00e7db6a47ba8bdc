import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useInvitationActions } from '@/hooks/team/useInvitations';
import type { Invitation } from '@/services/team.service';
import { toCalendarDate } from '@/utils/calendarDate';

export function InvitationGroup({ invitations }: { invitations: Invitation[] }): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const isOnline = useIsOnline();
  const { formatCalendarDate } = useFormatters();
  const { shareLink, copyLink, resend, revoke } = useInvitationActions();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedInvitation = invitations.find(({ id }) => id === selectedId);

  function getActions(invitation: Invitation): SheetAction[] {
    const linkActions = [
      { label: t('invitation.share'), icon: Share, onPress: () => shareLink(invitation) },
      { label: t('invitation.copy'), icon: Copy, onPress: () => copyLink(invitation) },
    ];
    return [
      ...(invitation.isExpired ? [] : linkActions),
      {
        label: t(
          invitation.emailStatus === 'unavailable' ? 'invitation.renew' : 'invitation.resend',
        ),
        description: t('invitation.resendHint'),
        icon: RotateCw,
        onPress: () => resend(invitation),
        disabled: !isOnline,
      },
      {
        label: t('invitation.revoke'),
        icon: CircleX,
        onPress: () => revoke(invitation),
        isDestructive: true,
        disabled: !isOnline,
      },
    ];
  }

  function renderInvitation({
    id,
    email,
    role,
    emailStatus,
    expiresAt,
    isExpired,
  }: Invitation): ReactNode {
    const date = formatCalendarDate(toCalendarDate(new Date(expiresAt)));
    const status = t(`invitation.status.${isExpired ? 'expired' : emailStatus}`, { date });
    const hasProblem = isExpired || emailStatus === 'failed' || emailStatus === 'delayed';
    return (
      <ListRow
        key={id}
        title={email}
        subtitle={`${t(`common:roles.${role}`)} · ${status}`}
        leading={
          <IconTile
            icon={hasProblem ? MailWarning : Mail}
            tone={hasProblem ? 'amber' : 'neutral'}
            shape="circle"
          />
        }
        hasChevron
        onPress={() => setSelectedId(id)}
      />
    );
  }

  return (
    <>
      {invitations.length > 0 && (
        <RowGroup title={t('members.invitations')}>{invitations.map(renderInvitation)}</RowGroup>
      )}
      <ActionSheet
        isOpen={!!selectedInvitation}
        onClose={() => setSelectedId(undefined)}
        title={selectedInvitation?.email}
        actions={selectedInvitation ? getActions(selectedInvitation) : []}
      />
    </>
  );
}
