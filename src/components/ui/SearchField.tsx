import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './SearchField.styles';

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      <Icon color="muted" icon={Search} />
      <AppTextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        role="searchbox"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          color="muted"
          icon={X}
          iconSize="md"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}
