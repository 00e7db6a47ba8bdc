import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function TaskDetailScreen(): ReactNode {
  return (
    <Screen>
      <AppText>TaskDetailScreen</AppText>
    </Screen>
  );
}
