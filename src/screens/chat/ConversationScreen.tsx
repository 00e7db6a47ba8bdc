import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ConversationScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ConversationScreen</AppText>
    </Screen>
  );
}
