import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function SharedBadge(): ReactNode {
  const { t } = useTranslation('wiki');
  return <Badge icon={Users} label={t('sharedWithClient')} tone="amber" />;
}
