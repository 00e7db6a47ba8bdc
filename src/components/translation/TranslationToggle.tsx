import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

import { useStyles } from './TranslationToggle.styles';

/** Extends the 18-point line to a 44-point target. */
const HIT_SLOP = 13;

interface TranslationToggleProps {
  status: Schema<'TranslationStatus'>;
  isShowingOriginal: boolean;
  onToggle: () => void;
}

/** Every status but `none` has the same height, so a translation's arrival moves nothing. */
export function TranslationToggle({
  status,
  isShowingOriginal,
  onToggle,
}: TranslationToggleProps): ReactNode {
  const { t } = useTranslation('translation');
  const styles = useStyles();

  if (status === 'none') {
    return null;
  }
  if (status !== 'translated') {
    return (
      <View style={styles.row}>
        <Icon color="secondary" icon={Languages} size="xs" />
        <AppText color="secondary" style={styles.label} variant="caption">
          {t(status)}
        </AppText>
      </View>
    );
  }

  const label = t(isShowingOriginal ? 'showTranslation' : 'showOriginal');
  return (
    <AppPressable hitSlop={HIT_SLOP} label={label} onPress={onToggle} style={styles.row}>
      <Icon color="brand" icon={Languages} size="xs" />
      <AppText color="brand" style={styles.label} variant="captionStrong">
        {label}
      </AppText>
    </AppPressable>
  );
}
