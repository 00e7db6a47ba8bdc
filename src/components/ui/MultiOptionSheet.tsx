import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toggleValue } from '@/utils/toggleValue';

import { Button } from './Button';
import { useStyles } from './MultiOptionSheet.styles';
import { OptionList } from './OptionList';
import type { OptionSheetBaseProps } from './OptionSheet';
import { SearchableSheet } from './SearchableSheet';

interface MultiOptionSheetProps<Value> extends OptionSheetBaseProps<Value> {
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A multiple choice. Every press calls `onChange`, so closing the sheet loses nothing. */
export function MultiOptionSheet<Value>({
  options,
  selectedValues,
  onChange,
  emptyMessage,
  onClear,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  return (
    <SearchableSheet
      {...sheetProps}
      footer={
        <View style={styles.buttons}>
          {onClear && selectedValues.length > 0 && (
            <Button
              label={t('clear')}
              onPress={onClear}
              style={styles.button}
              variant="secondary"
            />
          )}
          <Button label={t('done')} onPress={sheetProps.onClose} style={styles.button} />
        </View>
      }
      renderContent={(searchText) => (
        <OptionList
          emptyMessage={emptyMessage}
          onOptionPress={(value) => onChange(toggleValue(selectedValues, value))}
          optionRole="checkbox"
          options={options}
          searchText={searchText}
          selectedValues={selectedValues}
        />
      )}
    />
  );
}
