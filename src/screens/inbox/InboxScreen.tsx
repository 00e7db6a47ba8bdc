import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function InboxScreen(): ReactNode {
  return (
    <Screen>
      <AppText>InboxScreen</AppText>
    </Screen>
  );
}
