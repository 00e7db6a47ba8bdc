import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { useStyles } from './SheetButtons.styles';

interface SheetButtonsProps {
  onClear?: () => void;
  onDone?: () => void;
}

export function SheetButtons({ onClear, onDone }: SheetButtonsProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {onClear && (
        <Button label={t('clear')} onPress={onClear} style={styles.button} variant="secondary" />
      )}
      {onDone && <Button label={t('done')} onPress={onDone} style={styles.button} />}
    </View>
  );
}
