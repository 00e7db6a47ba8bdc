import { createInstance, type TFunction } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../src/locales');

/** Gives the app's own texts, so that one test can find controls in every language. */
export async function createTranslator(language: string): Promise<TFunction> {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const namespaces = fileNames.map((fileName) => [
    path.parse(fileName).name,
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  ]);
  return createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
}
