import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function WikiRevisionScreen(): ReactNode {
  return (
    <Screen>
      <AppText>WikiRevisionScreen</AppText>
    </Screen>
  );
}
