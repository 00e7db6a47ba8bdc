import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ProjectListScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ProjectListScreen</AppText>
    </Screen>
  );
}
