import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { ChannelsSection } from '@/components/notifications/ChannelsSection';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { PreferencesSkeleton } from '@/components/notifications/PreferencesSkeleton';
import { QuietHoursSection } from '@/components/notifications/QuietHoursSection';
import { TopicsSection } from '@/components/notifications/TopicsSection';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePreferences } from '@/hooks/notifications/usePreferences';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const query = usePreferences();

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} title={t('title')} />
      <QueryView query={query} skeleton={<PreferencesSkeleton />}>
        {(preferences) => (
          <FormScrollView refreshControl={<AppRefreshControl onRefresh={query.refetch} />}>
            {preferences.channels.push && <PermissionNotice />}
            <ChannelsSection preferences={preferences} />
            <TopicsSection preferences={preferences} />
            <QuietHoursSection quietHours={preferences.quietHours} />
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
