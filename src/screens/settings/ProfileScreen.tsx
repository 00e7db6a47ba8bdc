import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ProfileScreen</AppText>
    </Screen>
  );
}
