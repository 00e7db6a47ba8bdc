import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';

import { useStyles } from './PageLoader.styles';

interface PageLoaderProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => unknown;
}

export function PageLoader({ isLoading, hasFailed, onRetry }: PageLoaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.loader}>
      {isLoading && <Spinner />}
      {hasFailed && !isLoading && (
        <Button label={t('actions.retry')} onPress={onRetry} size="sm" variant="text" />
      )}
    </View>
  );
}
