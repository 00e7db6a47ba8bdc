import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenIntro } from '@/components/common/ScreenIntro';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInvitationActions } from '@/hooks/team/useInvitations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Invitation } from '@/services/team.service';

interface InvitationConfirmationProps {
  invitation: Invitation;
  onInviteAnother: () => void;
}

export function InvitationConfirmation({
  invitation,
  onInviteAnother,
}: InvitationConfirmationProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useAppNavigation();
  const { shareLink, copyLink } = useInvitationActions();
  const outcome = invitation.emailStatus === 'unavailable' ? 'linkOnly' : 'emailed';

  return (
    <>
      <ScreenHeader
        title={t('invite.title')}
        backIcon="close"
        onBack={navigation.goBack}
        submit={{ label: t('common:actions.done'), onPress: navigation.goBack }}
      />
      <FormScrollView isCentered>
        <ScreenIntro
          picture={
            <IconTile
              icon={outcome === 'emailed' ? MailCheck : Link}
              tone="green"
              shape="circle"
              size="xl"
            />
          }
          title={t(`invite.${outcome}.title`)}
          message={t(`invite.${outcome}.message`, { email: invitation.email })}
        />
        <RowGroup>
          <ListRow
            title={invitation.acceptUrl}
            action={
              <IconButton
                icon={Copy}
                iconSize="md"
                label={t('invitation.copy')}
                onPress={() => copyLink(invitation)}
              />
            }
          />
        </RowGroup>
        <Button icon={Share} label={t('invitation.share')} onPress={() => shareLink(invitation)} />
        <Button variant="text" label={t('invite.another')} onPress={onInviteAnother} />
      </FormScrollView>
    </>
  );
}
