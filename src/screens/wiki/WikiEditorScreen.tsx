import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function WikiEditorScreen(): ReactNode {
  return (
    <Screen>
      <AppText>WikiEditorScreen</AppText>
    </Screen>
  );
}
