import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FirstInvitationCard } from '@/components/team/FirstInvitationCard';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { ListCell } from '@/components/ui/ListCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useProjectTaskCounts } from '@/hooks/projects/useProjectTaskCounts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Project } from '@/services/projects.service';

import { ProjectCard } from './ProjectCard';
import { useStyles } from './ProjectList.styles';

const NO_TASKS = { openCount: 0, doneCount: 0 };

interface ProjectListProps {
  projects: Project[];
  onRefresh: () => Promise<unknown>;
}

/** Active projects first, then the archived ones under their own heading. */
export function ProjectList({ projects, onRefresh }: ProjectListProps): ReactNode {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: taskCounts, refetch: refetchCounts } = useProjectTaskCounts();
  const activeProjects = projects.filter((project) => !project.archived);
  const archivedProjects = projects.filter((project) => project.archived);

  function renderProject(project: Project): ReactElement {
    const projectId = project.id;
    return (
      <View style={styles.item}>
        {project === archivedProjects[0] && (
          <SectionHeader title={t('archived')} count={archivedProjects.length} />
        )}
        <ProjectCard
          project={project}
          counts={taskCounts && (taskCounts.find((row) => row.projectId === projectId) ?? NO_TASKS)}
          onPress={() => navigation.navigate('ProjectBoard', { projectId })}
          onLongPress={() => navigation.navigate('ProjectSettings', { projectId })}
        />
      </View>
    );
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={[...activeProjects, ...archivedProjects]}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => renderProject(item)}
      ListFooterComponent={FirstInvitationCard}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <AppRefreshControl onRefresh={() => Promise.all([onRefresh(), refetchCounts()])} />
      }
    />
  );
}
