import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ReplyThreadScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ReplyThreadScreen</AppText>
    </Screen>
  );
}
