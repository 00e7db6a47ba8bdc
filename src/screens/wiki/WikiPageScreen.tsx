import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function WikiPageScreen(): ReactNode {
  return (
    <Screen>
      <AppText>WikiPageScreen</AppText>
    </Screen>
  );
}
