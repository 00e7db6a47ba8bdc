import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface UnavailableStateProps {
  title?: string;
  message?: string;
  onBack?: () => void;
}

/** Shown for a resource that was deleted, or that the user can no longer access. */
export function UnavailableState({ title, message, onBack }: UnavailableStateProps): ReactNode {
  const { t } = useTranslation('ui');

  return (
    <EmptyState
      icon={EyeOff}
      message={message ?? t('unavailable.message')}
      secondaryAction={onBack && { label: t('unavailable.goBack'), onPress: onBack }}
      title={title ?? t('unavailable.title')}
      tone="neutral"
    />
  );
}
