import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationConfirmation } from '@/components/team/InvitationConfirmation';
import { InvitationForm } from '@/components/team/InvitationForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Invitation } from '@/services/team.service';

export function InviteMemberScreen(): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useAppNavigation();
  const { permissions } = useCurrentUser();
  const [invitation, setInvitation] = useState<Invitation>();

  if (!permissions.canManageMembers) {
    return (
      <Screen>
        <ScreenHeader title={t('invite.title')} backIcon="close" onBack={navigation.goBack} />
        <UnavailableState
          title={t('common:errors.not_allowed')}
          message={t('invite.ownersOnly')}
          onBack={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {invitation ? (
        <InvitationConfirmation
          invitation={invitation}
          onInviteAnother={() => setInvitation(undefined)}
        />
      ) : (
        <InvitationForm onCreated={setInvitation} />
      )}
    </Screen>
  );
}
