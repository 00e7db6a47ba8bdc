import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function WikiListScreen(): ReactNode {
  return (
    <Screen>
      <AppText>WikiListScreen</AppText>
    </Screen>
  );
}
