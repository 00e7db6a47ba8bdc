import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/common/useFormatters';
import { isOverdue } from '@/hooks/tasks/taskFilters';
import { useAssignees } from '@/hooks/tasks/useAssignees';
import type { Task } from '@/services/tasks.service';

import { PriorityBadge } from '../PriorityBadge';
import { StatusBadge } from '../StatusBadge';
import { useStyles } from './TaskCard.styles';

const MAX_SHOWN_TAG_COUNT = 3;

interface TaskCardProps {
  task: Task;
  today: string;
  /** Set outside a board, where the card also shows the status. */
  projectName?: string;
  onPress: (task: Task) => void;
  onLongPress: (task: Task) => void;
}

/** Memoized, since the list calls `renderItem` for every mounted row whenever its data changes. */
export const TaskCard = memo(function TaskCard({
  task,
  today,
  projectName,
  onPress,
  onLongPress,
}: TaskCardProps): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const { formatDueDate } = useFormatters();
  const assignees = useAssignees(task.assigneeIds);

  const isLate = isOverdue(task, today);
  const dueText = task.dueDate && formatDueDate(task.dueDate);
  const hasStatus = projectName !== undefined;
  const hasPriority = task.priority !== 'normal';
  const itemCount = task.checklist.length;
  const doneCount = task.checklist.filter(({ isDone }) => isDone).length;
  const hiddenTagCount = task.tags.length - MAX_SHOWN_TAG_COUNT;
  const attachmentCount = task.attachments.length;
  const hasFacts = !!dueText || task.commentCount > 0 || attachmentCount > 0;

  // On a card without facts, the badges share the footer with the avatars.
  const badges = (hasStatus || hasPriority || task.tags.length > 0 || itemCount > 0) && (
    <View style={styles.badges}>
      {hasStatus && <StatusBadge status={task.status} />}
      {hasPriority && <PriorityBadge priority={task.priority} />}
      {task.tags.slice(0, MAX_SHOWN_TAG_COUNT).map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
      {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
      {itemCount > 0 && (
        <Badge
          icon={ListChecks}
          label={`${doneCount}/${itemCount}`}
          tone={doneCount === itemCount ? 'green' : 'neutral'}
        />
      )}
    </View>
  );

  const hasFooter = hasFacts || !!badges;

  const label = [
    task.displayTitle,
    projectName,
    t(`status.${task.status}`),
    hasPriority && t(`priority.${task.priority}`),
    isLate ? t('dueDate.overdue', { date: dueText }) : dueText,
    itemCount > 0 && t('checklist.progress', { doneCount, itemCount }),
    task.commentCount > 0 && t('list.commentCount', { count: task.commentCount }),
    ...assignees.map(({ name }) => name),
  ];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onLongPress={() => onLongPress(task)}
      onPress={() => onPress(task)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText
            color={task.status === 'done' ? 'secondary' : 'primary'}
            numberOfLines={3}
            variant="bodyStrong"
          >
            {task.displayTitle}
          </AppText>
          {!!projectName && (
            <AppText color="muted" numberOfLines={1} variant="caption">
              {projectName}
            </AppText>
          )}
        </View>
        {!hasFooter && <AvatarStack people={assignees} />}
      </View>
      {hasFacts && badges}
      {hasFooter && (
        <View style={styles.row}>
          <View style={styles.facts}>
            {!hasFacts && badges}
            {!!dueText && <CardFact icon={Calendar} isAlert={isLate} text={dueText} />}
            {task.commentCount > 0 && <CardFact icon={MessageCircle} text={task.commentCount} />}
            {attachmentCount > 0 && <CardFact icon={Paperclip} text={attachmentCount} />}
          </View>
          <AvatarStack people={assignees} />
        </View>
      )}
    </Card>
  );
});

interface CardFactProps {
  icon: LucideIcon;
  text: string | number;
  isAlert?: boolean;
}

function CardFact({ icon, text, isAlert = false }: CardFactProps) {
  const styles = useStyles();
  const color = isAlert ? 'danger' : 'muted';
  return (
    <View style={styles.fact}>
      <Icon color={color} icon={icon} size="xs" />
      <AppText color={color} variant={isAlert ? 'captionStrong' : 'caption'}>
        {text}
      </AppText>
    </View>
  );
}
