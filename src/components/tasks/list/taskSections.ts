import type { TaskList } from '@/hooks/tasks/useTaskList';
import type { Task } from '@/services/tasks.service';

import type { Appearance } from '../taskAppearance';

export interface TaskSection extends Appearance {
  key: string;
  title: string;
  tasks: Task[];
  taskCount: number | undefined;
  estimateHours?: number;
  nextPage: TaskList['nextPage'];
}

export type TaskListRow =
  | { kind: 'task'; key: string; task: Task }
  | { kind: 'header' | 'empty' | 'more'; key: string; section: TaskSection };

export function buildListRows(sections: TaskSection[], collapsedKeys: string[]): TaskListRow[] {
  return sections.flatMap((section): TaskListRow[] => {
    const buildRow = (kind: 'header' | 'empty' | 'more') => ({
      kind,
      key: `${section.key}:${kind}`,
      section,
    });
    if (collapsedKeys.includes(section.key)) {
      return [buildRow('header')];
    }
    const taskRows = section.tasks.map((task): TaskListRow => ({
      kind: 'task',
      key: `${section.key}:${task.id}`,
      task,
    }));
    if (section.nextPage) {
      return [buildRow('header'), ...taskRows, buildRow('more')];
    }
    return [buildRow('header'), ...(taskRows.length > 0 ? taskRows : [buildRow('empty')])];
  });
}
