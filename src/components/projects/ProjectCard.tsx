import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAvatarPerson } from '@/hooks/members/useAvatarPerson';
import { useMembersById } from '@/hooks/members/useMembers';
import { useProjectSummary } from '@/hooks/projects/useProjectSummary';
import type { Project, ProjectTaskCounts } from '@/services/projects.service';

import { useStyles } from './ProjectCard.styles';
import { ProjectPicture } from './ProjectPicture';

interface ProjectCardProps {
  project: Project;
  /** Undefined until the counts have loaded. */
  counts: Omit<ProjectTaskCounts, 'projectId'> | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function ProjectCard({
  project,
  counts,
  onPress,
  onLongPress,
}: ProjectCardProps): ReactNode {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const toAvatarPerson = useAvatarPerson();
  const membersById = useMembersById();

  const people = project.memberIds.flatMap((id) => membersById[id] ?? []).map(toAvatarPerson);
  const summary = useProjectSummary(project);
  const doneCount = counts?.doneCount ?? 0;
  const taskCount = doneCount + (counts?.openCount ?? 0);
  const progressText =
    taskCount > 0 ? t('progress', { doneCount, count: taskCount }) : t('noTasks');

  return (
    <Card
      label={[project.name, summary, counts && progressText].filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <ProjectPicture project={project} />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {summary}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size="sm" color="muted" />
      </View>
      {!project.archived && (
        <View style={styles.progress}>
          <View style={styles.row}>
            <AppText variant="caption" color="secondary" style={styles.texts}>
              {counts && progressText}
            </AppText>
            <AvatarStack people={people} maxCount={4} />
          </View>
          {taskCount > 0 && (
            <ProgressBar progress={doneCount / taskCount} label={progressText} tone="green" />
          )}
        </View>
      )}
    </Card>
  );
}
