import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function MembersScreen(): ReactNode {
  return (
    <Screen>
      <AppText>MembersScreen</AppText>
    </Screen>
  );
}
