import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/tasks/StatusBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { RelatedTask } from '@/services/wiki.service';

import { useStyles } from './RelatedTasks.styles';

const ROWS_PER_STEP = 20;

interface RelatedTasksProps {
  tasks: RelatedTask[];
  isShowingOriginal: boolean;
}

export function RelatedTasks({ tasks, isShowingOriginal }: RelatedTasksProps): ReactNode {
  const { t } = useTranslation(['wiki', 'tasks']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);
  if (tasks.length === 0) {
    return null;
  }

  return (
    <RowGroup style={styles.group} title={t('page.relatedTasks')}>
      {tasks.slice(0, rowCount).map((task) => {
        const title = isShowingOriginal ? task.title : task.displayTitle;
        return (
          <ListRow
            key={task.id}
            label={`${title}, ${t(`tasks:status.${task.status}`)}`}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
            title={title}
            titleLineCount={2}
            trailing={<StatusBadge status={task.status} />}
          />
        );
      })}
      {tasks.length > rowCount && (
        <ListRow
          hasChevron
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
          title={t('page.moreTasks')}
        />
      )}
    </RowGroup>
  );
}
