import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  isConnectionError?: boolean;
  message?: string;
  isRetrying?: boolean;
}

export function ErrorState({
  onRetry,
  isConnectionError = false,
  message,
  isRetrying,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation('ui');
  const action = { label: t('retry'), onPress: onRetry, isLoading: isRetrying };

  if (isConnectionError) {
    return (
      <EmptyState
        action={action}
        icon={WifiOff}
        message={message ?? t('connectionError.message')}
        title={t('connectionError.title')}
        tone="amber"
      />
    );
  }
  return (
    <EmptyState
      action={action}
      icon={TriangleAlert}
      message={message ?? t('error.message')}
      title={t('error.title')}
      tone="red"
    />
  );
}
