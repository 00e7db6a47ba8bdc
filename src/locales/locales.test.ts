import { type InterfaceLanguage, NAMESPACES, resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Spanish also has "many", which applies only to multiples of a million. */
const PLURAL_FORMS: Record<InterfaceLanguage, string[]> = {
  en: ['one', 'other'],
  de: ['one', 'other'],
  es: ['one', 'other'],
  uk: ['one', 'few', 'many', 'other'],
};

function listKeys(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listExpectedKeys(englishTexts: object, language: InterfaceLanguage): string[] {
  const keys = listKeys(englishTexts).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
      : [key],
  );
  return [...new Set(keys)];
}

describe.each(Object.keys(resources) as InterfaceLanguage[])('language %s', (language) => {
  it.each(NAMESPACES)('has the keys and plural forms of namespace %s', (namespace) => {
    const keys = listKeys(resources[language][namespace]).filter(
      (key) => language !== 'es' || !key.endsWith('_many'),
    );

    expect(keys.sort()).toEqual(listExpectedKeys(resources.en[namespace], language).sort());
  });
});
