import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function MyTasksScreen(): ReactNode {
  return (
    <Screen>
      <AppText>MyTasksScreen</AppText>
    </Screen>
  );
}
