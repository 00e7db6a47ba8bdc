import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function WikiHistoryScreen(): ReactNode {
  return (
    <Screen>
      <AppText>WikiHistoryScreen</AppText>
    </Screen>
  );
}
