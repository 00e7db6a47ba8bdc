import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCell } from '@/components/ui/ListCell';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { toggleSection, useCollapsedSections } from '@/hooks/tasks/useCollapsedSections';
import { useOpenTask } from '@/hooks/tasks/useOpenTask';
import { useStatusChange } from '@/hooks/tasks/useTask';
import type { Task } from '@/services/tasks.service';
import { playHaptic } from '@/utils/playHaptic';

import { StatusSheet } from '../fields/StatusSheet';
import { TaskCard } from './TaskCard';
import { TaskSectionHeader } from './TaskSectionHeader';
import { useStyles } from './TaskSectionList.styles';
import { buildListRows, type TaskListRow, type TaskSection } from './taskSections';

interface TaskSectionListProps {
  sections: TaskSection[];
  today: string;
  getProjectName?: (projectId: string) => string;
  emptyState: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Collapsible sections of task cards. A long press on a card changes its status. */
export function TaskSectionList({
  sections,
  today,
  getProjectName,
  emptyState,
  onRefresh,
}: TaskSectionListProps): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const collapsedKeys = useCollapsedSections();
  const openTask = useOpenTask();
  const { changeStatus } = useStatusChange();
  const [pressedTask, setPressedTask] = useState<Task | null>(null);

  // A stable callback lets the memoized cards skip rendering.
  const handleLongPress = useCallback(
    (task: Task) => {
      if (isOnline && task.allowedStatuses.length > 0) {
        playHaptic('medium');
        setPressedTask(task);
      } else {
        openTask(task);
      }
    },
    [isOnline, openTask],
  );

  function renderRow({ item: row }: { item: TaskListRow }) {
    switch (row.kind) {
      case 'task':
        return (
          <TaskCard
            onLongPress={handleLongPress}
            onPress={openTask}
            projectName={getProjectName?.(row.task.projectId)}
            task={row.task}
            today={today}
          />
        );
      case 'header':
        return (
          <TaskSectionHeader
            isCollapsed={collapsedKeys.includes(row.section.key)}
            onPress={() => toggleSection(row.section.key)}
            section={row.section}
          />
        );
      case 'more':
        return (
          <Button
            accessibilityLabel={t('list.showMoreOf', { section: row.section.title })}
            disabled={!isOnline}
            isLoading={row.section.nextPage?.isLoading}
            label={t('list.showMore')}
            onPress={() => row.section.nextPage?.load()}
            size="md"
            variant="text"
          />
        );
      case 'empty':
        return (
          <View style={styles.emptySection}>
            <AppText align="center" color="muted" variant="caption">
              {t('list.emptySection')}
            </AppText>
          </View>
        );
    }
  }

  const refreshControl = <AppRefreshControl onRefresh={onRefresh} />;
  if (sections.every(({ tasks, nextPage }) => tasks.length === 0 && !nextPage)) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} refreshControl={refreshControl}>
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        contentContainerStyle={styles.content}
        data={buildListRows(sections, collapsedKeys)}
        getItemType={(row) => row.kind}
        // Remounts at midnight, when "Tomorrow" on a memoized card becomes "Today".
        key={today}
        keyExtractor={(row) => row.key}
        refreshControl={refreshControl}
        renderItem={renderRow}
      />
      {pressedTask && (
        <StatusSheet
          allowedStatuses={pressedTask.allowedStatuses}
          onChange={(status) => changeStatus(pressedTask.id, status)}
          onClose={() => setPressedTask(null)}
          status={pressedTask.status}
          title={pressedTask.displayTitle}
        />
      )}
    </>
  );
}
