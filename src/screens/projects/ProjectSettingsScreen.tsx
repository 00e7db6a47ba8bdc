import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ProjectSettingsForm } from '@/components/projects/ProjectSettingsForm';
import { QueryView } from '@/components/common/QueryView';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useProject } from '@/hooks/projects/useProjects';
import { useTranslation } from 'react-i18next';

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
