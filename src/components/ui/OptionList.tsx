import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForegroundColor } from '@/design/theme';
import { normalizeText } from '@/utils/normalizeText';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './OptionList.styles';
import { SelectionMark } from './SelectionMark';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  iconColor?: ForegroundColor;
  /** Drawn instead of `icon`, for example an avatar. */
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionListProps<Value> {
  options: readonly SheetOption<Value>[];
  selectedValues: readonly (Value | null | undefined)[];
  optionRole: 'radio' | 'checkbox';
  searchText?: string;
  emptyMessage?: string;
  onOptionPress: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  selectedValues,
  optionRole,
  searchText = '',
  emptyMessage,
  onOptionPress,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const query = normalizeText(searchText.trim());
  const matchingOptions = options.filter((option) =>
    normalizeText(`${option.label} ${option.description ?? ''}`).includes(query),
  );

  if (matchingOptions.length === 0) {
    return (
      <AppText align="center" color="muted" style={styles.emptyMessage} variant="secondary">
        {options.length > 0 ? t('noMatches') : (emptyMessage ?? t('noOptions'))}
      </AppText>
    );
  }
  return (
    <View role={optionRole === 'radio' ? 'radiogroup' : 'group'}>
      {matchingOptions.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <AppPressable
            accessibilityHint={option.description}
            aria-checked={isSelected}
            disabled={option.disabled}
            feedback="highlight"
            key={String(option.value)}
            label={option.label}
            onPress={() => onOptionPress(option.value)}
            role={optionRole}
            style={styles.row}
          >
            {option.leading ??
              (option.icon && <Icon color={option.iconColor} icon={option.icon} />)}
            <View style={styles.labels}>
              <AppText numberOfLines={2} weight={isSelected ? 'semibold' : 'regular'}>
                {option.label}
              </AppText>
              {!!option.description && (
                <AppText color="muted" variant="caption">
                  {option.description}
                </AppText>
              )}
            </View>
            <SelectionMark isSelected={isSelected} shape={optionRole} />
          </AppPressable>
        );
      })}
    </View>
  );
}
