import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { Badge } from '@/components/ui/Badge';

import { ROLE_APPEARANCE } from './roleAppearance';

export function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`roles.${role}`)} tone={ROLE_APPEARANCE[role].tone} />;
}
