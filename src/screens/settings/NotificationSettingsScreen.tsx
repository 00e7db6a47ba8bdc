import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppText>NotificationSettingsScreen</AppText>
    </Screen>
  );
}
