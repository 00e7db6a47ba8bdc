import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { ProjectSettingsForm } from '@/components/projects/ProjectSettingsForm';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ProjectSettingsScreen({ route }: ScreenProps<'ProjectSettings'>): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const query = useProject(route.params.projectId);

  return (
    <Screen>
      <ScreenHeader
        title={t('settings.title')}
        subtitle={query.data?.name}
        onBack={navigation.goBack}
      />
      <QueryView
        query={query}
        skeleton={<ListSkeleton />}
        unavailable={<UnavailableState onBack={navigation.goBack} />}
      >
        {(project) => <ProjectSettingsForm project={project} />}
      </QueryView>
    </Screen>
  );
}
