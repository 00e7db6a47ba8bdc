import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ChangePasswordScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ChangePasswordScreen</AppText>
    </Screen>
  );
}
