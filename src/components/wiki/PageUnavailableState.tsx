import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableState } from '@/components/ui/UnavailableState';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function PageUnavailableState(): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  return <UnavailableState onBack={navigation.goBack} title={t('page.unavailable')} />;
}
