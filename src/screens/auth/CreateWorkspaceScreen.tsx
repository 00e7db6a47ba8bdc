import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function CreateWorkspaceScreen(): ReactNode {
  return (
    <Screen>
      <AppText>CreateWorkspaceScreen</AppText>
    </Screen>
  );
}
