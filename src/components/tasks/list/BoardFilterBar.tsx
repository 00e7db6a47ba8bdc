import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { type BoardFilters, DUE_RANGES, UNASSIGNED } from '@/hooks/tasks/useBoard';
import { useTags } from '@/hooks/tasks/useTaskList';

import { PrioritySheet } from '../fields/PrioritySheet';
import { useProjectMemberOptions } from '../fields/useProjectMemberOptions';

type FilterName = keyof BoardFilters;

const FILTER_NAMES: FilterName[] = ['assignee', 'tag', 'priority', 'due'];

interface BoardFilterBarProps {
  projectId: string;
  filters: BoardFilters;
  onChange: (filters: BoardFilters) => void;
}

export function BoardFilterBar({ projectId, filters, onChange }: BoardFilterBarProps): ReactNode {
  const { t } = useTranslation('tasks');
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const members = useProjectMemberOptions(projectId);

  const assigneeOptions = [
    ...members.options,
    {
      value: UNASSIGNED,
      label: t('filters.unassigned'),
      leading: <IconTile icon={UserX} shape="circle" tone="neutral" />,
    },
  ];
  const valueLabels = {
    assignee: assigneeOptions.find(({ value }) => value === filters.assignee)?.label,
    tag: filters.tag,
    priority: filters.priority && t(`priority.${filters.priority}`),
    due: filters.due && t(`groups.${filters.due}`),
  };

  function getSheetProps(name: FilterName) {
    return {
      onClose: () => setOpenFilter(null),
      onClear: () => onChange({ ...filters, [name]: undefined }),
    };
  }

  return (
    <>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            accessibilityLabel={[t(`filters.${name}`), valueLabels[name]]
              .filter(Boolean)
              .join(', ')}
            isDropdown
            isSelected={!!filters[name]}
            key={name}
            label={valueLabels[name] ?? t(`filters.${name}`)}
            onPress={() => setOpenFilter(name)}
            onRemove={filters[name] ? getSheetProps(name).onClear : undefined}
          />
        ))}
      </ChipRow>

      <OptionSheet
        {...getSheetProps('assignee')}
        isOpen={openFilter === 'assignee'}
        onSelect={(assignee) => onChange({ ...filters, assignee })}
        options={assigneeOptions}
        searchPlaceholder={members.searchPlaceholder}
        selectedValue={filters.assignee}
        title={t('filters.assignee')}
      />
      {openFilter === 'tag' && (
        <TagFilterSheet
          {...getSheetProps('tag')}
          onSelect={(tag) => onChange({ ...filters, tag })}
          projectId={projectId}
          selectedValue={filters.tag}
        />
      )}
      {openFilter === 'priority' && (
        <PrioritySheet
          {...getSheetProps('priority')}
          onChange={(priority) => onChange({ ...filters, priority })}
          priority={filters.priority}
        />
      )}
      <OptionSheet
        {...getSheetProps('due')}
        isOpen={openFilter === 'due'}
        onSelect={(due) => onChange({ ...filters, due })}
        options={DUE_RANGES.map((value) => ({ value, label: t(`groups.${value}`) }))}
        selectedValue={filters.due}
        title={t('filters.due')}
      />
    </>
  );
}

interface TagFilterSheetProps {
  projectId: string;
  selectedValue: string | undefined;
  onSelect: (tag: string) => void;
  onClear: () => void;
  onClose: () => void;
}

/** Mounted only while open, so that each opening fetches the current tags. */
function TagFilterSheet({ projectId, ...sheetProps }: TagFilterSheetProps) {
  const { t } = useTranslation('tasks');
  const tags = useTags(projectId);
  return (
    <OptionSheet
      {...sheetProps}
      emptyMessage={t('filters.noTags')}
      isOpen
      options={tags.map((tag) => ({ value: tag, label: tag }))}
      title={t('filters.tag')}
    />
  );
}
