import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenIntro } from '@/components/common/ScreenIntro';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useMembers } from '@/hooks/members/useMembers';
import { useInvitations } from '@/hooks/team/useInvitations';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './FirstInvitationCard.styles';

/** Leads an owner who is still alone to the first invitation. */
export function FirstInvitationCard(): ReactNode {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: members } = useMembers();
  const { data: invitations } = useInvitations();

  if (members?.length !== 1 || invitations?.length !== 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ScreenIntro
        picture={<IconTile icon={UserPlus} shape="circle" size="lg" />}
        title={t('firstInvitation.title')}
        message={t('firstInvitation.message')}
      />
      <Button label={t('invite.title')} onPress={() => navigation.navigate('InviteMember')} />
    </Card>
  );
}
