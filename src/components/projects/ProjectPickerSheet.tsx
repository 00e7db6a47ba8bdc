import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';

import { useProjectOptions } from './useProjectOptions';

const MIN_SEARCHABLE_COUNT = 8;

interface ProjectPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedProjectId: string | null | undefined;
  onSelect: (projectId: string) => void;
}

export function ProjectPickerSheet({
  selectedProjectId,
  ...sheetProps
}: ProjectPickerSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  const options = useProjectOptions();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('picker.title')}
      options={options}
      selectedValue={selectedProjectId}
      searchPlaceholder={options.length >= MIN_SEARCHABLE_COUNT ? t('picker.search') : undefined}
      emptyMessage={t('empty.title')}
    />
  );
}
