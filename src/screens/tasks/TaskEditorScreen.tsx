import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function TaskEditorScreen(): ReactNode {
  return (
    <Screen>
      <AppText>TaskEditorScreen</AppText>
    </Screen>
  );
}
