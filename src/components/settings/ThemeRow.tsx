import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormRow';
import type { SheetOption } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { type ThemePreference, useThemePreference } from '@/contexts/themePreference';

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { themePreference, setThemePreference } = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);

  const options: SheetOption<ThemePreference>[] = [
    { value: 'system', label: t('theme.system'), icon: Smartphone },
    { value: 'light', label: t('theme.light'), icon: Sun },
    { value: 'dark', label: t('theme.dark'), icon: Moon },
  ];

  return (
    <>
      <FormRow
        icon={SunMoon}
        label={t('theme.title')}
        value={t(`theme.${themePreference}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('theme.title')}
        options={options}
        selectedValue={themePreference}
        onSelect={setThemePreference}
      />
    </>
  );
}
