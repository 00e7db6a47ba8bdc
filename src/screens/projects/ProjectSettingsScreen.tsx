import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

export function ProjectSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppText>ProjectSettingsScreen</AppText>
    </Screen>
  );
}
