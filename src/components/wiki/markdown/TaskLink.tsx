import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_APPEARANCE } from '@/components/tasks/taskAppearance';
import { AppPressable } from '@/components/ui/AppPressable';
import { Badge } from '@/components/ui/Badge';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PRIVATE_TASK_ID } from '@/utils/wiki/wikiUrls';

import { MarkdownContext } from './MarkdownContext';
import { useStyles } from './TaskLink.styles';

/** Extends the 24-point badge to a 44-point target. */
const HIT_SLOP = 10;

interface TaskLinkProps {
  taskId: string;
  label: string;
}

/** A badge inside a line of text, with the task's current status. */
export function TaskLink({ taskId, label }: TaskLinkProps): ReactNode {
  const { t } = useTranslation(['wiki', 'tasks']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { relatedTasks, isTranslated } = useContext(MarkdownContext);

  if (taskId === PRIVATE_TASK_ID) {
    return (
      <View style={styles.container}>
        <View style={styles.badge}>
          <Badge icon={Lock} label={t('page.privateTask')} />
        </View>
      </View>
    );
  }

  // The task is missing if it was deleted, or if only a draft or an old revision links it.
  const task = relatedTasks.find(({ id }) => id === taskId);
  const originalText = label || task?.title || t('page.task');
  const text = isTranslated && originalText === task?.title ? task.displayTitle : originalText;
  const appearance = task && STATUS_APPEARANCE[task.status];

  return (
    <AppPressable
      hitSlop={HIT_SLOP}
      label={task ? `${text}, ${t(`tasks:status.${task.status}`)}` : text}
      onPress={() => navigation.navigate('TaskDetail', { taskId })}
      role="link"
      style={styles.container}
    >
      <View style={styles.badge}>
        <Badge icon={appearance?.icon ?? CircleDashed} label={text} tone={appearance?.tone} />
      </View>
    </AppPressable>
  );
}
