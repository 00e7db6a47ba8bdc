import { useTranslation } from 'react-i18next';

import { isKnownLanguage } from '@/utils/languages';

/** Returns a function that names an ISO 639-1 code in the language of the interface. */
export function useLanguageName(): (language: string) => string {
  const { t } = useTranslation('settings');
  return (language) =>
    isKnownLanguage(language) ? t(`languages.${language}`) : language.toUpperCase();
}
