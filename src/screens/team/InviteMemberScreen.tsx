import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function InviteMemberScreen(): ReactNode {
  return (
    <Screen>
      <AppText>InviteMemberScreen</AppText>
    </Screen>
  );
}
