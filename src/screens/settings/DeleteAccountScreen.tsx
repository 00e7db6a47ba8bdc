import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen>
      <AppText>DeleteAccountScreen</AppText>
    </Screen>
  );
}
