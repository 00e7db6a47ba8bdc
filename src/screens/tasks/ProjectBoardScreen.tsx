import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ProjectBoardScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ProjectBoardScreen</AppText>
    </Screen>
  );
}
