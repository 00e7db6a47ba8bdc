import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ForgotPasswordScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ForgotPasswordScreen</AppText>
    </Screen>
  );
}
