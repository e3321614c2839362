import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };

export type Language = keyof typeof resources;

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  initAsync: false,
  // Text goes to native views and notifications, never into markup.
  interpolation: { escapeValue: false },
});

export const getLanguage = () => i18n.resolvedLanguage as Language;

/** Translates into the current language outside React. Views use `useTranslation`. */
export const { t } = i18n;
