import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { OptionList, type SheetOption } from './OptionList';
import { SearchableSheet } from './SearchableSheet';

export interface OptionSheetBaseProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SheetOption<Value>[];
  /** Shows a search field when set. */
  searchPlaceholder?: string;
  emptyMessage?: string;
  /** Shows a "Clear" button while there is a selection. */
  onClear?: () => void;
}

interface OptionSheetProps<Value> extends OptionSheetBaseProps<Value> {
  selectedValue: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice. The sheet closes when an option is chosen. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  emptyMessage,
  onClear,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation('ui');
  const hasSelection = selectedValue !== null && selectedValue !== undefined;

  function handleSelect(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  function handleClear() {
    sheetProps.onClose();
    onClear?.();
  }

  return (
    <SearchableSheet
      {...sheetProps}
      footer={
        onClear &&
        hasSelection && <Button label={t('clear')} onPress={handleClear} variant="secondary" />
      }
      renderContent={(searchText) => (
        <OptionList
          emptyMessage={emptyMessage}
          onOptionPress={handleSelect}
          optionRole="radio"
          options={options}
          searchText={searchText}
          selectedValues={[selectedValue]}
        />
      )}
    />
  );
}
