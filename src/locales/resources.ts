import { de } from './de/namespaces';
import { en } from './en/namespaces';
import { es } from './es/namespaces';
import { uk } from './uk/namespaces';

export const resources = { en, de, es, uk };

export type InterfaceLanguage = keyof typeof resources;
export type Namespace = keyof typeof en;

export const NAMESPACES = Object.keys(en) as Namespace[];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
