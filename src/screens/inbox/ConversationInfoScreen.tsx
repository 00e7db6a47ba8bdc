import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ConversationInfoScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ConversationInfoScreen</AppText>
    </Screen>
  );
}
