import { createInstance } from 'i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  initAsync: false,
  // React renders values as text.
  interpolation: { escapeValue: false },
});
