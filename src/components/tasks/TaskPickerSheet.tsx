import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDebounce } from 'use-debounce';

import { QueryView } from '@/components/common/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchableSheet } from '@/components/ui/SearchableSheet';
import { useProjects } from '@/hooks/projects/useProjects';
import { useTaskSearch } from '@/hooks/tasks/useTaskList';
import type { Task } from '@/services/tasks.service';

import { StatusBadge } from './StatusBadge';

const SEARCH_DELAY_MS = 250;

interface TaskPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (task: Task) => void;
}

export function TaskPickerSheet({ isOpen, onClose, onSelect }: TaskPickerSheetProps): ReactNode {
  const { t } = useTranslation('tasks');

  function handleSelect(task: Task) {
    onClose();
    onSelect(task);
  }

  return (
    <SearchableSheet
      isOpen={isOpen}
      onClose={onClose}
      renderContent={(searchText) => <Results onSelect={handleSelect} searchText={searchText} />}
      searchPlaceholder={t('picker.search')}
      title={t('picker.title')}
    />
  );
}

function Results({ searchText, onSelect }: { searchText: string; onSelect: (task: Task) => void }) {
  const { t } = useTranslation('tasks');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const query = useTaskSearch(debouncedText);
  const { data: projects } = useProjects();

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(tasks) =>
        tasks.length === 0 ? (
          <EmptyState icon={SearchX} title={t('picker.empty')} />
        ) : (
          tasks.map((task) => (
            <ListRow
              key={task.id}
              onPress={() => onSelect(task)}
              subtitle={projects?.find(({ id }) => id === task.projectId)?.name}
              title={task.displayTitle}
              titleLineCount={2}
              trailing={<StatusBadge status={task.status} />}
            />
          ))
        )
      }
    </QueryView>
  );
}
