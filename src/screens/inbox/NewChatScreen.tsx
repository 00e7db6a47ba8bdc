import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function NewChatScreen(): ReactNode {
  return (
    <Screen>
      <AppText>NewChatScreen</AppText>
    </Screen>
  );
}
