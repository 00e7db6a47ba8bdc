import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLanguageName } from '@/hooks/common/useLanguageName';
import { NATIVE_LANGUAGE_NAMES } from '@/utils/languages';

// Keeps the Arabic and Hebrew names aligned with the others.
const LEFT_TO_RIGHT_MARK = '\u200E';

interface LanguageRowProps {
  label: string;
  language: string;
  onChange: (language: string) => void;
  isEditable?: boolean;
  disabled?: boolean;
}

/** A row that shows a language and chooses one in a sheet. */
export function LanguageRow({
  label,
  language,
  onChange,
  isEditable = true,
  disabled,
}: LanguageRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const getLanguageName = useLanguageName();
  const [isOpen, setIsOpen] = useState(false);

  // Own names come first, so that someone who cannot read the interface finds their language.
  const options = Object.entries(NATIVE_LANGUAGE_NAMES).map(([code, nativeName]) => ({
    value: code,
    label: LEFT_TO_RIGHT_MARK + nativeName,
    description: getLanguageName(code) === nativeName ? undefined : getLanguageName(code),
  }));

  return (
    <>
      <FormRow
        icon={Languages}
        label={label}
        value={getLanguageName(language)}
        onPress={isEditable ? () => setIsOpen(true) : undefined}
        disabled={disabled}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        searchPlaceholder={t('searchLanguages')}
        options={options}
        selectedValue={language}
        onSelect={onChange}
      />
    </>
  );
}
