import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/locales/i18n';
import { createFormatters, type Formatters } from '@/utils/formatters';

const formattersByLanguage = new Map<string, Formatters>();

/** The language gives the words; the device's region and clock setting give the conventions. */
function getFormatters(language: string): Formatters {
  let formatters = formattersByLanguage.get(language);
  if (!formatters) {
    const regionCode = getLocales()[0]?.regionCode;
    formatters = createFormatters({
      locale: regionCode ? `${language}-${regionCode}` : language,
      uses24HourClock: getCalendars()[0]?.uses24hourClock ?? null,
      t: i18n.getFixedT(language, 'common'),
    });
    formattersByLanguage.set(language, formatters);
  }
  return formatters;
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return getFormatters(language);
}
