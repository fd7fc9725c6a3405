import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The default instance, so that code outside React, such as the notification channel, can translate.
i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  initAsync: false,
  // React renders values as text.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
