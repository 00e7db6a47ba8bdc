import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ROLES } from '@/utils/roles';

import { ROLE_APPEARANCE } from './roleAppearance';

interface RoleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedRole: Role | undefined;
  onSelect: (role: Role) => void;
}

export function RoleSheet({ selectedRole, ...sheetProps }: RoleSheetProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
    leading: <IconTile {...ROLE_APPEARANCE[role]} shape="circle" />,
  }));
  return (
    <OptionSheet {...sheetProps} title={t('role')} options={options} selectedValue={selectedRole} />
  );
}
